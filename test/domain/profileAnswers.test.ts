import { deriveAnswers, mergeProfileAnswers } from "../../src/domain/profileAnswers"
import { buildProfile } from "../builders/buildProfile"
import { TIME_ZONES } from "../support/timeZones"

const TODAY = "2027-01-10"

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone))

    test.each([
        ["2011-01-11", TODAY, "under_16"],
        ["2011-01-10", TODAY, "16_to_17"],
        ["2009-01-11", TODAY, "16_to_17"],
        ["2009-01-10", TODAY, "18_to_24"],
        ["2004-02-29", "2029-02-28", "18_to_24"],
        ["2004-02-29", "2029-03-01", "25_or_older"],
    ])("born %s, the age on %s is %s", (dob, today, expected) => {
        expect(deriveAnswers(buildProfile({ dob }), today).currentAge).toBe(expected)
    })

    test.each([
        ["2020-05-04", "under_16"],
        ["2020-05-05", "16_or_older"],
    ])("born 2004-05-05, the age at issue on %s is %s", (issueDate, expected) => {
        expect(
            deriveAnswers(buildProfile({ dob: "2004-05-05", issueDate }), TODAY).ageAtIssue,
        ).toBe(expected)
    })

    test.each([
        ["2026-01-11", "under_1_year"],
        ["2026-01-10", "1_to_15_years"],
        ["2012-01-11", "1_to_15_years"],
        ["2012-01-10", "15_years_or_more"],
    ])("an issue date of %s is %s", (issueDate, expected) => {
        expect(deriveAnswers(buildProfile({ issueDate }), TODAY).issuePeriod).toBe(expected)
    })

    test.each([
        ["2028-01-11", "over_1_year_ahead"],
        ["2028-01-10", "within_1_year"],
        [TODAY, "within_1_year"],
        ["2027-01-09", "expired_under_5_years"],
        ["2022-01-11", "expired_under_5_years"],
        ["2022-01-10", "expired_5_years_or_more"],
    ])("an expiry date of %s is %s", (expiryDate, expected) => {
        expect(deriveAnswers(buildProfile({ expiryDate }), TODAY).expiryPeriod).toBe(expected)
    })

    test.each([
        ["2030-06-01", undefined],
        ["2027-06-01", "1_to_15_years"],
        ["2022-01-10", "1_to_15_years"],
        ["2022-01-09", "15_years_or_more"],
    ])("without an issue date, expiry on %s gives the issue period %s", (expiryDate, expected) => {
        expect(
            deriveAnswers(buildProfile({ issueDate: null, expiryDate }), TODAY).issuePeriod,
        ).toBe(expected)
    })
})

test("without an issue date, expiry before age 21 means issued under 16", () => {
    const profile = buildProfile({ dob: "2008-03-01", issueDate: null, expiryDate: "2027-06-01" })
    expect(deriveAnswers(profile, TODAY).ageAtIssue).toBe("under_16")
})

describe("mergeProfileAnswers", () => {
    test("adds what the dates determine", () => {
        expect(
            mergeProfileAnswers({ passportCondition: "damaged" }, buildProfile(), TODAY),
        ).toEqual({
            passportCondition: "damaged",
            ageAtIssue: "16_or_older",
            issuePeriod: "1_to_15_years",
            currentAge: "25_or_older",
            expiryPeriod: "over_1_year_ahead",
        })
    })

    test("refuses an age that contradicts the date of birth", () => {
        expect(mergeProfileAnswers({ currentAge: "under_16" }, buildProfile(), TODAY)).toBeNull()
    })

    test("refuses a first passport, since a profile has one", () => {
        expect(mergeProfileAnswers({ passportCondition: "none" }, buildProfile(), TODAY)).toBeNull()
    })
})
