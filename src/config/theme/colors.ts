const lightColors = {
    background: "#FFFFFF",
    surface: "#F3F7F8",
    text: "#10232A",
    secondaryText: "#55666C",
    divider: "#DCE5E8",
    inputBorder: "#7D8F95",
    primary: "#176B7F",
    onPrimary: "#FFFFFF",
    primaryContainer: "#E0F1F5",
    success: "#1B6E3C",
    successContainer: "#E1F4E7",
    caution: "#7A5200",
    cautionContainer: "#FDF1D2",
    warning: "#A8400A",
    warningContainer: "#FFE8D9",
    error: "#B3261E",
    errorContainer: "#FCE4E2",
    scrim: "#0612168C",
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>
export type ColorScheme = "light" | "dark"

const darkColors: Colors = {
    background: "#0F191C",
    surface: "#1A272B",
    text: "#EEF4F6",
    secondaryText: "#A3B4BA",
    divider: "#2B3B41",
    inputBorder: "#6F848B",
    primary: "#6CC7DC",
    onPrimary: "#06262E",
    primaryContainer: "#15373F",
    success: "#7FDB9F",
    successContainer: "#15351F",
    caution: "#F2CB66",
    cautionContainer: "#3A2E0C",
    warning: "#FFB085",
    warningContainer: "#43230F",
    error: "#FFA39B",
    errorContainer: "#471A17",
    scrim: "#000000B3",
}

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors }

/** A foreground color that has a matching container color. */
export type Tone = "primary" | "success" | "caution" | "warning" | "error"

export function getContainerColor(colors: Colors, tone: Tone): string {
    return colors[`${tone}Container`]
}
