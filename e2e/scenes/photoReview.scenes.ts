import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { openTab, press } from "../support/fixtures"

const MAYA_DRAFT = ["family", "photo-draft"]

async function openDraft(page: Page) {
    await openTab(page, "Photo")
    await press(page, /^(?!Delete).*, 202\d, /)
}

async function openReview(page: Page) {
    await openDraft(page)
    await page.getByText("Your checklist").waitFor()
    await page.getByText("Measuring…").first().waitFor({ state: "detached" })
}

async function openExport(page: Page) {
    await openReview(page)
    await press(page, "Make print sheet")
}

async function openSheet(page: Page) {
    await openExport(page)
    await page.getByText("each photo 2 × 2 in").waitFor()
}

async function saveSheet(page: Page) {
    await openSheet(page)
    await press(page, "Save to Photos")
}

async function shareSheet(page: Page) {
    await openSheet(page)
    await press(page, "Share")
}

defineScene(
    "drafts-list",
    [...MAYA_DRAFT, "photo-old", "photo-with-hints", "photo-baby", "photo-missing"],
    async (page) => {
        await openTab(page, "Photo")
        await page.getByText("Missing: retake").scrollIntoViewIfNeeded()
    },
)
defineScene("drafts-delete", MAYA_DRAFT, async (page) => {
    await openTab(page, "Photo")
    await press(page, /^Delete photo: /)
})

defineScene("review-good", MAYA_DRAFT, openReview)
defineScene("review-hints", ["family", "photo-with-hints"], openReview)
defineScene("review-baby", ["family", "photo-baby"], openReview)
defineScene("review-old", ["family", "photo-old"], openReview)
defineScene("review-unmeasured", [...MAYA_DRAFT, "write-fails"], openReview)
defineScene("review-too-small", ["family", "photo-too-small"], openReview)
defineScene("review-missing", ["family", "photo-missing"], openDraft)
defineScene("review-enlarged", MAYA_DRAFT, async (page) => {
    await openReview(page)
    await press(page, /^Enlarge/)
})

defineScene("export-two-copies", MAYA_DRAFT, openSheet)
defineScene("export-six-copies", MAYA_DRAFT, async (page) => {
    await openSheet(page)
    await press(page, /^Six copies/, "radio")
    await page.getByText("each photo 2 × 2 in").waitFor()
})
defineScene("export-online", MAYA_DRAFT, async (page) => {
    await openExport(page)
    await press(page, "Online renewal", "radio")
    await page.getByText("no location data").waitFor()
})
defineScene("export-online-refused", ["family", "photo-low-detail"], async (page) => {
    await openExport(page)
    await press(page, "Online renewal", "radio")
    await page.getByText("This photo can’t be uploaded").waitFor()
})
defineScene("export-with-faults", ["family", "photo-with-hints"], openSheet)
defineScene("export-progress", [...MAYA_DRAFT, "photo-render-hangs"], openExport)
defineScene("export-failed", [...MAYA_DRAFT, "photo-render-fails"], async (page) => {
    await openExport(page)
    await page.getByText("Couldn’t make the file").waitFor()
})
defineScene("export-too-small", ["family", "photo-too-small"], openExport)
defineScene("export-saved", MAYA_DRAFT, saveSheet)
defineScene("export-denied", [...MAYA_DRAFT, "photos-denied"], saveSheet)
defineScene("export-save-failed", [...MAYA_DRAFT, "photos-save-fails"], saveSheet)
defineScene("export-shared", MAYA_DRAFT, shareSheet)
defineScene("export-share-failed", [...MAYA_DRAFT, "sharing-fails"], shareSheet)
