import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import type { Profile } from "../../src/domain/profile"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { setAppState } from "../support/appState"
import { openTab, press, renderApp, settle } from "../support/renderApp"

const PROFILES = [
    buildProfile({ expiryDate: "2028-03-31" }),
    buildProfile({ id: "ben", name: "Ben Lopez", expiryDate: "2027-05-10" }),
]

async function openNotificationSettings(
    profiles: Profile[] = PROFILES,
    services = createFakeServices(),
) {
    await renderApp({ services, profiles })
    await openTab("More")
    await press(/^Notifications/)
    return services
}

function getReminderLabels() {
    return screen
        .getAllByRole("button", { name: /Lopez · .* before$/ })
        .map(({ props }) => props.accessibilityLabel)
}

test("the permission state follows a change made in system settings", async () => {
    const services = await openNotificationSettings()
    expect(screen.getByText("Notifications are on")).toBeOnTheScreen()
    services.notifications.permission = "denied"
    await setAppState("active")
    await settle()
    expect(screen.getByText("Reminders are off")).toBeOnTheScreen()
})

test("the next three reminders are listed, earliest first", async () => {
    await openNotificationSettings()
    expect(getReminderLabels()).toEqual([
        "Feb 10, 2027, Ben Lopez · 3 months before",
        "Mar 31, 2027, Ana Lopez · 12 months before",
        "Apr 10, 2027, Ben Lopez · 1 month before",
    ])
})

test("a reminder that the phone refused is marked as not set", async () => {
    const services = createFakeServices()
    services.notifications.permission = "denied"
    await openNotificationSettings(PROFILES, services)
    expect(getReminderLabels()[0]).toBe("Feb 10, 2027 · Not set, Ben Lopez · 3 months before")
})

test("an accepted reminder is marked as not set once permission is withdrawn", async () => {
    const services = await openNotificationSettings()
    services.notifications.permission = "denied"
    await setAppState("active")
    await settle()
    expect(getReminderLabels()[0]).toContain("Not set")
})

test("an empty schedule says so", async () => {
    await openNotificationSettings([])
    expect(screen.getByText("No reminders ahead")).toBeOnTheScreen()
})

test("a test reminder is delivered", async () => {
    const services = await openNotificationSettings()
    await press("Send a test reminder")
    expect(services.notifications.delivered).toMatchObject([{ title: "Test reminder" }])
})

test("a failed test reminder is shown", async () => {
    const services = await openNotificationSettings()
    jest.spyOn(services.notifications, "present").mockRejectedValue(new Error("Injected failure"))
    await press("Send a test reminder")
    expect(screen.getByText(/Couldn’t send the test/)).toBeOnTheScreen()
})

if (Platform.OS === "android") {
    test("the advice on pausing opens the app's settings", async () => {
        const services = await openNotificationSettings()
        await press("Open app settings")
        expect(services.system.settingsOpenCount).toBe(1)
    })
} else {
    test("Android's advice on pausing is absent", async () => {
        await openNotificationSettings()
        expect(screen.queryByText(/pausing RenewBy/)).toBeNull()
    })
}

describe("Add to my calendar", () => {
    test("warns that a calendar may sync", async () => {
        await openNotificationSettings()
        await press("Add to my calendar")
        expect(screen.getByText("Your calendar may sync online")).toBeOnTheScreen()
    })

    test("shares one file with everyone's dates", async () => {
        const services = await openNotificationSettings()
        await press("Add to my calendar")
        await press("Share calendar file")
        const text = Buffer.from(services.sharing.sharedFiles[0]?.bytes ?? []).toString()
        expect(text.match(/SUMMARY:.* expires\r/g)).toEqual([
            "SUMMARY:Ben Lopez’s passport expires\r",
            "SUMMARY:Ana Lopez’s passport expires\r",
        ])
    })

    test("shows a failure, and shares on the next attempt", async () => {
        const services = await openNotificationSettings()
        services.sharing.shouldFail = true
        await press("Add to my calendar")
        await press("Share calendar file")
        expect(screen.getByText("Couldn’t share the file")).toBeOnTheScreen()
        services.sharing.shouldFail = false
        await press("Try again")
        expect(services.sharing.sharedFiles).toHaveLength(1)
    })

    test("offers no file when every passport has expired", async () => {
        await openNotificationSettings([buildProfile({ expiryDate: "2026-01-01" })])
        await press("Add to my calendar")
        expect(screen.getByText("No dates ahead")).toBeOnTheScreen()
    })
})
