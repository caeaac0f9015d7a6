import { addMonths } from "date-fns/addMonths"
import * as v from "valibot"
import { timestampSchema, toLocalDate, type IsoDate } from "./dates"
import type { Profile } from "./profile"

export const REMINDER_OFFSET_MONTHS = [12, 9, 6, 3, 1]
const REMINDER_HOUR = 9
/** iOS keeps this many pending notifications and drops the rest without an error. */
export const MAX_PENDING_REMINDERS = 64

const reminderStateSchema = v.picklist(["scheduled", "queued", "skipped_past"])

export interface PlannedReminder {
    profileId: string
    offsetMonths: number
    fireAt: Date
    state: v.InferOutput<typeof reminderStateSchema>
}

/** The outcome of a planned reminder. It is `scheduled` only after the OS has accepted it. */
export const reminderRecordSchema = v.object({
    profileId: v.string(),
    offsetMonths: v.number(),
    fireAt: timestampSchema,
    state: reminderStateSchema,
})
export type ReminderRecord = v.InferOutput<typeof reminderRecordSchema>

export interface ReminderContent {
    title: string
    body: string
}

/** Returns the five reminder times for `expiryDate`, earliest first. */
export function getReminderTimes(expiryDate: IsoDate): { offsetMonths: number; fireAt: Date }[] {
    const expiryTime = toLocalDate(expiryDate, REMINDER_HOUR)
    return REMINDER_OFFSET_MONTHS.map((offsetMonths) => ({
        offsetMonths,
        fireAt: addMonths(expiryTime, -offsetMonths),
    }))
}

/** Returns the reminders of every profile that has them on, earliest first. */
export function planReminders(
    profiles: Pick<Profile, "id" | "expiryDate" | "remindersOn">[],
    now: Date,
): PlannedReminder[] {
    const reminders = profiles
        .filter((profile) => profile.remindersOn)
        .flatMap(({ id, expiryDate }) =>
            getReminderTimes(expiryDate).map((time) => ({ profileId: id, ...time })),
        )
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    const pastCount = reminders.filter(({ fireAt }) => fireAt <= now).length

    function getState(index: number): PlannedReminder["state"] {
        if (index < pastCount) return "skipped_past"
        return index < pastCount + MAX_PENDING_REMINDERS ? "scheduled" : "queued"
    }

    return reminders.map((reminder, index) => ({ ...reminder, state: getState(index) }))
}

export function hasRemindersLeft(expiryDate: IsoDate, now: Date): boolean {
    return getReminderTimes(expiryDate).some(({ fireAt }) => fireAt > now)
}

/** `unconfirmed` means that no reconciliation has reported on this time yet. */
export type TimelineState = "past" | "off" | "unconfirmed" | "queued" | "scheduled"

export function getReminderTimeline(
    profile: Profile,
    records: ReminderRecord[],
    now: Date,
): { offsetMonths: number; fireAt: Date; state: TimelineState }[] {
    function getState(fireAt: Date): TimelineState {
        if (fireAt <= now) return "past"
        if (!profile.remindersOn) return "off"
        const timestamp = fireAt.toISOString()
        const record = records.find(
            (candidate) => candidate.profileId === profile.id && candidate.fireAt === timestamp,
        )
        return !record || record.state === "skipped_past" ? "unconfirmed" : record.state
    }

    return getReminderTimes(profile.expiryDate).map((time) => ({
        ...time,
        state: getState(time.fireAt),
    }))
}

/** The OS identifier. Scheduling it again replaces the pending notification. */
export function getReminderId(profileId: string, offsetMonths: number): string {
    return `${profileId}:${offsetMonths}`
}

const MONTH_NAMES = [
    "January",
    "February",
    "March",
    "April",
    "May",
    "June",
    "July",
    "August",
    "September",
    "October",
    "November",
    "December",
]

/** Contains no name or number, because it appears on the lock screen. */
export function getReminderContent(expiryDate: IsoDate): ReminderContent {
    const date = toLocalDate(expiryDate)
    return {
        title: "Passport renewal reminder",
        body: `A passport in your family expires in ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}.`,
    }
}
