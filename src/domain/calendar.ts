import { toIsoDate, type IsoDate } from "./dates"
import type { Profile } from "./profile"
import { getReminderTimes } from "./reminders"
import { formatCount } from "./text"

export interface CalendarEvent {
    kind: "reminder" | "expiry"
    /** Independent of the dates, so that importing a later file moves the event. */
    uid: string
    /** A calendar replaces an event only with one whose sequence is not lower. */
    sequence: number
    date: IsoDate
    title: string
}

/** Excludes the birth date, the passport digits and the notes, because a calendar may sync. */
type CalendarProfile = Pick<Profile, "id" | "name" | "expiryDate" | "passportRevision">

function planProfileEvents(profile: CalendarProfile, now: Date): CalendarEvent[] {
    const { id, name, expiryDate, passportRevision: sequence } = profile
    if (expiryDate < toIsoDate(now)) return []
    const reminderEvents = getReminderTimes(expiryDate)
        .filter(({ fireAt }) => fireAt > now)
        .map(({ offsetMonths, fireAt }): CalendarEvent => ({
            kind: "reminder",
            uid: `${id}-${offsetMonths}@renewby`,
            sequence,
            date: toIsoDate(fireAt),
            title: `${name}’s passport expires in ${formatCount(offsetMonths, "month")}`,
        }))
    return [
        ...reminderEvents,
        {
            kind: "expiry",
            uid: `${id}-expiry@renewby`,
            sequence,
            date: expiryDate,
            title: `${name}’s passport expires`,
        },
    ]
}

/** Returns the future reminder dates and expiry dates, earliest first. Ignores `remindersOn`. */
export function planCalendarEvents(profiles: CalendarProfile[], now: Date): CalendarEvent[] {
    return profiles
        .flatMap((profile) => planProfileEvents(profile, now))
        .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
}
