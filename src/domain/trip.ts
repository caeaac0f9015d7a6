import cardDestinations from "../data/passportCardDestinations.json"
import { isCountedFromArrival, type Country } from "./country"
import { addCalendarMonths, type IsoDate } from "./dates"
import type { PassportType } from "./profile"

export interface TripDates {
    arrivalDate: IsoDate | null
    departureDate: IsoDate | null
}

export interface PlannedTrip extends TripDates {
    /** Empty until a date is chosen. */
    countryName: string
}

export interface Trip {
    country: Country
    arrivalDate: IsoDate
    departureDate: IsoDate
}

interface TripWithPassport extends Trip {
    passportType: PassportType
    expiryDate: IsoDate
}

export type TripStatus = "meets_rule" | "renew_first" | "book_required" | "unknown_rule"

export interface TripCheck {
    status: TripStatus
    requiredExpiryDate: IsoDate
}

/** Returns the earliest acceptable expiry date, which is never before `departureDate`. */
export function getRequiredExpiryDate({ country, arrivalDate, departureDate }: Trip): IsoDate {
    const referenceDate = isCountedFromArrival(country) ? arrivalDate : departureDate
    const ruleDate = addCalendarMonths(referenceDate, country.validityMonths ?? 0)
    return ruleDate > departureDate ? ruleDate : departureDate
}

function getTripStatus(trip: TripWithPassport, requiredExpiryDate: IsoDate): TripStatus {
    if (trip.passportType === "card") return "book_required"
    if (trip.expiryDate < requiredExpiryDate) return "renew_first"
    return trip.country.validityMonths === null ? "unknown_rule" : "meets_rule"
}

export function isNewPassportRequired({ status }: TripCheck): boolean {
    return status === "renew_first" || status === "book_required"
}

/** Checks passport validity only. `departureDate` must not precede `arrivalDate`. */
export function checkTrip(trip: TripWithPassport): TripCheck {
    const requiredExpiryDate = getRequiredExpiryDate(trip)
    return { status: getTripStatus(trip, requiredExpiryDate), requiredExpiryDate }
}

/** Whether a passport card is valid for land and sea entry to the U.S. from `country`. */
export function isCardDestination(country: Country): boolean {
    return cardDestinations.iso2Codes.includes(country.iso2)
}

/** Returns the message for each invalid date. A date that is not chosen yet has none. */
export function validateTripDates(
    { arrivalDate, departureDate }: TripDates,
    today: IsoDate,
): Partial<Record<keyof TripDates, string>> {
    if (arrivalDate !== null && arrivalDate < today) {
        return { arrivalDate: "That day has passed. Choose a new date." }
    }
    if (arrivalDate !== null && departureDate !== null && departureDate < arrivalDate) {
        return { departureDate: "That’s before you arrive. Choose a later date." }
    }
    return {}
}
