import * as v from "valibot"
import {
    addCalendarMonths,
    countYearsBetween,
    isoDateSchema,
    toIsoDate,
    toLocalDate,
} from "../../src/domain/dates"
import { TIME_ZONES } from "../support/timeZones"

test("July 10 at 19:30 in Los Angeles is July 10", () => {
    setTimeZone("America/Los_Angeles")
    expect(toIsoDate(new Date("2027-07-11T02:30:00Z"))).toBe("2027-07-10")
})

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone))

    test.each(["1955-03-04", "2027-03-14", "2027-11-07", "2028-02-29"])(
        "%s survives a round trip",
        (date) => {
            expect(toIsoDate(toLocalDate(date))).toBe(date)
        },
    )

    test("adding months clamps to the end of the month", () => {
        expect(addCalendarMonths("2027-08-31", 6)).toBe("2028-02-29")
    })
})

test.each([
    ["2029-02-28", 24],
    ["2029-03-01", 25],
])("on %s, someone born on 2004-02-29 is %i", (date, expectedAge) => {
    expect(countYearsBetween("2004-02-29", date)).toBe(expectedAge)
})

test.each(["2027-02-30", "2027-13-01", "01/10/2027", ""])("the date schema rejects %j", (date) => {
    expect(v.is(isoDateSchema, date)).toBe(false)
})
