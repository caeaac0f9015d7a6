export const SPACING = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const
export type SpacingName = keyof typeof SPACING

export const RADIUS = { badge: 12, field: 14, tile: 16, card: 20, sheet: 28, pill: 999 } as const

export const MIN_TOUCH_SIZE = 48
export const ANIMATION_DURATION_MS = 200
