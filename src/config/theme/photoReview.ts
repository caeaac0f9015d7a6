/** Drawn on top of a photo, so the same in both themes. */
export const PHOTO_REVIEW_COLORS = {
    measureLine: "#176B7F",
    measureHalo: "#FFFFFFCC",
    coloredWall: "#8FB8A0",
    wallStripe: "#6E9C82",
    pacifier: "#6CC7DC",
    shadow: "#10232A80",
} as const
