/** Each weight is its own family: Android ignores fontWeight on a font loaded at run time. */
export const FONT_FAMILY = {
    regular: "Inter_400Regular",
    semibold: "Inter_600SemiBold",
    bold: "Inter_700Bold",
    handwriting: "Caveat_600SemiBold",
    icons: "FontAwesome6_Solid",
} as const

export const TYPOGRAPHY = {
    display: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
    title: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
    heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    subheading: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 23 },
    body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
    bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
    detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
    detailStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
    tab: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 14 },
} as const

export type TextVariant = keyof typeof TYPOGRAPHY
