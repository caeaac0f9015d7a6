import { act, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { setAppState } from "../support/appState"
import { openTab, press, renderApp, settle } from "../support/renderApp"

async function openProfile(overrides) {
    await renderApp({ profiles: [buildProfile(overrides)] })
    await press(/^Ana Lopez/)
}

async function renderWithPermission(permission) {
    const services = createFakeServices()
    services.notifications.permission = permission
    return renderApp({ services, profiles: [buildProfile()] })
}

describe("the list", () => {
    test("puts the most urgent passport first", async () => {
        await renderApp({
            profiles: [
                buildProfile(),
                buildProfile({ id: "ben", name: "Ben Lopez", expiryDate: "2027-02-01" }),
            ],
        })
        expect(screen.getAllByText(/Lopez$/)[0]).toHaveTextContent("Ben Lopez")
    })

    test("rolls over from Expires today to Expired at midnight", async () => {
        const services = createFakeServices("2027-01-10T23:59")
        await renderApp({ services, profiles: [buildProfile({ expiryDate: "2027-01-10" })] })
        expect(screen.getByRole("button", { name: /Renew now, Expires today/ })).toBeOnTheScreen()
        services.clock.setTime("2027-01-11T00:00")
        await settle(60_000)
        expect(screen.getByRole("button", { name: /Expired Jan 10, 2027/ })).toBeOnTheScreen()
    })

    test.each([
        [{}, /Reminders on$/],
        [{ remindersOn: false }, /Reminders off$/],
        [{ expiryDate: "2027-01-20" }, /No reminders left$/],
        [{ passportType: "both" }, /Book expires Mar 31, 2028/],
        [{ passportType: "card" }, /Not valid for international flights/],
    ])("describes a profile with %j as %s", async (overrides, name) => {
        await renderApp({ profiles: [buildProfile(overrides)] })
        expect(screen.getByRole("button", { name })).toBeOnTheScreen()
    })
})

describe("the permission banner", () => {
    test("links to system settings after a denial", async () => {
        const { system } = await renderWithPermission("denied")
        await press("Open settings")
        expect(system.settingsOpenCount).toBe(1)
    })

    test("prompts and schedules while the OS can still ask", async () => {
        const { scheduler } = await renderWithPermission("undetermined")
        await press("Allow notifications")
        expect(scheduler.entries).toHaveLength(5)
    })

    test("gives way to five reminders once permission is granted in settings", async () => {
        const { notifications, scheduler } = await renderWithPermission("denied")
        notifications.permission = "granted"
        await setAppState("active")
        await settle()
        expect(screen.queryByText("Reminders are off")).toBeNull()
        expect(scheduler.entries).toHaveLength(5)
    })
})

describe("the profile", () => {
    test("shows the renew-by date", async () => {
        await openProfile({ expiryDate: "2027-09-22" })
        expect(screen.getByText("Renew by Mar 22, 2027")).toBeOnTheScreen()
    })

    test.each(["2027-03-01", "2027-09-22"])(
        "cites no six-month rule for a card that expires %s",
        async (expiryDate) => {
            await openProfile({ passportType: "card", expiryDate })
            expect(screen.queryByText(/six-month rule/)).toBeNull()
        },
    )

    test("marks a reminder whose time has passed as Past", async () => {
        await openProfile({ expiryDate: "2027-09-22" })
        expect(screen.getByText("Dec 22, 2026 · Past")).toBeOnTheScreen()
    })

    test("says to apply again in person for a passport issued under 16", async () => {
        await openProfile({ dob: "2015-01-01", issueDate: "2023-04-01" })
        expect(screen.getByText("Apply again in person")).toBeOnTheScreen()
    })

    test("warns that reminders can be paused only on Android", async () => {
        await openProfile({})
        const warning = screen.queryByText("Android can pause reminders")
        expect(warning !== null).toBe(Platform.OS === "android")
    })

    test("turns reminders on in place", async () => {
        await openProfile({ remindersOn: false })
        await press("Turn on")
        expect(screen.getByText("Mar 31, 2027")).toBeOnTheScreen()
    })
})

describe("a tapped reminder", () => {
    async function tapReminderFromMore(profileId) {
        const { notifications } = await renderApp({ profiles: [buildProfile()] })
        await openTab("More")
        act(() => notifications.tapReminder(profileId))
        await settle()
    }

    test("opens its profile", async () => {
        await tapReminderFromMore("ana")
        expect(screen.getByRole("heading", { name: "Ana Lopez" })).toBeOnTheScreen()
    })

    test("opens Family when its profile was deleted", async () => {
        await tapReminderFromMore("deleted")
        expect(screen.getByRole("tab", { name: "Family" })).toBeSelected()
    })
})
