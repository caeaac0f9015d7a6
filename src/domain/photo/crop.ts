import {
    clampNumber,
    CROP_SIDE_PIXELS,
    CROWN_MARGIN_RATIO,
    HEAD_HEIGHT_INCHES,
    PHOTO_SIDE_INCHES,
    type Landmarks,
    type Square,
} from "./geometry"

/** How far the face may be from the crop's center, as a fraction of the side. */
const CENTER_TOLERANCE_RATIO = 0.05

export interface CropInput extends Landmarks {
    imageWidth: number
    imageHeight: number
}

export type CropFailure = "too_close" | "too_small"
export type CropResult = ({ status: "ok" } & Square) | { status: CropFailure }

/** The largest side that fits in the image with the face at most 5% left, right or below center. */
function getMaxFittingSize({ imageWidth, imageHeight, crownY, chinY, centerX }: CropInput): number {
    const edgeDistance = Math.min(centerX, imageWidth - centerX, imageHeight - (crownY + chinY) / 2)
    return Math.floor(
        Math.min(imageWidth, imageHeight, edgeDistance / (0.5 - CENTER_TOLERANCE_RATIO)),
    )
}

/** Returns the legal crop nearest the target head height, in whole pixels. It never pads or upscales. */
export function computeCrop(input: CropInput): CropResult {
    const { imageWidth, imageHeight, crownY, chinY, centerX } = input
    const getSizeForHead = (inches: number): number =>
        ((chinY - crownY) * PHOTO_SIDE_INCHES) / inches
    const minLegalSize = Math.ceil(getSizeForHead(HEAD_HEIGHT_INCHES.maximum))
    const maxLegalSize = Math.floor(getSizeForHead(HEAD_HEIGHT_INCHES.minimum))
    const maxFittingSize = getMaxFittingSize(input)

    const hasEnoughPixels = Math.min(maxLegalSize, imageWidth, imageHeight) >= CROP_SIDE_PIXELS
    if (!hasEnoughPixels) return { status: "too_small" }
    const isHeadInFrame = crownY >= 0 && maxFittingSize >= minLegalSize
    if (!isHeadInFrame) return { status: "too_close" }
    if (maxFittingSize < CROP_SIDE_PIXELS) return { status: "too_small" }

    const targetSize = Math.round(getSizeForHead(HEAD_HEIGHT_INCHES.target))
    const size = clampNumber(targetSize, CROP_SIDE_PIXELS, maxFittingSize)
    return {
        status: "ok",
        x: clampNumber(Math.round(centerX - size / 2), 0, imageWidth - size),
        y: clampNumber(Math.round(crownY - size * CROWN_MARGIN_RATIO), 0, imageHeight - size),
        size,
    }
}
