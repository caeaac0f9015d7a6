import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { pickDate, press } from "../support/fixtures"

async function openEditor(page: Page) {
    await press(page, /^Maya/)
    await press(page, "Edit")
}

defineScene("family-empty", ["onboarded"])
defineScene("family-list", ["family"])
defineScene("family-all-statuses", ["family", "relatives"])
defineScene("family-notifications-denied", ["family", "notifications-denied"])
defineScene("family-notifications-not-asked", ["family", "notifications-not-asked"])
defineScene("family-scheduler-failed", ["family", "scheduler-fails"])
defineScene("family-full", ["full-list"], (page) => press(page, "Add a traveller"))

defineScene("profile-renew-now", ["family", "route-mail"], (page) => press(page, /^Maya/))
defineScene("profile-child", ["family"], (page) => press(page, /^Leo/))
defineScene("profile-reminders-off", ["family"], (page) => press(page, /^Daniel/))
defineScene("profile-expired", ["relatives"], (page) => press(page, /^Rosa/))
defineScene("profile-card-only", ["relatives"], (page) => press(page, /^Sam/))
defineScene("profile-queued", ["full-list"], (page) => press(page, /^Relative 102,/))

defineScene("editor-new", ["onboarded"], (page) => press(page, "Add your first traveller"))
defineScene("editor-errors", ["onboarded"], async (page) => {
    await press(page, "Add your first traveller")
    await press(page, "Save")
})
defineScene("editor-existing", ["family"], openEditor)
defineScene("editor-date-sheet", ["family"], async (page) => {
    await openEditor(page)
    await press(page, /^Date of birth/)
})
defineScene("editor-unusual-expiry", ["family"], async (page) => {
    await openEditor(page)
    await pickDate(page, "Expiry date", "2037-05-22")
})
defineScene("editor-clears-progress", ["family", "route-mail"], async (page) => {
    await openEditor(page)
    await pickDate(page, "Issue date", "2026-12-01")
})
defineScene("editor-delete", ["family"], async (page) => {
    await openEditor(page)
    await press(page, "Delete traveller")
})
defineScene("editor-discard", ["family"], async (page) => {
    await openEditor(page)
    await press(page, "Card", "radio")
    await press(page, "Close")
})
defineScene("editor-save-failed", ["family", "write-fails"], async (page) => {
    await openEditor(page)
    await press(page, "Save")
})
defineScene("editor-crashed", ["family", "render-fails"], async (page) => {
    await openEditor(page)
    await press(page, /^Date of birth/)
    await page.getByText("Something went wrong").waitFor()
})
