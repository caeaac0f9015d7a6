import { getReminderContent, planReminders } from "../../src/domain/reminders"
import { buildProfile } from "../builders/buildProfile"
import { TIME_ZONES } from "../support/timeZones"

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone))

    test("expiry on 2028-03-31 gives five month-end reminders at 09:00 local time", () => {
        const reminders = planReminders(
            [buildProfile({ expiryDate: "2028-03-31" })],
            new Date("2027-01-10T08:00"),
        )
        const expectedDates = ["2027-03-31", "2027-06-30", "2027-09-30", "2027-12-31", "2028-02-29"]
        expect(reminders.map(({ fireAt }) => fireAt)).toEqual(
            expectedDates.map((date) => new Date(`${date}T09:00`)),
        )
    })

    test.each([
        ["08:59", "scheduled"],
        ["09:00", "skipped_past"],
    ])("at %s, a reminder due today is %s", (time, expectedState) => {
        const [reminder] = planReminders(
            [buildProfile({ expiryDate: "2028-01-10" })],
            new Date(`2027-01-10T${time}`),
        )
        expect(reminder?.state).toBe(expectedState)
    })

    test("the text names the expiry month and no person", () => {
        expect(getReminderContent("2027-08-01").body).toBe(
            "A passport in your family expires in August 2027.",
        )
    })
})

test("a profile with reminders off has none", () => {
    expect(
        planReminders([buildProfile({ remindersOn: false })], new Date("2027-01-10T08:00")),
    ).toEqual([])
})

test("past reminders do not count toward the limit of 64", () => {
    const profiles = Array.from({ length: 40 }, (_, index) =>
        buildProfile({ id: `p${index}`, expiryDate: "2027-05-10" }),
    )
    const reminders = planReminders(profiles, new Date("2027-01-10T08:00"))
    expect(reminders.filter(({ state }) => state === "scheduled")).toHaveLength(64)
})
