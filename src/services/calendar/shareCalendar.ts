import type { CalendarEvent } from "../../domain/calendar"
import { formatCalendarFile } from "../../domain/calendarFile"
import type { Services } from "../Services"

const FILE_NAME = "passport-reminders.ics"

/**
 * Leaves the file in the cache until the next launch: on Android, `shareFile` can resolve before
 * the receiving app has read it.
 */
export async function shareCalendar(
    { files, sharing, getNow }: Services,
    events: CalendarEvent[],
): Promise<void> {
    const uri = files.writeTemporaryFile(FILE_NAME, formatCalendarFile(events, getNow()))
    await sharing.shareFile(uri, "calendar")
}
