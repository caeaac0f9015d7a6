import type { Rectangle, RgbaImage } from "../../../src/domain/photo/rgbaImage"
import { buildSheetBitmap, getSheetLayout } from "../../../src/domain/photo/sheet"
import { drawImage, getPixel } from "../../builders/drawPortrait"
import { decodeBitmap } from "../../fakes/decodeBitmap"

const crop = drawImage(600, 600, (x, y) => [x % 251, y % 241, (x + 2 * y) % 239])

function extractRegion(image: RgbaImage, { x, y, width, height }: Rectangle): Buffer {
    const region = drawImage(width, height, (column, row) => getPixel(image, x + column, y + row))
    return Buffer.from(region.data)
}

describe.each([
    ["two_copies", 2],
    ["six_copies", 6],
] as const)("the %s sheet", (layoutName, copyCount) => {
    const sheet = decodeBitmap(buildSheetBitmap(crop, layoutName))

    test("is 1800 x 1200 px", () => {
        expect([sheet.width, sheet.height]).toEqual([1800, 1200])
    })

    test(`holds ${copyCount} copies that equal the crop pixel for pixel`, () => {
        const matches = getSheetLayout(layoutName).copies.map((copy) =>
            extractRegion(sheet, copy).equals(Buffer.from(crop.data)),
        )
        expect(matches).toEqual(Array(copyCount).fill(true))
    })
})

describe("the marks of the two-copy sheet", () => {
    const sheet = decodeBitmap(buildSheetBitmap(crop, "two_copies"))

    /** The first x of each black run in row `y`. */
    function findBlackRuns(y: number): number[] {
        const isBlack = (x: number) => getPixel(sheet, x, y).every((value) => value === 0)
        return Array.from({ length: 1799 }, (_, index) => index + 1).filter(
            (x) => isBlack(x) && !isBlack(x - 1),
        )
    }

    test("stay a quarter inch inside the paper, as the copies do", () => {
        const { copies, marks } = getSheetLayout("two_copies")
        const edgeDistances = [...copies, ...marks].flatMap(({ x, y, width, height }) => [
            x,
            y,
            1800 - x - width,
            1200 - y - height,
        ])
        expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(75)
    })

    test("include a cut mark just outside each vertical edge of each copy", () => {
        expect(findBlackRuns(160)).toEqual([205, 808, 989, 1592])
    })

    test("include a ruler whose inch ticks are 300 px apart", () => {
        expect(findBlackRuns(1020)).toEqual([598, 898, 1198])
    })
})
