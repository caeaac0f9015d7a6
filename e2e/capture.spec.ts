import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Page } from "@playwright/test"
import { decode } from "jpeg-js"
import { test as base, expect, openPreview, openTab, press } from "./support/fixtures"
import { LAUNCH_OPTIONS } from "./support/launchOptions"
import { dragLine } from "./support/photo"
import { createFigure, encodeJpeg, measureFigure, saveDraft } from "./support/testFigure"

/** A landscape sensor. The 3:4 preview shows its middle 1200 x 1600 px, where the square is 840 px. */
const FEED = { width: 2000, height: 1600 }
const FEED_LANDMARKS = { crownY: 464, chinY: 963, centerX: 1000 }
const EXPECTED_CROP_FIGURE = { crownY: 60, chinY: 416, centerX: 300, markerX: 86, markerY: 113 }
/** 1% of the crop's side. */
const TOLERANCE_PIXELS = 6

const test = base.extend({
    launchOptions: [
        async ({ launchOptions }, runWorker) => {
            const feedDirectory = mkdtempSync(join(tmpdir(), "renewby-feed-"))
            const feedPath = join(feedDirectory, "figure.mjpeg")
            writeFileSync(
                feedPath,
                encodeJpeg(FEED.width, FEED.height, createFigure(FEED_LANDMARKS)),
            )
            await runWorker({
                ...launchOptions,
                args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${feedPath}`],
            })
            rmSync(feedDirectory, { recursive: true })
        },
        { scope: "worker" },
    ],
})

function expectPositions(actual: Record<string, number>, expected: Record<string, number>) {
    for (const [name, value] of Object.entries(expected)) {
        expect(Math.abs(actual[name] - value), `${name} is ${actual[name]}`).toBeLessThanOrEqual(
            TOLERANCE_PIXELS,
        )
    }
}

async function getBox(page: Page, selector: string) {
    return page
        .locator(selector)
        .last()
        .evaluate((element) => element.getBoundingClientRect().toJSON())
}

test.beforeEach(async ({ page }) => {
    await openPreview(page, ["onboarded"])
    await openTab(page, "Photo")
    await press(page, "Take photo")
})

test("the figure in the feed sits in the overlay's oval", async ({ page }) => {
    const preview = await getBox(page, "video")
    const oval = await getBox(page, "[aria-label^='A 2 by 2 inch square'] ellipse")
    const scale = FEED.height / preview.height
    expectPositions(
        {
            crownY: (oval.top - preview.top) * scale,
            chinY: (oval.bottom - preview.top) * scale,
            centerX:
                FEED.width / 2 +
                ((oval.left + oval.right - preview.left - preview.right) * scale) / 2,
        },
        FEED_LANDMARKS,
    )
})

test("a capture is cropped to 600 x 600 px", async ({ page }) => {
    await press(page, "Shutter")
    expect(decode((await saveDraft(page)).crop)).toMatchObject({ width: 600, height: 600 })
})

test("the back camera's crop is what the square framed", async ({ page }) => {
    await press(page, "Shutter")
    expectPositions(measureFigure((await saveDraft(page)).crop), EXPECTED_CROP_FIGURE)
})

test("the front camera's crop is what the square framed, without mirroring", async ({ page }) => {
    await press(page, "Switch to front camera")
    await press(page, "Shutter")
    expectPositions(measureFigure((await saveDraft(page)).crop), EXPECTED_CROP_FIGURE)
})

test("dragging the center line moves the crop by the same distance", async ({ page }) => {
    const dragDistance = 20
    await press(page, "Shutter")
    await page.getByRole("slider", { name: "Center line" }).waitFor()
    const squareWidth = (await getBox(page, "svg path[stroke-opacity]")).width
    await dragLine(page, "Center", -dragDistance)
    expectPositions(measureFigure((await saveDraft(page)).crop), {
        centerX: 300 + (dragDistance / squareWidth) * 600,
    })
})
