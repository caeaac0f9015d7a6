import { act, fireEvent, screen } from "@testing-library/react-native"
import { ScrollView, TextInput } from "react-native"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { withQuizResult } from "../support/prepare"
import { enterText, pickDate, press, renderApp, settle } from "../support/renderApp"

async function fillNewProfile(services, expiryDate = "2028-03-31") {
    await press("Add your first traveller")
    await enterText("Full name", "Ana Lopez")
    await pickDate(services, "Date of birth", "1955-03-04")
    await pickDate(services, "Expiry date", expiryDate)
}

async function openExistingProfile(appOptions = { profiles: [buildProfile()] }) {
    const services = await renderApp(appOptions)
    await press(/^Ana Lopez/)
    await press("Edit")
    return services
}

function listPendingTimes({ scheduler }) {
    return scheduler.entries.map(({ fireAt }) => new Date(fireAt))
}

function toReminderTimes(dates) {
    return dates.map((date) => new Date(`${date}T09:00`))
}

test("Acceptance check 2: a profile expiring 2026-03-01 gets five reminders on 2025-01-10", async () => {
    const services = await renderApp({ services: createFakeServices("2025-01-10T12:00") })
    await fillNewProfile(services, "2026-03-01")
    await press("Save")
    expect(listPendingTimes(services)).toEqual(
        toReminderTimes(["2025-03-01", "2025-06-01", "2025-09-01", "2025-12-01", "2026-02-01"]),
    )
})

test("Acceptance check 3: expiry four months away skips three reminders and shows Renew now", async () => {
    const services = await openExistingProfile()
    await pickDate(services, "Expiry date", "2027-05-10")
    await press("Save")
    expect(services.storage.readCollection("reminders")).toMatchObject([
        { offsetMonths: 12, state: "skipped_past" },
        { offsetMonths: 9, state: "skipped_past" },
        { offsetMonths: 6, state: "skipped_past" },
        { offsetMonths: 3, state: "scheduled" },
        { offsetMonths: 1, state: "scheduled" },
    ])
    expect(screen.getByText("Renew now")).toBeOnTheScreen()
})

test("Acceptance check 4: a new expiry date replaces the old reminders", async () => {
    const services = await openExistingProfile()
    await pickDate(services, "Expiry date", "2029-01-15")
    await press("Save")
    expect(listPendingTimes(services)).toEqual(
        toReminderTimes(["2028-01-15", "2028-04-15", "2028-07-15", "2028-10-15", "2028-12-15"]),
    )
})

test("an issue date fills in the expiry date", async () => {
    const services = await renderApp()
    await press("Add your first traveller")
    await pickDate(services, "Issue date", "2024-07-11")
    await pickDate(services, "Date of birth", "2020-01-01")
    expect(screen.getByRole("button", { name: "Expiry date, Jul 10, 2029" })).toBeOnTheScreen()
})

test("an issue date does not replace an expiry date that the user chose", async () => {
    const services = await renderApp()
    await fillNewProfile(services, "2028-03-31")
    await pickDate(services, "Issue date", "2024-07-11")
    expect(screen.getByRole("button", { name: "Expiry date, Mar 31, 2028" })).toBeOnTheScreen()
})

test("a future issue date shows its error at once", async () => {
    const services = await openExistingProfile()
    await pickDate(services, "Issue date", "2027-01-11")
    expect(screen.getByText("The issue date can’t be in the future.")).toBeOnTheScreen()
})

test("a blank name is refused beside the field", async () => {
    await openExistingProfile()
    await enterText("Full name", "   ")
    await press("Save")
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen()
})

test("tapping Save twice creates one profile", async () => {
    const services = await renderApp()
    await fillNewProfile(services)
    const saveButton = screen.getByRole("button", { name: "Save" })
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await settle()
    expect(services.storage.readCollection("profiles")).toHaveLength(1)
})

test("a failed write shows an error and keeps the input", async () => {
    const services = await renderApp()
    await fillNewProfile(services)
    services.storage.shouldFail = (operation) => operation === "write"
    await press("Save")
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Ana Lopez")
})

test("a profile is saved while notification permission is denied", async () => {
    const services = await renderApp()
    services.notifications.permission = "denied"
    await fillNewProfile(services)
    await press("Save")
    expect(screen.getByRole("button", { name: /^Ana Lopez/ })).toBeOnTheScreen()
})

test("the list shows a saved profile while the scheduler is still working", async () => {
    const services = await renderApp()
    services.scheduler.suspendScheduling()
    await fillNewProfile(services)
    await press("Save")
    expect(screen.getByRole("button", { name: /^Ana Lopez/ })).toBeOnTheScreen()
})

test("closing with edits asks first and can keep them", async () => {
    await openExistingProfile()
    await enterText("Notes (optional)", "In the safe")
    await press("Close")
    await press("Keep editing")
    expect(screen.getByLabelText("Notes (optional)")).toHaveDisplayValue("In the safe")
})

test("discarding edits returns to the profile", async () => {
    await openExistingProfile()
    await enterText("Notes (optional)", "In the safe")
    await press("Close")
    await press("Discard")
    expect(screen.getByRole("button", { name: "Edit" })).toBeOnTheScreen()
})

test("a confirmed deletion empties the list and cancels the reminders", async () => {
    const { scheduler } = await openExistingProfile()
    await press("Delete traveller")
    await press("Delete")
    expect(screen.getByRole("button", { name: "Add your first traveller" })).toBeOnTheScreen()
    expect(scheduler.entries).toEqual([])
})

test("a 201st profile is refused before any input", async () => {
    await renderApp({
        profiles: Array.from({ length: 200 }, (_, index) => buildProfile({ id: `p${index}` })),
    })
    await press("Add a traveller")
    expect(screen.getByText("Your list is full")).toBeOnTheScreen()
})

test("a refused save reveals a missing date, and focuses no invalid field below it", async () => {
    await renderApp()
    await press("Add your first traveller")
    await enterText("Full name", "Ana Lopez")
    await enterText("Last 4 digits of the number (optional)", "12")
    jest.clearAllMocks()
    await press("Save")
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 })
    expect(TextInput.prototype.focus).not.toHaveBeenCalled()
})

test("a refused save focuses the first invalid field when the dates are valid", async () => {
    await openExistingProfile()
    await enterText("Last 4 digits of the number (optional)", "12")
    jest.clearAllMocks()
    await press("Save")
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1)
})

test("a form keeps its input while a tapped reminder's profile is edited above it", async () => {
    const { notifications } = await renderApp({ profiles: [buildProfile()] })
    await press("Add a traveller")
    await enterText("Full name", "Ben Lopez")
    act(() => notifications.tapReminder("ana"))
    await settle()
    await press("Edit")
    await press("Save")
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Ben Lopez")
})

describe("the warning that new dates clear a person's progress", () => {
    const WARNING = /^Saving new dates clears/

    test("appears when a date changes", async () => {
        await pickDate(
            await openExistingProfile(withQuizResult("ds82")),
            "Expiry date",
            "2029-01-15",
        )
        expect(screen.getByText(WARNING)).toBeOnTheScreen()
    })

    test("is absent when another field changes", async () => {
        await openExistingProfile(withQuizResult("ds82"))
        await enterText("Notes (optional)", "In the safe")
        expect(screen.queryByText(WARNING)).toBeNull()
    })

    test("is absent when there is no progress", async () => {
        await pickDate(await openExistingProfile(), "Expiry date", "2029-01-15")
        expect(screen.queryByText(WARNING)).toBeNull()
    })
})
