import {
    getReminderId,
    MAX_PENDING_REMINDERS,
    type ReminderContent,
} from "../../src/domain/reminders"
import type {
    PendingReminder,
    ReminderScheduler,
} from "../../src/services/notifications/ReminderScheduler"
import type { FakeNotificationCenter } from "./FakeNotificationCenter"

interface Entry extends PendingReminder {
    profileId: string
    offsetMonths: number
    content: ReminderContent
    /** False after a force-stop: Android still lists the entry, but it never fires. */
    isArmed: boolean
}

type Operation = "schedule" | "cancel" | "cancelAll" | "pending"

/** Rejects with "denied" without permission, and with "limit reached" for the 65th entry. */
export class FakeReminderScheduler implements ReminderScheduler {
    /** Awaited before each call takes effect. Resolve late for a slow call, or throw to fail it. */
    beforeCall: (operation: Operation) => Promise<void> | void = () => undefined
    private readonly entriesById = new Map<string, Entry>()

    constructor(
        private readonly getNow: () => Date,
        private readonly notifications: FakeNotificationCenter,
    ) {}

    /** The entries that have not fired yet, earliest first. */
    get entries(): Entry[] {
        const now = this.getNow().toISOString()
        return [...this.entriesById.values()]
            .filter(({ fireAt }) => fireAt > now)
            .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    }

    async schedule(
        profileId: string,
        offsetMonths: number,
        fireAt: Date,
        content: ReminderContent,
    ): Promise<string> {
        await this.beforeCall("schedule")
        const osNotificationId = getReminderId(profileId, offsetMonths)
        const otherEntries = this.entries.filter(
            (entry) => entry.osNotificationId !== osNotificationId,
        )
        if (this.notifications.permission !== "granted") throw new Error("denied")
        if (otherEntries.length >= MAX_PENDING_REMINDERS) throw new Error("limit reached")
        this.entriesById.set(osNotificationId, {
            osNotificationId,
            profileId,
            offsetMonths,
            fireAt: fireAt.toISOString(),
            content,
            isArmed: true,
        })
        return osNotificationId
    }

    async cancel(osNotificationId: string): Promise<void> {
        await this.beforeCall("cancel")
        this.entriesById.delete(osNotificationId)
    }

    async cancelAll(): Promise<void> {
        await this.beforeCall("cancelAll")
        this.entriesById.clear()
    }

    async pending(): Promise<PendingReminder[]> {
        await this.beforeCall("pending")
        return this.entries
    }

    /** Holds every `schedule` call until the returned function is called. */
    suspendScheduling(): () => void {
        let resume = (): void => undefined
        const resumed = new Promise<void>((resolve) => (resume = resolve))
        this.beforeCall = (operation) => (operation === "schedule" ? resumed : undefined)
        return resume
    }

    disarmAlarms(): void {
        for (const entry of this.entriesById.values()) entry.isArmed = false
    }
}
