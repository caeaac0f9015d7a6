import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { openTab, press } from "../support/fixtures"
import { dragLine, importFile } from "../support/photo"

const PERSON = ["family", "camera-person"]

async function openCamera(page: Page) {
    await openTab(page, "Photo")
    await press(page, /^Whose photo/)
    await press(page, /^Maya/, "radio")
    await press(page, "Take photo")
}

async function openAlign(page: Page) {
    await openCamera(page)
    await press(page, "Shutter")
    await page.getByRole("button", { name: "Use this photo" }).waitFor()
}

defineScene("photo-guide", ["family"], (page) => openTab(page, "Photo"))
defineScene("photo-guide-for-person", ["family", "route-mail"], async (page) => {
    await openTab(page, "Prepare")
    await press(page, /\bPhoto\b/)
})
defineScene("capture-level", [...PERSON, "phone-upright"], openCamera)
defineScene("capture-dark-room", ["family", "camera-dark-room", "phone-tilted"], openCamera)
defineScene("capture-baby", ["family", "camera-baby", "phone-almost-flat"], async (page) => {
    await openCamera(page)
    await press(page, "Baby", "radio")
})
defineScene("capture-baby-tips", ["family", "camera-baby"], async (page) => {
    await openCamera(page)
    await press(page, "Baby", "radio")
    await press(page, "Photo tips")
})
defineScene("capture-front", PERSON, async (page) => {
    await openCamera(page)
    await press(page, "Switch to front camera")
})
defineScene("capture-countdown", [...PERSON, "phone-upright"], async (page) => {
    await openCamera(page)
    await press(page, "Timer, off")
    await press(page, "Timer, 3 seconds")
    await press(page, "Shutter")
})
defineScene("capture-not-asked", ["family", "camera-not-asked"], openCamera)
defineScene("capture-denied", ["family", "camera-denied"], openCamera)
defineScene("capture-no-camera", ["family", "camera-missing"], openCamera)
defineScene("capture-failed", ["family", "capture-fails"], async (page) => {
    await openCamera(page)
    await press(page, "Shutter")
})

defineScene("align-opening", [...PERSON, "photo-render-hangs"], async (page) => {
    await openCamera(page)
    await press(page, "Shutter")
    await page.getByText("Opening the photo…").waitFor()
})
defineScene("align-framed", PERSON, openAlign)
defineScene("align-zoomed", PERSON, async (page) => {
    await openAlign(page)
    await press(page, "Zoom in")
    await press(page, "Center", "radio")
})
defineScene("align-step-back", PERSON, async (page) => {
    await openAlign(page)
    await dragLine(page, "Chin", 160)
})
defineScene("align-move-closer", PERSON, async (page) => {
    await openAlign(page)
    await dragLine(page, "Chin", -100)
})
defineScene("align-imported", ["family", "import-portrait"], async (page) => {
    await openTab(page, "Photo")
    await press(page, "Import")
    await page.getByText("Place the lines").waitFor()
})
defineScene("align-too-large", ["family", "import-too-large"], async (page) => {
    await openTab(page, "Photo")
    await press(page, "Import")
})
defineScene("align-unreadable", ["family"], async (page) => {
    await openTab(page, "Photo")
    await importFile(page, "image/jpeg", Buffer.from("Not an image"))
    await page.getByRole("heading", { name: "Couldn’t open that photo" }).waitFor()
})
