import { addDays } from "date-fns/addDays"
import { addMonths } from "date-fns/addMonths"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { formatISO } from "date-fns/formatISO"
import * as v from "valibot"

/** A calendar date as YYYY-MM-DD. String comparison orders these chronologically. */
export type IsoDate = string

const NOON_HOUR = 12

/** Returns `date` at `hour` local time. Noon is the default because no DST change skips it. */
export function toLocalDate(date: IsoDate, hour: number = NOON_HOUR): Date {
    const [year = NaN, month = NaN, day = NaN] = date.split("-").map(Number)
    return new Date(year, month - 1, day, hour)
}

export function toIsoDate(date: Date): IsoDate {
    return formatISO(date, { representation: "date" })
}

export const isoDateSchema = v.pipe(
    v.string(),
    v.isoDate(),
    v.check((date) => toLocalDate(date).getDate() === Number(date.slice(-2))),
)

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp())

/** Adds `monthCount` months, clamped to the last day of the resulting month. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
    return toIsoDate(addMonths(toLocalDate(date), monthCount))
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
    return toIsoDate(addDays(toLocalDate(date), dayCount))
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
    return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate))
}

/** Counts whole years, as for an age. A February 29 anniversary is March 1 in a common year. */
export function countYearsBetween(startDate: IsoDate, endDate: IsoDate): number {
    const yearDifference = Number(endDate.slice(0, 4)) - Number(startDate.slice(0, 4))
    return endDate.slice(5) < startDate.slice(5) ? yearDifference - 1 : yearDifference
}
