import { clampNumber, GUIDE_RATIOS, type Landmarks, type Size, type Square } from "./geometry"

/** The preview's width over its height. */
const FRAME_ASPECT_RATIO = 3 / 4
/** Keeps the photographer back, which avoids distortion and leaves margin to correct the crop. */
const SQUARE_WIDTH_RATIO = 0.7
/** The least distance between the crown and chin lines, as a fraction of the image's height. */
const MIN_HEAD_HEIGHT_RATIO = 0.02

function centerSquare({ width, height }: Size, size: number): Square {
    return { x: (width - size) / 2, y: (height - size) / 2, size }
}

/** Returns the largest preview frame that fits in `bounds`. */
export function fitFrame(bounds: Size): Size {
    const width = Math.min(bounds.width, bounds.height * FRAME_ASPECT_RATIO)
    return { width, height: width / FRAME_ASPECT_RATIO }
}

/**
 * Returns the overlay's square in the preview frame, or the same region in a capture of it.
 * A capture is always fully visible in the frame: iOS crops it to the view, and Android letterboxes.
 * The square is centered, so neither a mirrored preview nor a rotated capture moves it.
 */
export function getGuideSquare(image: Size): Square {
    const shortSide = Math.min(image.width, image.height)
    const longSide = Math.max(image.width, image.height)
    const frameWidth = Math.max(shortSide, longSide * FRAME_ASPECT_RATIO)
    return centerSquare(image, frameWidth * SQUARE_WIDTH_RATIO)
}

/** Returns the landmarks of a head that is correctly framed in `square`. */
export function getGuideLandmarks({ x, y, size }: Square): Landmarks {
    return {
        crownY: y + size * GUIDE_RATIOS.crown,
        chinY: y + size * GUIDE_RATIOS.chin,
        centerX: x + size / 2,
    }
}

/** A capture starts on the overlay's lines. An import starts on those of its largest square. */
export function getInitialLandmarks(kind: "capture" | "import", image: Size): Landmarks {
    return getGuideLandmarks(
        kind === "capture"
            ? getGuideSquare(image)
            : centerSquare(image, Math.min(image.width, image.height)),
    )
}

/** Moves one landmark by `distance` pixels, keeping it in `image` and the crown above the chin. */
export function moveLandmark(
    landmarks: Landmarks,
    name: keyof Landmarks,
    distance: number,
    image: Size,
): Landmarks {
    const minHeadHeight = image.height * MIN_HEAD_HEIGHT_RATIO
    const { minimum, maximum } = {
        crownY: { minimum: 0, maximum: landmarks.chinY - minHeadHeight },
        chinY: { minimum: landmarks.crownY + minHeadHeight, maximum: image.height },
        centerX: { minimum: 0, maximum: image.width },
    }[name]
    return { ...landmarks, [name]: clampNumber(landmarks[name] + distance, minimum, maximum) }
}
