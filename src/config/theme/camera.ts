/** Drawn over the camera image. Each light line has a dark halo, so that it shows on any scene. */
export const CAMERA_COLORS = {
    white: "#FFFFFF",
    black: "#000000",
    halo: "#06121699",
    /** Keeps 4.5:1 for the dark theme's text over a white wall. */
    dim: "#061216AD",
    label: "#0F191CE6",
    eyeBand: "#3FB4D040",
} as const
