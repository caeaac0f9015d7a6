import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { openTab, press } from "../support/fixtures"

/** Opens the More tab and presses the buttons named `buttonNames` in order. */
function openFromMore(...buttonNames: (string | RegExp)[]) {
    return async (page: Page) => {
        await openTab(page, "More")
        for (const name of buttonNames) await press(page, name)
    }
}

const NOTIFICATIONS = /^Notifications/
const CONTACTS = /^State Department contacts/
const CALENDAR = "Add to my calendar"

defineScene("more-list", ["family", "texas"], openFromMore())
defineScene("more-list-notifications-off", ["onboarded", "notifications-denied"], openFromMore())
defineScene("more-state", ["family", "texas"], openFromMore(/^State of residence/))
defineScene("more-notifications", ["family"], openFromMore(NOTIFICATIONS))
defineScene("more-notifications-empty", ["onboarded"], openFromMore(NOTIFICATIONS))
defineScene(
    "more-notifications-denied",
    ["family", "notifications-denied"],
    openFromMore(NOTIFICATIONS),
)
defineScene("more-calendar", ["family"], openFromMore(NOTIFICATIONS, CALENDAR))
defineScene("more-calendar-empty", ["onboarded"], openFromMore(NOTIFICATIONS, CALENDAR))
defineScene(
    "more-calendar-failed",
    ["family", "sharing-fails"],
    openFromMore(NOTIFICATIONS, CALENDAR, "Share calendar file"),
)
defineScene("more-contacts", ["onboarded"], openFromMore(CONTACTS))
defineScene("more-contacts-emergencies", ["onboarded"], async (page) => {
    await openFromMore(CONTACTS)(page)
    await press(page, "Emergencies", "radio")
})
defineScene("more-privacy", ["family"], openFromMore(/^Privacy/))
defineScene("more-about", ["onboarded"], openFromMore(/^About RenewBy/))
defineScene("more-delete", ["family"], openFromMore("Delete all data"))
defineScene(
    "more-delete-failed",
    ["family", "write-fails"],
    openFromMore("Delete all data", "Delete everything"),
)
