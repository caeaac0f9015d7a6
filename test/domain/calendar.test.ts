import ICAL from "ical.js"
import { planCalendarEvents } from "../../src/domain/calendar"
import { formatCalendarFile } from "../../src/domain/calendarFile"
import type { Profile } from "../../src/domain/profile"
import { buildProfile } from "../builders/buildProfile"

function exportCalendar(profiles: Profile[], localTime = "2027-01-10T08:00") {
    const now = new Date(localTime)
    return formatCalendarFile(planCalendarEvents(profiles, now), now)
}

function parseEvents(text: string) {
    return new ICAL.Component(ICAL.parse(text))
        .getAllSubcomponents("vevent")
        .map((component) => new ICAL.Event(component))
}

function getStarts(text: string) {
    return parseEvents(text).map(({ startDate }) => startDate.toString())
}

test.each(["Pacific/Pago_Pago", "America/New_York", "Pacific/Guam"])(
    "in %s, the file has five reminders at a floating 09:00 and an all-day expiry",
    (timeZone) => {
        setTimeZone(timeZone)
        expect(getStarts(exportCalendar([buildProfile({ expiryDate: "2028-03-31" })]))).toEqual([
            "2027-03-31T09:00:00",
            "2027-06-30T09:00:00",
            "2027-09-30T09:00:00",
            "2027-12-31T09:00:00",
            "2028-02-29T09:00:00",
            "2028-03-31",
        ])
    },
)

test("past reminders are omitted", () => {
    expect(getStarts(exportCalendar([buildProfile()], "2027-12-31T09:00"))).toEqual([
        "2028-02-29T09:00:00",
        "2028-03-31",
    ])
})

test("a passport that expires today keeps its expiry event", () => {
    expect(getStarts(exportCalendar([buildProfile()], "2028-03-31T23:59"))).toEqual(["2028-03-31"])
})

test("an expired passport has no events", () => {
    expect(planCalendarEvents([buildProfile()], new Date("2028-04-01T00:00"))).toEqual([])
})

test("a profile whose reminders are off is exported too", () => {
    expect(parseEvents(exportCalendar([buildProfile({ remindersOn: false })]))).toHaveLength(6)
})

test("the limit of 64 pending notifications does not apply", () => {
    const profiles = Array.from({ length: 20 }, (_, index) => buildProfile({ id: `p${index}` }))
    const uids = parseEvents(exportCalendar(profiles)).map(({ uid }) => uid)
    expect(new Set(uids).size).toBe(120)
})

test("every event has an alarm at 09:00 on its day", () => {
    const triggers = parseEvents(exportCalendar([buildProfile()])).map(({ component }) =>
        component.getFirstSubcomponent("valarm")?.getFirstProperty("trigger")?.toICALString(),
    )
    expect(triggers).toEqual([
        ...Array(5).fill("TRIGGER;RELATED=START:PT0S"),
        "TRIGGER;RELATED=START:PT9H",
    ])
})

test("a renewed passport keeps its UIDs and raises their sequence", () => {
    const previousEvents = parseEvents(exportCalendar([buildProfile()]))
    const renewedProfile = buildProfile({ expiryDate: "2037-05-01", passportRevision: 1 })
    expect(
        parseEvents(exportCalendar([renewedProfile])).map(({ uid, sequence }) => [uid, sequence]),
    ).toEqual(previousEvents.map(({ uid, sequence }) => [uid, sequence + 1]))
})

test("the birth date, passport digits and notes do not affect the file", () => {
    const profile = buildProfile({ dob: "1955-03-04", numberLast4: "0042", notes: "In the safe" })
    expect(exportCalendar([profile])).toBe(exportCalendar([buildProfile()]))
})

test.each([
    "$&",
    "{{child}}",
    "<b>",
    "A; B, C",
    "back\\name",
    "A\nEND:VEVENT",
    "王小明😀".repeat(12),
])("the name %j appears literally", (name) => {
    const events = parseEvents(exportCalendar([buildProfile({ name })]))
    expect(events.at(-1)?.summary).toBe(`${name}’s passport expires`)
})

test("no line exceeds 75 bytes", () => {
    const lines = exportCalendar([buildProfile({ name: "王".repeat(60) })]).split("\r\n")
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75)
})
