import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths"
import {
    addCalendarDays,
    addCalendarMonths,
    countDaysBetween,
    toLocalDate,
    type IsoDate,
} from "./dates"
import { isUnder16 } from "./profile"
import { formatCount } from "./text"

export const MONTHS_PER_YEAR = 12
const TRAVEL_VALIDITY_MONTHS = 6
const PLAN_SOON_MONTHS = 12
/** From this many months on, the countdown also names years. */
const LONG_COUNTDOWN_MONTHS = 24
const VALIDITY_YEARS = { adult: 10, child: 5 }

export interface Countdown {
    months: number
    days: number
}

export type PassportStatus = "expired" | "renew_now" | "plan_soon" | "valid"

/** Returns the whole months and remaining days until `expiryDate`, or null once it has passed. */
export function getCountdown(expiryDate: IsoDate, today: IsoDate): Countdown | null {
    if (expiryDate < today) return null
    const calendarMonths = differenceInCalendarMonths(toLocalDate(expiryDate), toLocalDate(today))
    const isOvershoot = addCalendarMonths(today, calendarMonths) > expiryDate
    const months = isOvershoot ? calendarMonths - 1 : calendarMonths
    return { months, days: countDaysBetween(addCalendarMonths(today, months), expiryDate) }
}

export function getPassportStatus(expiryDate: IsoDate, today: IsoDate): PassportStatus {
    if (expiryDate < today) return "expired"
    if (expiryDate < addCalendarMonths(today, TRAVEL_VALIDITY_MONTHS)) return "renew_now"
    return expiryDate <= addCalendarMonths(today, PLAN_SOON_MONTHS) ? "plan_soon" : "valid"
}

/** Returns the nonzero units of `countdown`, largest first. */
export function getCountdownParts(countdown: Countdown): { count: number; unit: string }[] {
    const isLong = countdown.months >= LONG_COUNTDOWN_MONTHS
    const years = isLong ? Math.floor(countdown.months / MONTHS_PER_YEAR) : 0
    return [
        { count: years, unit: "year" },
        { count: countdown.months - years * MONTHS_PER_YEAR, unit: "month" },
        { count: countdown.days, unit: "day" },
    ].filter(({ count }) => count > 0)
}

export function formatCountdown(countdown: Countdown | null): string {
    if (!countdown) return "Not valid for travel"
    const parts = getCountdownParts(countdown)
    if (parts.length === 0) return "Expires today"
    return parts.map(({ count, unit }) => formatCount(count, unit)).join(" ")
}

/** From 0 to 1: the share of the last 24 months that is left. */
export function getRemainingFraction(expiryDate: IsoDate, today: IsoDate): number {
    const windowDays = countDaysBetween(today, addCalendarMonths(today, LONG_COUNTDOWN_MONTHS))
    return Math.min(1, Math.max(0, countDaysBetween(today, expiryDate) / windowDays))
}

export function getRenewByDate(expiryDate: IsoDate): IsoDate {
    return addCalendarMonths(expiryDate, -TRAVEL_VALIDITY_MONTHS)
}

export function suggestExpiryDate(dob: IsoDate, issueDate: IsoDate): IsoDate {
    const years = isUnder16(dob, issueDate) ? VALIDITY_YEARS.child : VALIDITY_YEARS.adult
    return addCalendarDays(addCalendarMonths(issueDate, years * MONTHS_PER_YEAR), -1)
}
