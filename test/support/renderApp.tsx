import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { App } from "../../src/App"
import { DEFAULT_SETTINGS, type Settings } from "../../src/domain/settings"
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices"

const SETTLE_DURATION_MS = 300

/** Runs pending promises and short animations. */
export async function settle(durationMs = SETTLE_DURATION_MS) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Mounts the app on `services` as they are. A second call is a restart. */
export async function launchApp(services: FakeServices) {
    if (!screen.isDetached) screen.unmount()
    render(<App services={services} />)
    await settle()
    await settle()
}

interface AppOptions {
    services?: FakeServices
    settings?: Partial<Settings>
    profiles?: unknown[]
    quizSessions?: unknown[]
    feeCalculations?: unknown[]
    checklistRuns?: unknown[]
    photoDrafts?: unknown[]
}

/** Seeds the given collections, completes onboarding and launches the app on the Family tab. */
export async function renderApp({
    services = createFakeServices(),
    settings,
    ...collections
}: AppOptions = {}) {
    services.storage.seedCollection("settings", {
        ...DEFAULT_SETTINGS,
        onboardingDone: true,
        ...settings,
    })
    for (const [name, data] of Object.entries(collections))
        services.storage.seedCollection(name, data)
    await launchApp(services)
    return services
}

export async function press(name: string | RegExp, role = "button") {
    fireEvent.press(screen.getByRole(role, { name }))
    await settle()
}

export async function openTab(name: string) {
    await press(name, "tab")
}

export async function enterText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await settle()
}

/** Opens the date field whose label starts with `label` and selects `date`. */
export async function pickDate(services: FakeServices, label: string, date: string) {
    services.datePicker.nextDate = date
    await press(new RegExp(`^${label}`))
}
