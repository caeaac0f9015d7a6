import { screen } from "@testing-library/react-native"
import { readdirSync, readFileSync } from "node:fs"
import packageJson from "../../package.json"
import { buildProfile } from "../builders/buildProfile"
import { enterText, launchApp, openTab, press, renderApp } from "../support/renderApp"

const PROFILES = [buildProfile(), buildProfile({ id: "ben", name: "Ben Lopez" })]

async function openMore() {
    const services = await renderApp({ profiles: PROFILES })
    await openTab("More")
    return services
}

test("a territory found by search becomes the state of residence", async () => {
    await openMore()
    await press("State of residence, Not set")
    await enterText("Search states", "guam")
    await press("Guam", "radio")
    expect(screen.getByRole("button", { name: "State of residence, Guam" })).toBeOnTheScreen()
})

test("the appearance survives a restart", async () => {
    const services = await openMore()
    await press("Dark", "radio")
    services.system.appearance = "system"
    await launchApp(services)
    expect(services.system.appearance).toBe("dark")
})

test("a failed appearance change is shown and not applied", async () => {
    const services = await openMore()
    services.storage.shouldFail = () => true
    await press("Dark", "radio")
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByRole("radio", { name: "System" })).toBeChecked()
})

test.each([
    ["Passports", "1-877-487-2778", "+18774872778"],
    ["Emergencies", "+1 202-501-4444", "+12025014444"],
])("the %s contacts dial %s", async (topic, displayNumber, expectedNumber) => {
    const services = await openMore()
    await press(/^State Department contacts/)
    await press(topic, "radio")
    await press(`Call ${displayNumber}`)
    expect(services.system.dialedNumbers).toEqual([expectedNumber])
})

test("Privacy says that nothing is backed up", async () => {
    await openMore()
    await press(/^Privacy/)
    expect(screen.getByText("Nothing is backed up")).toBeOnTheScreen()
})

describe("About", () => {
    beforeEach(async () => {
        await openMore()
        await press(/^About RenewBy/)
    })

    test("shows the app's version", () => {
        expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen()
    })

    test("shows the disclaimer", () => {
        expect(screen.getByText(/isn’t affiliated with any government/)).toBeOnTheScreen()
    })

    test("shows the version and date of every versioned file in src/data", () => {
        const dateFormat = new Intl.DateTimeFormat("en-US", {
            dateStyle: "medium",
            timeZone: "UTC",
        })
        const expectedTexts = readdirSync("src/data")
            .map((fileName) => JSON.parse(readFileSync(`src/data/${fileName}`, "utf8")))
            .filter(({ version }) => version)
            .map(
                ({ version, effectiveDate }) =>
                    `Version ${version} · ${dateFormat.format(new Date(effectiveDate))}`,
            )
        const texts = screen.getAllByText(/^Version .* · /).map(({ props }) => props.children)
        expect(texts.sort()).toEqual(expectedTexts.sort())
    })
})

describe("Delete all data", () => {
    test("Acceptance check 12: after confirming, the list is empty and no reminder is pending", async () => {
        const services = await openMore()
        expect(services.scheduler.entries).toHaveLength(10)
        await press("Delete all data")
        await press("Delete everything")
        expect(screen.getByRole("button", { name: "Add your first traveller" })).toBeOnTheScreen()
        expect(services.scheduler.entries).toEqual([])
    })

    test("the confirmation says that copies in Photos or a calendar remain", async () => {
        await openMore()
        await press("Delete all data")
        expect(screen.getByText(/saved to Photos or added to a calendar stays/)).toBeOnTheScreen()
    })

    test("Cancel deletes nothing", async () => {
        const services = await openMore()
        await press("Delete all data")
        await press("Cancel")
        expect(services.storage.readCollection("profiles")).toEqual(PROFILES)
    })

    test("a failed deletion is shown, and Retry completes it", async () => {
        const services = await openMore()
        services.storage.shouldFail = (_operation, key) => key === "renewby.profiles"
        await press("Delete all data")
        await press("Delete everything")
        expect(screen.getByText("Some data is still on this phone")).toBeOnTheScreen()
        services.storage.shouldFail = () => false
        await press("Retry")
        expect(screen.getByText("All data deleted")).toBeOnTheScreen()
    })
})
