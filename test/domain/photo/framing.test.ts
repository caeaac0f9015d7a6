import fc from "fast-check"
import { computeCrop } from "../../../src/domain/photo/crop"
import {
    fitFrame,
    getGuideSquare,
    getInitialLandmarks,
    moveLandmark,
} from "../../../src/domain/photo/framing"
import { getDefaultPhotoMode } from "../../../src/domain/photo/source"
import { fitViewport } from "../../../src/domain/photo/viewport"

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 }
const IMAGE = { width: 3000, height: 4000 }
const LANDMARKS = { crownY: 1000, chinY: 2000, centerX: 1500 }

const boundsArbitrary = fc.record({
    width: fc.integer({ min: 280, max: 1024 }),
    height: fc.integer({ min: 200, max: 1200 }),
})
/** Portrait captures from 1:1 to 9:16. */
const captureArbitrary = fc.integer({ min: 1200, max: 6000 }).chain((width) =>
    fc.record({
        width: fc.constant(width),
        height: fc.integer({ min: width, max: Math.floor((width * 16) / 9) }),
    }),
)

test("the frame is 3:4 and fits its bounds", () => {
    fc.assert(
        fc.property(boundsArbitrary, (bounds) => {
            const { width, height } = fitFrame(bounds)
            expect(width / height).toBeCloseTo(3 / 4)
            expect(Math.max(width / bounds.width, height / bounds.height)).toBeCloseTo(1)
        }),
        PROPERTY_OPTIONS,
    )
})

test("the square takes 70% of the frame's width", () => {
    expect(getGuideSquare({ width: 300, height: 400 })).toEqual({ x: 45, y: 95, size: 210 })
})

test("the crop matches the overlay within 1% of its side, whatever the sensor's aspect ratio", () => {
    fc.assert(
        fc.property(boundsArbitrary, captureArbitrary, (bounds, capture) => {
            const frame = fitFrame(bounds)
            const overlay = getGuideSquare(frame)
            const crop = computeCrop({
                imageWidth: capture.width,
                imageHeight: capture.height,
                ...getInitialLandmarks("capture", capture),
            })
            if (crop.status !== "ok") throw new Error(`Expected a crop, received ${crop.status}`)

            const { scale, offsetX, offsetY } = fitViewport({ ...capture, x: 0, y: 0 }, frame)
            const errors = [
                crop.x * scale + offsetX - overlay.x,
                crop.y * scale + offsetY - overlay.y,
                crop.size * scale - overlay.size,
            ]
            expect(Math.max(...errors.map(Math.abs)) / overlay.size).toBeLessThan(0.01)
        }),
        PROPERTY_OPTIONS,
    )
})

test("mirroring a capture does not move the square", () => {
    const { x, size } = getGuideSquare(IMAGE)
    expect(IMAGE.width - x - size).toBeCloseTo(x)
})

test("rotating a capture rotates the square with it", () => {
    const { x, y, size } = getGuideSquare(IMAGE)
    expect(getGuideSquare({ width: 4000, height: 3000 })).toEqual({ x: y, y: x, size })
})

test("an import that is already a passport photo starts uncropped", () => {
    const landmarks = getInitialLandmarks("import", { width: 600, height: 600 })
    expect(computeCrop({ imageWidth: 600, imageHeight: 600, ...landmarks })).toEqual({
        status: "ok",
        x: 0,
        y: 0,
        size: 600,
    })
})

test.each([
    ["crownY", -5000, 0],
    ["chinY", 5000, 4000],
    ["centerX", -5000, 0],
    ["centerX", 5000, 3000],
] as const)("%s moved by %d stops at the image's edge", (name, distance, expectedValue) => {
    expect(moveLandmark(LANDMARKS, name, distance, IMAGE)[name]).toBe(expectedValue)
})

test.each([
    ["crownY", 5000],
    ["chinY", -5000],
] as const)("%s moved by %d leaves the crown above the chin", (name, distance) => {
    const { crownY, chinY } = moveLandmark(LANDMARKS, name, distance, IMAGE)
    expect(crownY).toBeLessThan(chinY)
})

test.each([
    ["2026-01-11", "baby"],
    ["2026-01-10", "standard"],
    [undefined, "standard"],
])("a birth date of %s defaults to %s mode on 2027-01-10", (dob, expectedMode) => {
    expect(getDefaultPhotoMode(dob, "2027-01-10")).toBe(expectedMode)
})
