import { PAPER_FONT_SIZE } from "../../../config/theme/paper"

/** Approximate advance widths of the handwriting font, in em. Other scripts use a system font. */
const CHARACTER_WIDTHS = { narrow: 0.35, wide: 0.5, fallback: 1 }

function getCharacterWidth(character: string): number {
    if (/[\p{Lu}\dmw]/u.test(character)) return CHARACTER_WIDTHS.wide
    return character < "\u0500" ? CHARACTER_WIDTHS.narrow : CHARACTER_WIDTHS.fallback
}

/** Returns the largest size at which `text` fits one line of `width`. At the minimum it wraps. */
export function fitFontSize(text: string, width: number): number {
    const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0)
    const { minEntry, maxEntry } = PAPER_FONT_SIZE
    return Math.max(minEntry, Math.min(maxEntry, Math.floor(width / widthEm)))
}
