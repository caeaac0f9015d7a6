import fc from "fast-check"
import { addCalendarDays, addCalendarMonths } from "../../src/domain/dates"
import {
    formatCountdown,
    getCountdown,
    getPassportStatus,
    getRenewByDate,
    suggestExpiryDate,
} from "../../src/domain/expiry"
import { TIME_ZONES } from "../support/timeZones"

const CASES = [
    {
        today: "2027-01-10",
        expiryDate: "2027-01-09",
        text: "Not valid for travel",
        status: "expired",
    },
    { today: "2027-01-10", expiryDate: "2027-01-10", text: "Expires today", status: "renew_now" },
    {
        today: "2027-01-10",
        expiryDate: "2027-07-09",
        text: "5 months 29 days",
        status: "renew_now",
    },
    { today: "2027-01-10", expiryDate: "2027-07-10", text: "6 months", status: "plan_soon" },
    { today: "2027-01-10", expiryDate: "2028-01-10", text: "12 months", status: "plan_soon" },
    { today: "2027-01-10", expiryDate: "2028-01-11", text: "12 months 1 day", status: "valid" },
    {
        today: "2027-08-31",
        expiryDate: "2028-02-28",
        text: "5 months 28 days",
        status: "renew_now",
    },
    { today: "2027-01-31", expiryDate: "2027-03-01", text: "1 month 1 day", status: "renew_now" },
    { today: "2027-01-10", expiryDate: "2029-01-09", text: "23 months 30 days", status: "valid" },
    { today: "2027-01-10", expiryDate: "2029-01-10", text: "2 years", status: "valid" },
    {
        today: "2027-01-10",
        expiryDate: "2031-03-04",
        text: "4 years 1 month 22 days",
        status: "valid",
    },
]

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone))

    test.each(CASES)(
        "the countdown from $today to $expiryDate is $text",
        ({ today, expiryDate, text }) => {
            expect(formatCountdown(getCountdown(expiryDate, today))).toBe(text)
        },
    )

    test.each(CASES)(
        "on $today, expiry on $expiryDate is $status",
        ({ today, expiryDate, status }) => {
            expect(getPassportStatus(expiryDate, today)).toBe(status)
        },
    )
})

test("the countdown is the largest month count that does not pass the expiry date", () => {
    const dayOffset = fc.integer({ min: 0, max: 3700 })
    fc.assert(
        fc.property(dayOffset, dayOffset, (todayOffset, expiryOffset) => {
            const today = addCalendarDays("2027-01-01", todayOffset)
            const expiryDate = addCalendarDays(today, expiryOffset)
            const { months, days } = getCountdown(expiryDate, today) ?? { months: NaN, days: NaN }
            expect(days).toBeGreaterThanOrEqual(0)
            expect(addCalendarDays(addCalendarMonths(today, months), days)).toBe(expiryDate)
            expect(addCalendarMonths(today, months + 1) > expiryDate).toBe(true)
        }),
        { seed: 1, numRuns: 500 },
    )
})

test("the renew-by date is six months before expiry", () => {
    expect(getRenewByDate("2027-09-22")).toBe("2027-03-22")
})

test.each([
    ["the day before the 16th birthday", "2026-05-31", "2031-05-30"],
    ["the 16th birthday", "2026-06-01", "2036-05-31"],
])(
    "a passport issued on %s (%s) is suggested to expire on %s",
    (_description, issueDate, expected) => {
        expect(suggestExpiryDate("2010-06-01", issueDate)).toBe(expected)
    },
)
