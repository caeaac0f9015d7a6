import type { ColorScheme } from "./colors"

/** Drawn paper objects stay light in both themes, slightly dimmed in the dark one. */
const lightPaperColors = {
    check: "#F2F8EE",
    checkPattern: "#DFECD8",
    checkBorder: "#A9C4A6",
    print: "#44574A",
    ink: "#1B2F7E",
    highlight: "#CFE9F1",
    highlightBorder: "#176B7F",
    envelope: "#F8ECD2",
    envelopeBorder: "#D2B983",
    marker: "#A3221B",
    page: "#FFFFFF",
    pageBorder: "#9AA9AE",
    ds82Tint: "#CBD3FA",
    ds5504Tint: "#E5C9E4",
    staple: "#39474C",
}

export const PAPER_COLORS: Record<ColorScheme, typeof lightPaperColors> = {
    light: lightPaperColors,
    dark: {
        ...lightPaperColors,
        check: "#DDE7D9",
        checkPattern: "#CCDBC6",
        highlight: "#BCDDE8",
        envelope: "#E6D8B9",
        page: "#EEF2F3",
    },
}

/** Text on paper is part of a drawing, so it ignores the phone's text size. */
export const PAPER_FONT_SIZE = {
    print: 9,
    symbol: 16,
    minEntry: 12,
    maxEntry: 22,
    marker: 28,
} as const
