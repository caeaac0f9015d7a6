import { screen } from "@testing-library/react-native"
import { createFakeServices } from "../fakes/createFakeServices"
import { enterText, launchApp, press } from "../support/renderApp"

async function launchFreshInstall() {
    const services = createFakeServices()
    services.notifications.permission = "undetermined"
    await launchApp(services)
    return services
}

async function finishOnboarding(buttonName: string) {
    await press("Get started")
    await press("Continue")
    await press(buttonName)
}

test("Acceptance check 1: after onboarding, Family shows the empty state with the add button", async () => {
    await launchFreshInstall()
    await finishOnboarding("Turn on reminders")
    expect(screen.getByRole("button", { name: "Add your first traveller" })).toBeOnTheScreen()
})

test("the first step shows the disclaimer", async () => {
    await launchFreshInstall()
    expect(screen.getByText(/not affiliated with any government/)).toBeOnTheScreen()
})

test("the privacy step says that nothing is backed up", async () => {
    await launchFreshInstall()
    await press("Get started")
    expect(screen.getByText("Nothing is backed up")).toBeOnTheScreen()
})

test("the chosen state is stored", async () => {
    const { storage } = await launchFreshInstall()
    await press("Get started")
    await press(/^State of residence/)
    await enterText("Search states", "tex")
    await press("Texas", "radio")
    expect(storage.readCollection("settings")).toMatchObject({ stateCode: "TX" })
})

test.each([
    ["Turn on reminders", "granted"],
    ["Skip for now", "undetermined"],
])("%s leaves the notification permission %s", async (buttonName, expectedPermission) => {
    const { notifications } = await launchFreshInstall()
    await finishOnboarding(buttonName)
    expect(notifications.permission).toBe(expectedPermission)
})

test("onboarding does not return after a restart", async () => {
    const services = await launchFreshInstall()
    await finishOnboarding("Skip for now")
    await launchApp(services)
    expect(screen.getByRole("tab", { name: "Family" })).toBeSelected()
})
