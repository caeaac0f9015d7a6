/** The printed photo's dimensions in inches. Overlay, crop and review all derive from these. */
export const PHOTO_SIDE_INCHES = 2
export const HEAD_HEIGHT_INCHES = { minimum: 1, target: 1 + 3 / 16, maximum: 1 + 3 / 8 }
/** Measured from the bottom edge. */
export const EYE_BAND_INCHES = { minimum: 1 + 1 / 8, maximum: 1 + 3 / 8 }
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
