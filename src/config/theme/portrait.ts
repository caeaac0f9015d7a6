export const SKIN_TONES = {
    light: { skin: "#F1C9A9", shade: "#DDAB88", lips: "#B5645A", hair: "#7A5233" },
    medium: { skin: "#C68B61", shade: "#AC7350", lips: "#843F34", hair: "#2E2320" },
    dark: { skin: "#85563A", shade: "#6C432C", lips: "#45211A", hair: "#191413" },
} as const

export type SkinTone = keyof typeof SKIN_TONES

/** A drawn photo keeps its colors in both themes. */
export const PORTRAIT_COLORS = {
    wall: "#F5F5F1",
    sky: "#CDEBF5",
    sun: "#F7C948",
    shirt: "#3F6380",
    collar: "#33516A",
    babyShirt: "#F2CB66",
    babyCollar: "#DDB04A",
    ink: "#221A18",
    white: "#FFFFFF",
    blush: "#E0665A",
} as const
