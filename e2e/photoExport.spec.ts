import { readFile } from "node:fs/promises"
import type { Page } from "@playwright/test"
import { decode } from "jpeg-js"
import type { Rectangle, RgbaImage } from "../src/domain/photo/rgbaImage"
import { getPixel } from "../test/builders/drawPortrait"
import { containsText, readDensity } from "../test/builders/jpegSegments"
import { expect, openPreview, openTab, press, test } from "./support/fixtures"

const MIN_COPY_LENGTH = 100
const MAX_JPEG_ERROR = 3

async function openExport(page: Page, draftScenario: string) {
    await openPreview(page, ["family", draftScenario])
    await openTab(page, "Photo")
    await press(page, /^\w+ Rivera, Jan/)
    await press(page, "Make print sheet")
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
    const download = page.waitForEvent("download")
    await press(page, buttonName)
    return readFile(await (await download).path())
}

/** The long runs of indexes below `count` at which `isInked` holds. */
function findRuns(count: number, isInked: (index: number) => boolean) {
    const pattern = Array.from({ length: count }, (_, index) => (isInked(index) ? "#" : " "))
    const runs = [...pattern.join("").matchAll(/#+/g)]
    return runs
        .map((run) => ({ start: run.index, length: run[0].length }))
        .filter(({ length }) => length > MIN_COPY_LENGTH)
}

/** Finds the copies by their tinted background, without knowing the layout. */
function findCopies(sheet: RgbaImage): Rectangle[] {
    const isInked = (x: number, y: number) => getPixel(sheet, x, y)[2] < 225
    return findRuns(sheet.width, (x) => isInked(x, 230)).flatMap((columns) =>
        findRuns(sheet.height, (y) => isInked(columns.start + 20, y)).map((rows) => ({
            x: columns.start,
            y: rows.start,
            width: columns.length,
            height: rows.length,
        })),
    )
}

/** The mean difference in green between the 600 px tile at (`left`, `top`) and the first tile. */
function getTileDifference(sheet: RgbaImage, left: number, top: number): number {
    let sum = 0
    for (let y = 0; y < 600; y++) {
        for (let x = 0; x < 600; x++) {
            sum += Math.abs(getPixel(sheet, left + x, top + y)[1] - getPixel(sheet, x, y)[1])
        }
    }
    return sum / 600 ** 2
}

test("the saved sheet is 1800 x 1200 px at 300 dpi", async ({ page }) => {
    await openExport(page, "photo-draft")
    const jpeg = await downloadFile(page, "Save to Photos")
    const { width, height } = decode(jpeg)
    expect([width, height]).toEqual([1800, 1200])
    expect(readDensity(jpeg)).toEqual({ unit: "dpi", x: 300, y: 300 })
})

test("the default sheet holds two copies of exactly 600 x 600 px", async ({ page }) => {
    await openExport(page, "photo-with-hints")
    const copies = findCopies(decode(await downloadFile(page, "Save to Photos")))
    expect(copies.map(({ width, height }) => [width, height])).toEqual([
        [600, 600],
        [600, 600],
    ])
})

test("the six-copy sheet repeats the photo every 600 px", async ({ page }) => {
    await openExport(page, "photo-draft")
    await press(page, /^Six copies/, "radio")
    const sheet = decode(await downloadFile(page, "Share"))
    const differences = [0, 600].flatMap((top) =>
        [0, 600, 1200].map((left) => getTileDifference(sheet, left, top)),
    )
    expect(Math.max(...differences)).toBeLessThan(MAX_JPEG_ERROR)
    expect(getTileDifference(sheet, 300, 0)).toBeGreaterThan(MAX_JPEG_ERROR)
})

test("the online file is the whole photo, from 54 KB to 10 MB, without EXIF", async ({ page }) => {
    await openExport(page, "photo-draft")
    await press(page, "Online renewal", "radio")
    const jpeg = await downloadFile(page, "Save to Photos")
    const { width, height } = decode(jpeg)
    expect([width, height]).toEqual([1200, 1600])
    expect(jpeg.length).toBeGreaterThanOrEqual(54 * 1024)
    expect(jpeg.length).toBeLessThanOrEqual(10_000_000)
    expect(containsText(jpeg, "Exif")).toBe(false)
})
