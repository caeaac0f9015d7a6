import type { Page } from "@playwright/test"
import { openTab, pickDate, press } from "./fixtures"

export async function searchDirectory(page: Page, query: string) {
    await openTab(page, "Directory")
    await page.getByRole("searchbox", { name: "Search countries" }).fill(query)
}

export async function openCountry(page: Page, name: string) {
    await searchDirectory(page, name)
    await press(page, new RegExp(`^${name},`))
}

export async function enterTripDates(page: Page, arrivalDate: string, departureDate: string) {
    await pickDate(page, "Arrive", arrivalDate)
    await pickDate(page, "Leave", departureDate)
}
