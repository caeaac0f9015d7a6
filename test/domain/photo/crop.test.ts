import fc from "fast-check"
import { computeCrop, type CropInput } from "../../../src/domain/photo/crop"
import { getHeadHeightInches } from "../../../src/domain/photo/geometry"

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 }
const EPSILON = 1e-9
/** A 950 px head prints at 1 3/16 in from a 1600 px crop. */
const FRAMED: CropInput = {
    imageWidth: 3000,
    imageHeight: 4000,
    crownY: 1000,
    chinY: 1950,
    centerX: 1500,
}

const ratioArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000)
const inputArbitrary = fc
    .record({
        imageWidth: fc.integer({ min: 400, max: 6000 }),
        imageHeight: fc.integer({ min: 400, max: 6000 }),
        crownRatio: ratioArbitrary,
        headRatio: ratioArbitrary,
        centerRatio: ratioArbitrary,
    })
    .map(({ imageWidth, imageHeight, crownRatio, headRatio, centerRatio }) => {
        const crownY = imageHeight * crownRatio
        const chinY = crownY + (imageHeight - crownY) * headRatio
        return { imageWidth, imageHeight, crownY, chinY, centerX: imageWidth * centerRatio }
    })

function assertForEachCrop(
    assertCrop: (input: CropInput, crop: { x: number; y: number; size: number }) => void,
) {
    fc.assert(
        fc.property(inputArbitrary, (input) => {
            const result = computeCrop(input)
            fc.pre(result.status === "ok")
            assertCrop(input, result)
        }),
        PROPERTY_OPTIONS,
    )
}

/** Tries every whole size. */
function listLegalSizes(input: CropInput) {
    const { imageWidth, imageHeight, crownY, chinY, centerX } = input
    const sizes = []
    for (let size = 600; size <= Math.min(imageWidth, imageHeight); size++) {
        const headInches = getHeadHeightInches(input, size)
        const nearestCenterX = Math.min(Math.max(centerX, size / 2), imageWidth - size / 2)
        const distanceBelowCenter = (crownY + chinY) / 2 - (imageHeight - size / 2)
        const offCenterDistance = Math.max(Math.abs(centerX - nearestCenterX), distanceBelowCenter)
        if (headInches >= 1 && headInches <= 1.375 && offCenterDistance <= 0.05 * size)
            sizes.push(size)
    }
    return sizes
}

test("a well-framed head prints at 1 3/16 in with its crown 10% from the top", () => {
    expect(computeCrop(FRAMED)).toEqual({ status: "ok", x: 700, y: 840, size: 1600 })
})

test("the crop shifts when the head is near the top edge", () => {
    expect(computeCrop({ ...FRAMED, crownY: 60, chinY: 1010 })).toMatchObject({ y: 0, size: 1600 })
})

test("the crop shifts when the face stays within 5% of its center", () => {
    expect(computeCrop({ ...FRAMED, centerX: 750 })).toMatchObject({ x: 0, size: 1600 })
})

test("the crop shrinks when shifting alone would leave the face off center", () => {
    expect(computeCrop({ ...FRAMED, centerX: 680 })).toMatchObject({ x: 0, size: 1511 })
})

test("the crop shrinks to the image when the head is large", () => {
    expect(computeCrop({ ...FRAMED, crownY: 500, chinY: 2500 })).toMatchObject({ size: 3000 })
})

test("the crop grows to 600 px when the head is small but still legal", () => {
    expect(computeCrop({ ...FRAMED, chinY: 1300 })).toMatchObject({ size: 600 })
})

test.each([
    ["fills the image", { crownY: 500, chinY: 2600 }],
    ["is at the left edge", { centerX: 500 }],
    ["is at the right edge", { centerX: 2500 }],
    ["is at the bottom edge", { crownY: 3000, chinY: 3950 }],
    ["is cut off at the top", { crownY: -1, chinY: 949 }],
])("a head that %s is too close", (_description, overrides) => {
    expect(computeCrop({ ...FRAMED, ...overrides })).toEqual({ status: "too_close" })
})

test.each([
    ["a head under 300 px", { chinY: 1299 }],
    ["an image under 600 px", { imageWidth: 599, centerX: 300, chinY: 1350 }],
    ["a chin above the crown", { chinY: 500 }],
    ["a landmark that is not a number", { chinY: NaN }],
])("%s is too small", (_description, overrides) => {
    expect(computeCrop({ ...FRAMED, ...overrides })).toEqual({ status: "too_small" })
})

test("a panorama is cropped around the head", () => {
    const panorama = { imageWidth: 16_000, imageHeight: 3000, centerX: 12_000 }
    expect(computeCrop({ ...FRAMED, ...panorama })).toMatchObject({ x: 11_200, size: 1600 })
})

test("every crop prints the head between 1 and 1 3/8 in", () => {
    assertForEachCrop((input, { size }) => {
        expect(getHeadHeightInches(input, size)).toBeGreaterThanOrEqual(1 - EPSILON)
        expect(getHeadHeightInches(input, size)).toBeLessThanOrEqual(1.375 + EPSILON)
    })
})

test("every crop is whole pixels inside the image", () => {
    assertForEachCrop(({ imageWidth, imageHeight }, { x, y, size }) => {
        const margins = [x, y, imageWidth - x - size, imageHeight - y - size]
        expect(margins.filter((margin) => margin < 0 || !Number.isInteger(margin))).toEqual([])
    })
})

test("every crop is at least 600 px", () => {
    assertForEachCrop((_input, { size }) => expect(size).toBeGreaterThanOrEqual(600))
})

test("every crop contains the whole head", () => {
    assertForEachCrop(({ crownY, chinY }, { y, size }) => {
        expect(crownY).toBeGreaterThanOrEqual(y)
        expect(chinY).toBeLessThanOrEqual(y + size)
    })
})

test("every crop keeps the face within 5% of its center", () => {
    assertForEachCrop(({ centerX }, { x, size }) => {
        expect(Math.abs(centerX - x - size / 2) / size).toBeLessThanOrEqual(0.05 + EPSILON)
    })
})

test("no legal size is nearer the target than the chosen one", () => {
    assertForEachCrop((input, { size }) => {
        const targetSize = ((input.chinY - input.crownY) * 2) / 1.1875
        const distances = listLegalSizes(input).map((legalSize) => Math.abs(legalSize - targetSize))
        expect(Math.abs(size - targetSize)).toBeLessThanOrEqual(Math.min(...distances) + EPSILON)
    })
})

test("a crop is refused only when no legal size exists", () => {
    fc.assert(
        fc.property(inputArbitrary, (input) => {
            expect(computeCrop(input).status === "ok").toBe(listLegalSizes(input).length > 0)
        }),
        PROPERTY_OPTIONS,
    )
})
