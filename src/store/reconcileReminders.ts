import type { Profile } from "../domain/profile"
import {
    getReminderContent,
    getReminderId,
    planReminders,
    type PlannedReminder,
    type ReminderRecord,
} from "../domain/reminders"
import type { Services } from "../services/Services"

interface Reconciliation {
    records: ReminderRecord[]
    /** False when the OS rejected at least one call. */
    isComplete: boolean
}

function toRecord({ fireAt, ...reminder }: PlannedReminder): ReminderRecord {
    return { ...reminder, fireAt: fireAt.toISOString() }
}

function getKey(osNotificationId: string, fireAt: string): string {
    return `${osNotificationId}@${fireAt}`
}

function getRecordKey({ profileId, offsetMonths, fireAt }: ReminderRecord): string {
    return getKey(getReminderId(profileId, offsetMonths), fireAt)
}

/**
 * Makes the OS schedule equal the plan for `profiles`. A rejected call does not stop the others.
 * `shouldResubmit` also schedules the reminders that the OS lists as pending.
 */
export async function reconcileReminders(
    { scheduler, getNow }: Services,
    profiles: Profile[],
    shouldResubmit: boolean,
): Promise<Reconciliation> {
    const pendingReminders = await scheduler.pending()
    const records = planReminders(profiles, getNow()).map(toRecord)
    const dueRecords = records.filter(({ state }) => state === "scheduled")
    const dueKeys = new Set(dueRecords.map(getRecordKey))
    const pendingKeys = new Set<string>()
    let isComplete = true

    // Cancellations come first, so that new reminders fit under the OS limit.
    for (const { osNotificationId, fireAt } of pendingReminders) {
        const key = getKey(osNotificationId, fireAt)
        pendingKeys.add(key)
        if (dueKeys.has(key)) continue
        await scheduler.cancel(osNotificationId).catch(() => {
            isComplete = false
        })
    }

    for (const record of dueRecords) {
        const profile = profiles.find(({ id }) => id === record.profileId)
        if (!profile || (pendingKeys.has(getRecordKey(record)) && !shouldResubmit)) continue
        const content = getReminderContent(profile.expiryDate)
        await scheduler
            .schedule(profile.id, record.offsetMonths, new Date(record.fireAt), content)
            .catch(() => {
                record.state = "queued"
                isComplete = false
            })
    }

    return { records, isComplete }
}
