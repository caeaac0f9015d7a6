import { screen } from "@testing-library/react-native"
import { COLLECTION_NAMES } from "../../src/store/createStores"
import type { FakeServices } from "../fakes/createFakeServices"
import { createVersion1Services } from "../fixtures/createVersion1Services"
import { setAppState } from "../support/appState"
import { launchApp, press } from "../support/renderApp"

const PROFILES_KEY = "renewby.profiles"
const RECOVERY_TITLE = "Some saved data won’t open"

/** Launches once to schedule the reminders, applies `injectFault` and launches again. */
async function restartWithFault(injectFault: (services: FakeServices) => void) {
    const services = createVersion1Services()
    await launchApp(services)
    injectFault(services)
    const storedItems = new Map(services.storage.items)
    await launchApp(services)
    return { services, storedItems }
}

function replaceDocument(text: string, key = PROFILES_KEY) {
    return ({ storage }: FakeServices) => storage.items.set(key, text)
}

function failProfileReads({ storage }: FakeServices) {
    storage.shouldFail = (operation, key) => operation === "read" && key === PROFILES_KEY
}

describe.each([
    ["truncated JSON", replaceDocument('{"version":1,"data":[{"id"'), /damaged/],
    ["null", replaceDocument("null"), /damaged/],
    ["a wrong shape", replaceDocument('{"version":1,"data":[{"id":7}]}'), /damaged/],
    ["a newer version", replaceDocument('{"version":2,"data":[]}'), /Update the app/],
    ["a read error", failProfileReads, /couldn’t read it/],
])("with %s in the profiles", (_description, injectFault, expectedExplanation) => {
    test("the recovery screen names the cause", async () => {
        await restartWithFault(injectFault)
        expect(screen.getByText(expectedExplanation)).toBeOnTheScreen()
    })

    test("launch, foreground and Retry change no stored byte, photo or reminder", async () => {
        const { services, storedItems } = await restartWithFault(injectFault)
        await setAppState("active")
        await press("Retry")
        expect(services.storage.items).toEqual(storedItems)
        expect(services.files.listPhotos()).toHaveLength(2)
        expect(services.scheduler.entries).toHaveLength(5)
    })
})

test("Retry opens the app once the read succeeds", async () => {
    const { services } = await restartWithFault(failProfileReads)
    services.storage.shouldFail = () => false
    await press("Retry")
    expect(screen.getByRole("tab", { name: "Family" })).toBeSelected()
})

test("a Retry that fails says so", async () => {
    await restartWithFault(failProfileReads)
    await press("Retry")
    expect(screen.getByText("It still won’t open.")).toBeOnTheScreen()
})

test("the confirmation names what resetting the profiles also removes", async () => {
    await restartWithFault(replaceDocument("null"))
    await press("Reset family list")
    expect(screen.getByText(/their reminders, photos, quiz results/)).toBeOnTheScreen()
})

test("a cancelled reset keeps the stored bytes", async () => {
    const { services, storedItems } = await restartWithFault(replaceDocument("null"))
    await press("Reset family list")
    await press("Cancel")
    expect(services.storage.items).toEqual(storedItems)
})

test("resetting the profiles removes their records, photos and reminders", async () => {
    const { services } = await restartWithFault(replaceDocument("null"))
    await press("Reset family list")
    await press("Reset")
    expect(services.storage.readCollection("quizSessions")).toEqual([])
    expect(services.files.listPhotos()).toEqual([])
    expect(services.scheduler.entries).toEqual([])
})

test.each(COLLECTION_NAMES.filter((name) => name !== "profiles"))(
    "resetting %s leaves recovery and keeps the profiles and reminders",
    async (name) => {
        const { services, storedItems } = await restartWithFault(
            replaceDocument("null", `renewby.${name}`),
        )
        await press(/^Reset /)
        await press("Reset")
        expect(screen.queryByText(RECOVERY_TITLE)).toBeNull()
        expect(services.storage.items.get(PROFILES_KEY)).toBe(storedItems.get(PROFILES_KEY))
        expect(services.scheduler.entries).toHaveLength(5)
    },
)

test("resetting one of two unreadable collections leaves the other listed", async () => {
    await restartWithFault(({ storage }) =>
        storage.items.set(PROFILES_KEY, "null").set("renewby.checklistRuns", "null"),
    )
    await press("Reset checklists")
    await press("Reset")
    expect(screen.getAllByRole("button", { name: /^Reset / })).toEqual([
        screen.getByRole("button", { name: "Reset family list" }),
    ])
})

test("a failed reset is shown", async () => {
    const { services } = await restartWithFault(replaceDocument("null"))
    services.storage.shouldFail = (operation) => operation === "remove"
    await press("Reset family list")
    await press("Reset")
    expect(screen.getByText(/Couldn’t reset it/)).toBeOnTheScreen()
})
