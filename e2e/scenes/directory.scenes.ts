import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { enterTripDates, openCountry, searchDirectory } from "../support/directory"
import { openTab, pickDate, press } from "../support/fixtures"

async function planTrip(
    page: Page,
    name: string,
    arrivalDate = "2027-03-10",
    departureDate = "2027-03-20",
) {
    await openCountry(page, name)
    await enterTripDates(page, arrivalDate, departureDate)
}

defineScene("directory-list", ["family"], (page) => openTab(page, "Directory"))
defineScene("directory-search", ["family"], (page) => searchDirectory(page, "ba"))
defineScene("directory-no-results", ["family"], (page) => searchDirectory(page, "Atlantis"))
defineScene("directory-country", ["family"], (page) => openCountry(page, "France"))
defineScene("directory-trip", ["family"], (page) => planTrip(page, "Thailand"))
defineScene("directory-trip-meets-rule", ["family"], (page) => planTrip(page, "Japan"))
defineScene("directory-trip-routine", ["family"], (page) =>
    planTrip(page, "Italy", "2027-07-01", "2027-07-15"),
)
defineScene("directory-trip-urgent-and-card", ["family", "relatives"], (page) =>
    planTrip(page, "Mexico", "2027-01-22", "2027-01-29"),
)
defineScene("directory-trip-unknown-rule", ["family"], (page) => planTrip(page, "Saudi Arabia"))
defineScene("directory-trip-no-family", ["onboarded"], (page) => planTrip(page, "Japan"))
defineScene("directory-trip-date-error", ["family"], async (page) => {
    await planTrip(page, "Saint Vincent and the Grenadines")
    await pickDate(page, "Arrive", "2027-04-01")
})
defineScene("directory-suspended-post", ["family"], async (page) => {
    await openCountry(page, "Yemen")
    await press(page, "Show emergency contacts")
})
defineScene("directory-cannot-dial", ["family", "cannot-dial"], async (page) => {
    await openCountry(page, "Andorra")
    await press(page, /^Call /)
})
