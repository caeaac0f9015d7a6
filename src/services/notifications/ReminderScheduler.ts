import type { ReminderContent } from "../../domain/reminders"

export interface PendingReminder {
    osNotificationId: string
    /** ISO timestamp. */
    fireAt: string
}

export interface ReminderScheduler {
    /** Resolves to the OS identifier, and replaces a pending reminder that has the same one. */
    schedule: (
        profileId: string,
        offsetMonths: number,
        fireAt: Date,
        content: ReminderContent,
    ) => Promise<string>
    cancel: (osNotificationId: string) => Promise<void>
    cancelAll: () => Promise<void>
    pending: () => Promise<PendingReminder[]>
}
