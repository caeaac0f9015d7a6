import { screen } from "@testing-library/react-native"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { openCountry } from "../support/directory"
import { enterText, openTab, press, renderApp } from "../support/renderApp"

async function openDirectory(services = createFakeServices()) {
    await renderApp({ services, profiles: [buildProfile()] })
    await openTab("Directory")
    return services
}

describe("the country list", () => {
    test("starts with a letter section and shows each rule at a glance", async () => {
        await openDirectory()
        expect(screen.getByRole("heading", { name: "A" })).toBeOnTheScreen()
        expect(
            screen.getByRole("button", { name: "Albania, 3 months from arrival" }),
        ).toBeOnTheScreen()
    })

    test("names the alias that a search matched", async () => {
        await openDirectory()
        await enterText("Search countries", "england")
        expect(
            screen.getByRole("button", { name: /^United Kingdom, Matches “England”/ }),
        ).toBeOnTheScreen()
    })

    test("a search without results offers the full list", async () => {
        await openDirectory()
        await enterText("Search countries", "Atlantis")
        await press("Show all countries")
        expect(screen.getByText("Afghanistan")).toBeOnTheScreen()
    })
})

describe("a country's details", () => {
    test("Acceptance check 10: searching for Japan opens its validity rule and emergency phone", async () => {
        await openDirectory()
        await openCountry("Japan")
        expect(screen.getByText(/passport cannot expire before you leave/)).toBeOnTheScreen()
        expect(screen.getByText("+81 3 3224 5000")).toBeOnTheScreen()
    })

    test("Call dials the E.164 number", async () => {
        const { system } = await openDirectory()
        await openCountry("Japan")
        await press("Call +81 3 3224 5000")
        expect(system.dialedNumbers).toEqual(["+81332245000"])
    })

    test("a device that cannot dial says so and still copies", async () => {
        const { system } = await openDirectory()
        system.canDial = false
        await openCountry("Japan")
        await press(/^Call /)
        expect(screen.getByText(/didn’t place the call/)).toBeOnTheScreen()
        await press(/^Copy /)
        expect(system.clipboardText).toBe("+81 3 3224 5000")
    })

    test("a main number that differs can be called", async () => {
        const { system } = await openDirectory()
        await openCountry("Thailand")
        await press(/Main number/)
        await press("Call +66 2 205 4049")
        expect(system.dialedNumbers).toEqual(["+6622054049"])
    })

    test("a main number that equals the emergency number is not repeated", async () => {
        await openDirectory()
        await openCountry("Albania")
        expect(screen.queryByText(/Main number/)).toBeNull()
    })

    test.each(["Japan", "Yemen"])("%s shows the 24-hour line once", async (name) => {
        await openDirectory()
        await openCountry(name)
        expect(screen.getAllByText("+1 202-501-4444")).toHaveLength(1)
    })

    test.each([
        ["Sudan", /suspended operations/],
        ["Andorra", /outside Andorra/],
    ])("%s explains where its contact is", async (name, expectedText) => {
        await openDirectory()
        await openCountry(name)
        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    test.each([
        ["Denmark", "not listed"],
        ["Zimbabwe", "advised"],
    ])("the blank pages of %s are %s", async (name, expectedText) => {
        await openDirectory()
        await openCountry(name)
        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    test("shows the date of that country's data", async () => {
        await openDirectory()
        await openCountry("Albania")
        expect(screen.getByText(/as of Dec 24, 2025/)).toBeOnTheScreen()
    })
})
