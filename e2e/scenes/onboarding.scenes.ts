import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { press } from "../support/fixtures"

async function openStateSheet(page: Page) {
    await press(page, "Get started")
    await press(page, /^State of residence/)
}

defineScene("onboarding-welcome", [])
defineScene("onboarding-privacy", [], (page) => press(page, "Get started"))
defineScene("onboarding-states", [], openStateSheet)
defineScene("onboarding-states-no-match", [], async (page) => {
    await openStateSheet(page)
    await page.getByRole("searchbox").fill("Narnia")
})
defineScene("onboarding-reminders", [], async (page) => {
    await press(page, "Get started")
    await press(page, "Continue")
})
