import type { Page } from "@playwright/test"
import { openTab, pickDate, press } from "./fixtures"

export async function openConsent(page: Page) {
    await openTab(page, "More")
    await press(page, /^Minor consent/)
}

export async function openLetter(page: Page, templateTitle: string) {
    await openConsent(page)
    await press(page, /^To travel with a child/)
    await press(page, new RegExp(`^${templateTitle}`))
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
    for (const [name, value] of Object.entries(valuesByLabel))
        await page.getByRole("textbox", { name, exact: true }).fill(value)
}

async function fillTrip(page: Page) {
    await fillFields(page, { Destination: "Lisbon, Portugal", Purpose: "visiting family" })
    await pickDate(page, "Departure date", "2027-03-10")
    await pickDate(page, "Return date", "2027-03-20")
}

/** Opens the letter and fills the fields that the `family` scenario does not prefill. */
export async function completeOneParentLetter(page: Page) {
    await openLetter(page, "With one parent")
    await fillFields(page, {
        "Traveling parent’s phone": "(512) 555-0142",
        "Signing parent’s phone": "(512) 555-0178",
    })
    await fillTrip(page)
}

/** Opens the letter and fills the fields that the `family` scenario does not prefill. */
export async function completeOtherAdultLetter(page: Page) {
    await openLetter(page, "With another adult")
    await fillFields(page, {
        "Traveling adult’s full name": "Rosa Rivera",
        "Relationship to the child": "grandmother",
        "Signing parent’s phone": "(512) 555-0142",
        "Second parent’s phone": "(512) 555-0178",
    })
    await fillTrip(page)
}
