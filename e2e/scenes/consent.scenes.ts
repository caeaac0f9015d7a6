import type { Page } from "@playwright/test"
import {
    completeOneParentLetter,
    completeOtherAdultLetter,
    openConsent,
    openLetter,
} from "../support/consent"
import { defineScene } from "../support/defineScene"
import { enterTripDates, openCountry } from "../support/directory"
import { pickDate, press } from "../support/fixtures"

async function openQuestion(page: Page) {
    await openConsent(page)
    await press(page, /^To get a child’s passport/)
}

defineScene("consent-hub", ["family"], openConsent)
defineScene("consent-question", ["family"], openQuestion)

for (const [name, answer] of Object.entries({
    "both-attend": /^We can both attend/,
    "other-absent": /^The other parent agrees/,
    "sole-custody": /^I have sole custody/,
    unreachable: /^I can’t reach/,
    refusal: /^The other parent says no/,
})) {
    defineScene(`consent-guide-${name}`, ["family"], async (page) => {
        await openQuestion(page)
        await press(page, answer)
    })
}

defineScene("consent-templates", ["family"], async (page) => {
    await openConsent(page)
    await press(page, /^To travel with a child/)
})

defineScene("consent-letter-prefilled", ["family"], (page) => openLetter(page, "With one parent"))

defineScene("consent-letter-from-trip", ["family"], async (page) => {
    await openCountry(page, "Japan")
    await enterTripDates(page, "2027-03-10", "2027-03-20")
    await press(page, /^Write a consent letter/)
    await press(page, /^With one parent/)
    await page.getByLabel("Purpose").click()
})

defineScene("consent-letter-empty", ["onboarded"], (page) =>
    openLetter(page, "Repeated land crossings"),
)

defineScene("consent-letter-chooser", ["family", "relatives"], async (page) => {
    await openLetter(page, "With another adult")
    await press(page, "Choose who travels")
})

defineScene("consent-letter-errors", ["family"], async (page) => {
    await openLetter(page, "With one parent")
    await pickDate(page, "Departure date", "2027-03-10")
    await pickDate(page, "Return date", "2027-03-01")
    await press(page, "Print")
})

defineScene("consent-letter-preview", ["family"], async (page) => {
    await completeOtherAdultLetter(page)
    await press(page, "Preview")
})

defineScene("consent-letter-print-failed", ["family", "sharing-fails"], async (page) => {
    await completeOneParentLetter(page)
    await press(page, "Preview")
    await press(page, "Print")
})

defineScene("consent-letter-discard", ["family"], async (page) => {
    await completeOneParentLetter(page)
    await press(page, "Go back")
})
