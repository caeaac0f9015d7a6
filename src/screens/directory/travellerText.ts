import processingTimes from "../../data/processingTimes.json"
import { countDaysBetween, type IsoDate } from "../../domain/dates"
import { wasIssuedUnder16, type Profile } from "../../domain/profile"
import { formatCount } from "../../domain/text"
import {
    checkTrip,
    isCardDestination,
    isNewPassportRequired,
    type Trip,
    type TripCheck,
} from "../../domain/trip"
import type { TripService } from "../../domain/tripService"

type FormatDate = (date: IsoDate) => string

/** Below this margin, the text counts the days instead of naming the expiry date. */
const SHORT_MARGIN_DAYS = 60
/** A rule of 30 or 90 days is stored in months, which can be this many days shorter. */
const MONTH_ROUNDING_DAYS = 2

const SERVICE_LABELS = {
    routine: "Routine service",
    expedited: "Expedited service",
    expedited_fast_return: "Expedited with 1-3 day delivery",
}

function describeMargin(
    profile: Profile,
    trip: Trip,
    check: TripCheck,
    formatDate: FormatDate,
): string {
    const marginDays = countDaysBetween(check.requiredExpiryDate, profile.expiryDate)
    if (marginDays >= SHORT_MARGIN_DAYS) return `Valid to ${formatDate(profile.expiryDate)}.`
    const marginText = `${marginDays === 0 ? "No days" : formatCount(marginDays, "day")} to spare.`
    const isWithinRounding = trip.country.validityMonths !== 0 && marginDays < MONTH_ROUNDING_DAYS
    return isWithinRounding
        ? `${marginText} A country that counts in days could refuse it, so renewing is safer.`
        : marginText
}

/** Explains why `check` has its status. */
export function describeCheck(
    profile: Profile,
    trip: Trip,
    check: TripCheck,
    today: IsoDate,
    formatDate: FormatDate,
): string {
    const expiryText = formatDate(profile.expiryDate)
    const expirySentence = `${profile.expiryDate < today ? "Expired" : "Expires"} ${expiryText}.`
    switch (check.status) {
        case "meets_rule":
            return describeMargin(profile, trip, check, formatDate)
        case "unknown_rule":
            return `Valid to ${expiryText}.`
        case "renew_first":
            return expirySentence
        case "book_required":
            if (!isCardDestination(trip.country))
                return "A passport card isn’t valid for this trip."
            return profile.expiryDate < check.requiredExpiryDate
                ? "The card covers land and sea entry only, and won’t be valid long enough."
                : "The card covers land and sea entry to the U.S. from here, but not flights."
    }
}

/** Answers "Can we go?" for all of `profiles`, which must not be empty. */
export function describeOutcome(profiles: Profile[], trip: Trip): string {
    const applicantCount = profiles.filter(({ passportType, expiryDate }) =>
        isNewPassportRequired(checkTrip({ ...trip, passportType, expiryDate })),
    ).length
    if (applicantCount > 0) return `${formatCount(applicantCount, "new passport")} needed`
    return trip.country.validityMonths === null ? "Read the rule first" : "Everyone meets the rule"
}

/** Names the service that still fits, and what to do by when. */
export function describeService(
    profile: Profile,
    service: TripService,
    today: IsoDate,
    formatDate: FormatDate,
): { title: string; detail: string } {
    const product = profile.passportType === "card" ? " for a book" : ""
    if (service.name === "agency") {
        return {
            title: "Ask for an agency appointment",
            detail: `Mail could be too slow. Apply${product} at a passport agency, within ${processingTimes.agencyAppointmentDays} days of travel.`,
        }
    }
    const action = `Apply${product}${wasIssuedUnder16(profile) ? " in person" : ""}`
    const deadline =
        service.applyByDate === today ? "today" : `by ${formatDate(service.applyByDate)}`
    return { title: `${SERVICE_LABELS[service.name]} still fits`, detail: `${action} ${deadline}` }
}
