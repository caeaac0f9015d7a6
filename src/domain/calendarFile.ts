import createCalendar, { ICalAlarmRelatesTo, type ICalEventData } from "ical-generator"
import contacts from "../data/contacts.json"
import type { CalendarEvent } from "./calendar"
import { addCalendarDays } from "./dates"

const ALL_DAY_ALARM_DELAY_SECONDS = 9 * 60 * 60
const DESCRIPTION = `Many countries require six months of validity. Open RenewBy to see how to renew, and confirm at ${contacts.officialSite}.`

/** ical-generator writes a date's UTC fields. A floating event has no zone, so it is 09:00 anywhere. */
function getTiming({ kind, date }: CalendarEvent): ICalEventData {
    if (kind === "reminder") {
        return {
            start: `${date}T09:00:00Z`,
            end: `${date}T09:15:00Z`,
            floating: true,
            alarms: [{ trigger: 0 }],
        }
    }
    return {
        start: date,
        end: addCalendarDays(date, 1),
        allDay: true,
        alarms: [
            { triggerAfter: ALL_DAY_ALARM_DELAY_SECONDS, relatesTo: ICalAlarmRelatesTo.start },
        ],
    }
}

/** Returns an iCalendar (RFC 5545) document. Requires a global `crypto.randomUUID`. */
export function formatCalendarFile(events: CalendarEvent[], now: Date): string {
    const calendar = createCalendar({
        prodId: { company: "RenewBy", product: "Passport reminders" },
        events: events.map((event) => ({
            id: event.uid,
            sequence: event.sequence,
            stamp: now,
            summary: event.title,
            description: DESCRIPTION,
            ...getTiming(event),
        })),
    })
    // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
    return `${calendar.toString()}\r\n`
}
