import { planCalendarEvents } from "../../src/domain/calendar"
import { installRandomUuid } from "../../src/services/calendar/installRandomUuid"
import { shareCalendar } from "../../src/services/calendar/shareCalendar"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices"

function shareOneProfile(services: FakeServices) {
    return shareCalendar(services, planCalendarEvents([buildProfile()], services.getNow()))
}

beforeEach(() => {
    // Hermes has no global crypto.
    Object.defineProperty(globalThis, "crypto", { value: undefined, configurable: true })
})

test("the calendar writer fails without a global crypto", async () => {
    await expect(shareOneProfile(createFakeServices())).rejects.toThrow("randomUUID")
})

test("installRandomUuid provides everything that the calendar writer needs", async () => {
    const services = createFakeServices()
    installRandomUuid()
    await shareOneProfile(services)
    expect(services.sharing.sharedFiles).toMatchObject([{ fileType: "calendar" }])
})

test("the file stays readable after the share call resolves", async () => {
    const services = createFakeServices()
    installRandomUuid()
    await shareOneProfile(services)
    expect(services.files.listTemporaryUris()).toEqual([expect.stringMatching(/\.ics$/)])
})
