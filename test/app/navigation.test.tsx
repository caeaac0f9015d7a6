import { screen } from "@testing-library/react-native"
import { setAppState } from "../support/appState"
import { openTab, press, renderApp } from "../support/renderApp"

test.each(["Family", "Prepare", "Photo", "Directory", "More"])(
    "the %s tab can be selected",
    async (name) => {
        await renderApp()
        await openTab(name)
        expect(screen.getByRole("tab", { name })).toBeSelected()
    },
)

describe("on foreground", () => {
    test("the app reloads after a time zone change", async () => {
        const { system } = await renderApp()
        system.isTimeZoneChanged = true
        await setAppState("active")
        expect(system.reloadCount).toBe(1)
    })

    test("the app does not reload in the same time zone", async () => {
        const { system } = await renderApp()
        await setAppState("active")
        expect(system.reloadCount).toBe(0)
    })

    test("the app does not reload while a form is open", async () => {
        const { system } = await renderApp()
        await press("Add your first traveller")
        system.isTimeZoneChanged = true
        await setAppState("active")
        expect(system.reloadCount).toBe(0)
    })
})
