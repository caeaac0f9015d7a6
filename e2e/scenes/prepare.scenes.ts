import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { openTab, press } from "../support/fixtures"

const MAIL_SCENARIOS = ["family", "texas", "route-mail"]

function openPrepare(page: Page) {
    return openTab(page, "Prepare")
}

async function openFees(page: Page) {
    await openPrepare(page)
    await press(page, /^Fee,/)
}

async function openChecklist(page: Page) {
    await openPrepare(page)
    await press(page, /^Checklist,/)
}

defineScene("prepare-empty", ["onboarded"], openPrepare)
defineScene("prepare-in-progress", ["family", "route-child"], async (page) => {
    await openFees(page)
    await press(page, "Continue to checklist")
    await press(page, /^Form DS-11/, "checkbox")
    await press(page, "Finish later")
})
defineScene("prepare-done", [...MAIL_SCENARIOS, "checklist-ready"], openPrepare)
defineScene("prepare-start-over", MAIL_SCENARIOS, async (page) => {
    await openPrepare(page)
    await press(page, /^Start over/)
})

defineScene("fees-nobody", ["onboarded"], openFees)
defineScene("fees-mail", MAIL_SCENARIOS, openFees)
defineScene("fees-longest-amount", MAIL_SCENARIOS, async (page) => {
    await openFees(page)
    await press(page, "Both", "radio")
    await press(page, "Expedited service", "switch")
    await press(page, "1-3 day delivery", "switch")
    await press(page, /^Memo/, "radio")
})
defineScene("fees-other-route", MAIL_SCENARIOS, async (page) => {
    await openFees(page)
    await press(page, "In person", "radio")
})
defineScene("fees-dates-require-ds11", ["relatives"], async (page) => {
    await press(page, /^Rosa Rivera/)
    await press(page, /^Calculate fee/)
})
defineScene("checklist-nobody-child", ["onboarded"], async (page) => {
    await openChecklist(page)
    await press(page, "In person", "radio")
    await press(page, "Under 16", "radio")
})
defineScene("checklist-nobody", ["onboarded"], openChecklist)
defineScene("checklist-mail", MAIL_SCENARIOS, openChecklist)
defineScene("checklist-ready", [...MAIL_SCENARIOS, "checklist-ready"], openChecklist)
defineScene("checklist-expedited", MAIL_SCENARIOS, async (page) => {
    await openFees(page)
    await press(page, "Expedited service", "switch")
    await press(page, "Continue to checklist")
    await press(page, /^Form DS-82/, "checkbox")
})

for (const routeName of ["online", "child", "correction", "urgent", "abroad"]) {
    defineScene(`fees-${routeName}`, ["family", `route-${routeName}`], openFees)
    defineScene(`checklist-${routeName}`, ["family", `route-${routeName}`], openChecklist)
}
