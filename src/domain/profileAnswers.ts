import { addCalendarDays, addCalendarMonths, countYearsBetween, type IsoDate } from "./dates"
import { MONTHS_PER_YEAR } from "./expiry"
import { ADULT_PASSPORT_AGE, wasIssuedUnder16, type Profile } from "./profile"
import { QUESTION_IDS, type AnswerValue, type QuizAnswers } from "./quizAnswers"

const LEGAL_ADULT_AGE = 18
const ONLINE_RENEWAL_AGE = 25
const ONLINE_EXPIRED_YEARS = 5
const RENEWABLE_YEARS = 15
const ADULT_VALIDITY_MONTHS = 10 * MONTHS_PER_YEAR

function getCurrentAge(dob: IsoDate, today: IsoDate): AnswerValue<"currentAge"> {
    const age = countYearsBetween(dob, today)
    if (age < ADULT_PASSPORT_AGE) return "under_16"
    if (age < LEGAL_ADULT_AGE) return "16_to_17"
    return age < ONLINE_RENEWAL_AGE ? "18_to_24" : "25_or_older"
}

function getExpiryPeriod(expiryDate: IsoDate, today: IsoDate): AnswerValue<"expiryPeriod"> {
    if (expiryDate > addCalendarMonths(today, MONTHS_PER_YEAR)) return "over_1_year_ahead"
    if (expiryDate >= today) return "within_1_year"
    return countYearsBetween(expiryDate, today) < ONLINE_EXPIRED_YEARS
        ? "expired_under_5_years"
        : "expired_5_years_or_more"
}

function getIssuePeriod(issueDate: IsoDate, today: IsoDate): AnswerValue<"issuePeriod"> {
    const yearsSinceIssue = countYearsBetween(issueDate, today)
    if (yearsSinceIssue < 1) return "under_1_year"
    return yearsSinceIssue < RENEWABLE_YEARS ? "1_to_15_years" : "15_years_or_more"
}

/**
 * Counts 10 years back from expiry. Returns null for a child's passport, where the date does not
 * affect the route, and with over a year left, since a corrected passport can keep an old expiry.
 */
function estimateIssueDate(profile: Profile, today: IsoDate): IsoDate | null {
    const hasOverOneYearLeft = getExpiryPeriod(profile.expiryDate, today) === "over_1_year_ahead"
    if (hasOverOneYearLeft || wasIssuedUnder16(profile)) return null
    return addCalendarMonths(addCalendarDays(profile.expiryDate, 1), -ADULT_VALIDITY_MONTHS)
}

/** Returns the answers that the dates of `profile` determine. */
export function deriveAnswers(profile: Profile, today: IsoDate): QuizAnswers {
    const issueDate = profile.issueDate ?? estimateIssueDate(profile, today)
    return {
        ageAtIssue: wasIssuedUnder16(profile) ? "under_16" : "16_or_older",
        ...(issueDate !== null && { issuePeriod: getIssuePeriod(issueDate, today) }),
        currentAge: getCurrentAge(profile.dob, today),
        expiryPeriod: getExpiryPeriod(profile.expiryDate, today),
    }
}

/** Completes `answers` from the dates of `profile`. Returns null when the two contradict. */
export function mergeProfileAnswers(
    answers: QuizAnswers,
    profile: Profile,
    today: IsoDate,
): QuizAnswers | null {
    const merged = { ...answers, ...deriveAnswers(profile, today) }
    const isContradicted = QUESTION_IDS.some(
        (id) => answers[id] !== undefined && answers[id] !== merged[id],
    )
    return isContradicted || answers.passportCondition === "none" ? null : merged
}
