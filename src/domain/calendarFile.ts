import createCalendar, { ICalAlarmRelatesTo, type ICalEventData } from "ical-generator"
import contacts from "../data/contacts.json"
import type { CalendarEvent } from "./calendar"
import { addCalendarDays } from "./dates"

/** Every alarm is at 09:00: a reminder starts then, and the all-day expiry starts at midnight. */
const ALARM_DELAY_SECONDS: Record<CalendarEvent["kind"], number> = { reminder: 0, expiry: 9 * 3600 }
const DESCRIPTION = `Many countries require six months of validity. Open RenewBy to see how to renew, and confirm at ${contacts.officialSite}.`

/** ical-generator writes a date's UTC fields. A floating event has no zone, so it is 09:00 anywhere. */
function getTiming({ kind, date }: CalendarEvent): ICalEventData {
    return kind === "reminder"
        ? { start: `${date}T09:00:00Z`, end: `${date}T09:15:00Z`, floating: true }
        : { start: date, end: addCalendarDays(date, 1), allDay: true }
}

/** Returns an iCalendar (RFC 5545) document. Requires a global `crypto.randomUUID`. */
export function formatCalendarFile(events: CalendarEvent[], now: Date): string {
    const calendar = createCalendar({
        prodId: { company: "RenewBy", product: "Passport reminders" },
    })
    for (const event of events) {
        calendar
            .createEvent({
                id: event.uid,
                sequence: event.sequence,
                stamp: now,
                summary: event.title,
                description: DESCRIPTION,
                ...getTiming(event),
            })
            .createAlarm({ triggerAfter: ALARM_DELAY_SECONDS[event.kind] })
            // createAlarm ignores a relatesTo option, and would measure the delay from the end.
            .relatesTo(ICalAlarmRelatesTo.start)
    }
    // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
    return `${calendar.toString()}\r\n`
}
