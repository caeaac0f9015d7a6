import fc from "fast-check"
import { COUNTRIES, getCountry } from "../../src/domain/countries"
import { addCalendarDays } from "../../src/domain/dates"
import { checkTrip, isCardDestination, validateTripDates } from "../../src/domain/trip"
import { getTravelWindow, selectTripService } from "../../src/domain/tripService"

const TODAY = "2027-01-10"

function checkTripTo(iso2: string, overrides: Partial<Parameters<typeof checkTrip>[0]> = {}) {
    return checkTrip({
        country: getCountry(iso2),
        passportType: "book",
        expiryDate: "2030-01-01",
        arrivalDate: "2027-03-10",
        departureDate: "2027-03-20",
        ...overrides,
    })
}

describe("the required expiry date", () => {
    test.each([
        ["six months from arrival", "TH", "2027-09-10"],
        ["three months from departure", "FR", "2027-06-20"],
        ["six months from departure when the reference is unspecified", "CN", "2027-09-20"],
        ["one month from arrival", "BR", "2027-04-10"],
        ["the departure under a duration-of-stay rule", "JP", "2027-03-20"],
        ["the departure under a valid-at-entry rule", "MX", "2027-03-20"],
        ["the departure under a rule without a number", "SA", "2027-03-20"],
    ])("is %s", (_, iso2, expectedDate) => {
        expect(checkTripTo(iso2).requiredExpiryDate).toBe(expectedDate)
    })

    test("is the departure when the stay outlasts the rule", () => {
        expect(checkTripTo("BR", { departureDate: "2027-05-30" }).requiredExpiryDate).toBe(
            "2027-05-30",
        )
    })

    test.each([
        ["2027-08-31", "2028-02-29"],
        ["2028-08-31", "2029-02-28"],
    ])("is clamped to the month's end from %s", (date, expectedDate) => {
        const dates = { arrivalDate: date, departureDate: date }
        expect(checkTripTo("TH", dates).requiredExpiryDate).toBe(expectedDate)
    })

    test.each(["Pacific/Pago_Pago", "America/New_York", "Pacific/Guam"])(
        "is the same in %s",
        (timeZone) => {
            setTimeZone(timeZone)
            expect(checkTripTo("TH").requiredExpiryDate).toBe("2027-09-10")
        },
    )

    test("is never before the departure", () => {
        fc.assert(
            fc.property(
                fc.constantFrom(...COUNTRIES),
                fc.nat(800),
                fc.nat(400),
                ({ iso2 }, leadDays, stayDays) => {
                    const arrivalDate = addCalendarDays(TODAY, leadDays)
                    const departureDate = addCalendarDays(arrivalDate, stayDays)
                    const { requiredExpiryDate } = checkTripTo(iso2, { arrivalDate, departureDate })
                    expect(requiredExpiryDate >= departureDate).toBe(true)
                },
            ),
            { seed: 1 },
        )
    })
})

describe("the trip status", () => {
    test("a passport that expires on the required date meets the rule", () => {
        expect(checkTripTo("TH", { expiryDate: "2027-09-10" }).status).toBe("meets_rule")
    })

    test("a passport that expires one day earlier must be renewed", () => {
        expect(checkTripTo("TH", { expiryDate: "2027-09-09" }).status).toBe("renew_first")
    })

    test.each(["FR", "MX", "SA"])("a card alone requires a book for %s", (iso2) => {
        expect(checkTripTo(iso2, { passportType: "card" }).status).toBe("book_required")
    })

    test("a book and card count as a book", () => {
        expect(checkTripTo("FR", { passportType: "both" }).status).toBe("meets_rule")
    })

    test("a rule without a number is unknown", () => {
        expect(checkTripTo("SA", { expiryDate: "2027-03-20" }).status).toBe("unknown_rule")
    })

    test("expiry before departure requires renewal under a rule without a number", () => {
        expect(checkTripTo("SA", { expiryDate: "2027-03-19" }).status).toBe("renew_first")
    })
})

test.each([
    ["CA", true],
    ["MX", true],
    ["BM", true],
    ["BS", true],
    ["CU", false],
    ["FR", false],
])("isCardDestination for %s is %s", (iso2, expected) => {
    expect(isCardDestination(getCountry(iso2))).toBe(expected)
})

describe("validateTripDates", () => {
    test("accepts a day trip today", () => {
        expect(validateTripDates({ arrivalDate: TODAY, departureDate: TODAY }, TODAY)).toEqual({})
    })

    test("rejects a departure before the arrival", () => {
        const dates = { arrivalDate: "2027-03-10", departureDate: "2027-03-09" }
        expect(validateTripDates(dates, TODAY)).toHaveProperty("departureDate")
    })

    test("rejects a past arrival", () => {
        const dates = { arrivalDate: "2027-01-09", departureDate: null }
        expect(validateTripDates(dates, TODAY)).toHaveProperty("arrivalDate")
    })
})

describe("selectTripService", () => {
    test.each([
        [71, "routine"],
        [70, "expedited"],
        [50, "expedited"],
        [49, "expedited_fast_return"],
        [39, "expedited_fast_return"],
        [38, "agency"],
        [0, "agency"],
    ])("%i days before arrival selects %s", (dayCount, expectedName) => {
        expect(selectTripService(addCalendarDays(TODAY, dayCount), TODAY).name).toBe(expectedName)
    })

    test("the application date leaves the worst case and one day", () => {
        expect(selectTripService("2027-06-01", TODAY)).toEqual({
            name: "routine",
            applyByDate: "2027-03-22",
        })
    })
})

test.each([
    [0, "under_3_weeks"],
    [20, "under_3_weeks"],
    [21, "3_to_6_weeks"],
    [41, "3_to_6_weeks"],
    [42, "6_to_10_weeks"],
    [70, "6_to_10_weeks"],
    [71, "none"],
])("the travel window %i days before arrival is %s", (dayCount, expectedWindow) => {
    expect(getTravelWindow(addCalendarDays(TODAY, dayCount), TODAY)).toBe(expectedWindow)
})
