import { PHOTO_SIDE_INCHES, PRINT_DPI } from "./geometry"
import type { Rectangle } from "./rgbaImage"

const LINE_WIDTH = 4
const TICKS_PER_INCH = 8
/** By a tick's index within its inch. */
const TICK_HEIGHTS = [60, 18, 28, 18, 42, 18, 28, 18]
const LABELS = ["0", "1 in", "2 in"]
const LABEL_OFFSET = 76

const DOT_SIZE = 5
const GLYPH_ADVANCE = 6 * DOT_SIZE
/** A 5 x 7 dot font with the characters of `LABELS`. Spaces separate the rows. */
const GLYPHS: Record<string, string> = {
    "0": ".###. #...# #...# #...# #...# #...# .###.",
    "1": "..#.. .##.. ..#.. ..#.. ..#.. ..#.. .###.",
    "2": ".###. #...# ....# ...#. ..#.. .#... #####",
    i: "..#.. ..... .##.. ..#.. ..#.. ..#.. .###.",
    n: "..... ..... ####. #...# #...# #...# #...#",
}

function getGlyphDots(character: string, left: number, top: number): Rectangle[] {
    const rows = GLYPHS[character]?.split(" ") ?? []
    return rows.flatMap((row, rowIndex) =>
        [...row].flatMap((dot, columnIndex) => {
            const position = { x: left + columnIndex * DOT_SIZE, y: top + rowIndex * DOT_SIZE }
            return dot === "#" ? [{ ...position, width: DOT_SIZE, height: DOT_SIZE }] : []
        }),
    )
}

function getLabelDots(label: string, centerX: number, top: number): Rectangle[] {
    const left = Math.round(centerX - (label.length * GLYPH_ADVANCE - DOT_SIZE) / 2)
    return [...label].flatMap((character, index) =>
        getGlyphDots(character, left + index * GLYPH_ADVANCE, top),
    )
}

/** The ink of a labeled 2 in ruler whose first tick is centered on `left`. */
export function getRulerMarks(left: number, top: number): Rectangle[] {
    const x = left - LINE_WIDTH / 2
    const baseline = {
        x,
        y: top,
        width: PHOTO_SIDE_INCHES * PRINT_DPI + LINE_WIDTH,
        height: LINE_WIDTH,
    }
    const ticks = Array.from({ length: PHOTO_SIDE_INCHES * TICKS_PER_INCH + 1 }, (_, index) => ({
        x: x + Math.round((index * PRINT_DPI) / TICKS_PER_INCH),
        y: top,
        width: LINE_WIDTH,
        height: TICK_HEIGHTS[index % TICKS_PER_INCH] ?? 0,
    }))
    const labels = LABELS.flatMap((label, inches) =>
        getLabelDots(label, left + inches * PRINT_DPI, top + LABEL_OFFSET),
    )
    return [baseline, ...ticks, ...labels]
}
