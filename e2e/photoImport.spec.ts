import type { Page } from "@playwright/test"
import { decode } from "jpeg-js"
import { buildPng, insertExif } from "../test/builders/buildImageFiles"
import { expect, openPreview, openTab, press, test } from "./support/fixtures"
import { importFile } from "./support/photo"
import {
    createFigure,
    drawCenteredHead,
    encodeJpeg,
    measureFigure,
    saveDraft,
} from "./support/testFigure"

const WIDTH = 640
const HEIGHT = 800
const LANDMARKS = { crownY: 144, chinY: 524, centerX: 320 }
const getUprightPixel = createFigure(LANDMARKS)
const UPRIGHT_JPEG = encodeJpeg(WIDTH, HEIGHT, getUprightPixel)

/** For each EXIF orientation, the upright position of the stored pixel at (x, y). */
const UPRIGHT_POSITIONS: Record<number, (x: number, y: number) => [number, number]> = {
    1: (x, y) => [x, y],
    2: (x, y) => [WIDTH - 1 - x, y],
    3: (x, y) => [WIDTH - 1 - x, HEIGHT - 1 - y],
    4: (x, y) => [x, HEIGHT - 1 - y],
    5: (x, y) => [y, x],
    6: (x, y) => [WIDTH - 1 - y, x],
    7: (x, y) => [WIDTH - 1 - y, HEIGHT - 1 - x],
    8: (x, y) => [y, HEIGHT - 1 - x],
}

function encodeStoredPixels(orientation: number) {
    const [width, height] = orientation >= 5 ? [HEIGHT, WIDTH] : [WIDTH, HEIGHT]
    return encodeJpeg(width, height, (x, y) =>
        getUprightPixel(...UPRIGHT_POSITIONS[orientation](x, y)),
    )
}

/** An import is saved only after a line has moved. */
async function saveImport(page: Page) {
    await press(page, "Move line down")
    await press(page, "Move line up")
    return saveDraft(page)
}

function expectUpright(jpeg: Buffer) {
    const { markerX, markerY } = measureFigure(UPRIGHT_JPEG)
    expect(measureFigure(jpeg)).toMatchObject({
        markerX: expect.closeTo(markerX, -1),
        markerY: expect.closeTo(markerY, -1),
    })
}

test.beforeEach(async ({ page }) => {
    await openPreview(page, ["onboarded"])
    await openTab(page, "Photo")
})

for (const orientation of Object.keys(UPRIGHT_POSITIONS).map(Number)) {
    test(`EXIF orientation ${orientation} is stored upright and not mirrored`, async ({ page }) => {
        await importFile(
            page,
            "image/jpeg",
            insertExif(encodeStoredPixels(orientation), orientation),
        )
        expectUpright((await saveImport(page)).source)
    })
}

test("a sideways photo without EXIF can be rotated upright", async ({ page }) => {
    await importFile(page, "image/jpeg", encodeStoredPixels(6))
    await press(page, "Rotate photo")
    expectUpright((await saveImport(page)).source)
})

test("the source's metadata reaches no stored file", async ({ page }) => {
    await importFile(
        page,
        "image/jpeg",
        insertExif(UPRIGHT_JPEG, 1, Buffer.from("GPS 38.89N 77.04W")),
    )
    const { source, crop } = await saveImport(page)
    expect(/Exif|GPS 38/.test(Buffer.concat([source, crop]).toString("latin1"))).toBe(false)
})

test("transparency becomes white behind an unchanged figure", async ({ page }) => {
    await importFile(
        page,
        "image/png",
        buildPng(WIDTH, HEIGHT, createFigure(LANDMARKS, [0, 0, 0, 0])),
    )
    const { source } = await saveImport(page)
    expect([...decode(source).data.subarray(0, 3)]).toEqual([255, 255, 255])
    expectUpright(source)
})

for (const [name, width, height] of [
    ["landscape photo", 4032, 3024],
    ["48 MP photo", 6048, 8064],
    ["panorama", 16_000, 3600],
] as const) {
    test(`the head in a ${name} is cropped to the target position`, async ({ page }) => {
        await importFile(page, "image/jpeg", await drawCenteredHead(page, { width, height }))
        expect(measureFigure((await saveImport(page)).crop)).toMatchObject({
            crownY: expect.closeTo(60, -1),
            chinY: expect.closeTo(416, -1),
            centerX: expect.closeTo(300, -1),
        })
    })
}

test("a truncated JPEG is refused", async ({ page }) => {
    await importFile(page, "image/jpeg", UPRIGHT_JPEG.subarray(0, UPRIGHT_JPEG.length / 2))
    await expect(page.getByRole("heading", { name: "Couldn’t open that photo" })).toBeVisible()
})
