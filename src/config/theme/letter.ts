import { Platform } from "react-native"

/** A letter is paper, so its colors are the same in both themes. */
export const LETTER_COLORS = {
    paper: "#FFFDF7",
    edge: "#D9D4C5",
    shadow: "#10232A24",
    ink: "#1F2326",
    faintInk: "#5C6166",
    valueInk: "#0F4C81",
    blankInk: "#6B4700",
    blankHighlight: "#FCEBBB",
} as const

const fontFamily = Platform.OS === "ios" ? "Georgia" : "serif"

export const LETTER_TYPOGRAPHY = {
    heading: { fontFamily, fontSize: 19, lineHeight: 25 },
    body: { fontFamily, fontSize: 15, lineHeight: 22 },
    caption: { fontFamily, fontSize: 12, lineHeight: 16 },
} as const
