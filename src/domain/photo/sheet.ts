import { Bitmap } from "./Bitmap"
import { CROP_SIDE_PIXELS, PRINT_DPI } from "./geometry"
import type { Rectangle, RgbaImage } from "./rgbaImage"
import { getRulerMarks } from "./ruler"

export const SHEET_WIDTH = 6 * PRINT_DPI
export const SHEET_HEIGHT = 4 * PRINT_DPI

export type SheetLayoutName = "two_copies" | "six_copies"

interface SheetLayout {
    copies: Rectangle[]
    /** Black ink, all of it outside the copies. */
    marks: Rectangle[]
}

/** A multiple of 16, which aligns the copies with the JPEG encoder's blocks. */
const MARGIN = 208
const RULER_TOP = 968
const CUT_MARK = { length: 60, thickness: 3, gap: 16 }

function getCopyBounds(x: number, y: number): Rectangle {
    return { x, y, width: CROP_SIDE_PIXELS, height: CROP_SIDE_PIXELS }
}

/** Two marks extend each edge. They lie outside it, so that a cut along them keeps the full 2 in. */
function getCutMarks({ x, y, width, height }: Rectangle): Rectangle[] {
    const { length, thickness, gap } = CUT_MARK
    const verticalMarks = [x - thickness, x + width].flatMap((edgeX) => [
        { x: edgeX, y: y - gap - length, width: thickness, height: length },
        { x: edgeX, y: y + height + gap, width: thickness, height: length },
    ])
    const horizontalMarks = [y - thickness, y + height].flatMap((edgeY) => [
        { x: x - gap - length, y: edgeY, width: length, height: thickness },
        { x: x + width + gap, y: edgeY, width: length, height: thickness },
    ])
    return [...verticalMarks, ...horizontalMarks]
}

export function getSheetLayout(name: SheetLayoutName): SheetLayout {
    if (name === "six_copies") {
        const copies = [0, 1].flatMap((row) =>
            [0, 1, 2].map((column) =>
                getCopyBounds(column * CROP_SIDE_PIXELS, row * CROP_SIDE_PIXELS),
            ),
        )
        return { copies, marks: [] }
    }
    const copies = [
        getCopyBounds(MARGIN, MARGIN),
        getCopyBounds(SHEET_WIDTH - MARGIN - CROP_SIDE_PIXELS, MARGIN),
    ]
    const rulerMarks = getRulerMarks((SHEET_WIDTH - CROP_SIDE_PIXELS) / 2, RULER_TOP)
    return { copies, marks: [...copies.flatMap(getCutMarks), ...rulerMarks] }
}

/** Returns the sheet as a BMP file, which the native image editor encodes far faster than jpeg-js. */
export function buildSheetBitmap(crop: RgbaImage, layoutName: SheetLayoutName): Uint8Array {
    const { copies, marks } = getSheetLayout(layoutName)
    const bitmap = new Bitmap(SHEET_WIDTH, SHEET_HEIGHT)
    bitmap.drawCopies(crop, copies)
    for (const mark of marks) bitmap.fillBlack(mark)
    return bitmap.bytes
}
