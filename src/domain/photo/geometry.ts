/** The printed photo's dimensions in inches. Overlay, crop and review all derive from these. */
export const PHOTO_SIDE_INCHES = 2
export const HEAD_HEIGHT_INCHES = { minimum: 1, target: 1 + 3 / 16, maximum: 1 + 3 / 8 }
/** Measured from the bottom edge. */
const EYE_BAND_INCHES = { minimum: 1 + 1 / 8, maximum: 1 + 3 / 8 }
/** The crown's distance from the top edge, as a fraction of the side. */
export const CROWN_MARGIN_RATIO = 0.1

export const PRINT_DPI = 300
export const CROP_SIDE_PIXELS = PHOTO_SIDE_INCHES * PRINT_DPI

export function getHeadHeightInches(
    landmarks: { crownY: number; chinY: number },
    cropSize: number,
): number {
    return ((landmarks.chinY - landmarks.crownY) / cropSize) * PHOTO_SIDE_INCHES
}

/** Vertical positions in a correctly framed photo, as fractions of the side from its top edge. */
export const GUIDE_RATIOS = {
    crown: CROWN_MARGIN_RATIO,
    chin: CROWN_MARGIN_RATIO + HEAD_HEIGHT_INCHES.target / PHOTO_SIDE_INCHES,
    eyeBandTop: 1 - EYE_BAND_INCHES.maximum / PHOTO_SIDE_INCHES,
    eyeBandBottom: 1 - EYE_BAND_INCHES.minimum / PHOTO_SIDE_INCHES,
}

export interface Size {
    width: number
    height: number
}

export interface Square {
    x: number
    y: number
    size: number
}

export interface Landmarks {
    crownY: number
    chinY: number
    centerX: number
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum)
}
