import type { ReminderContent } from "../../src/domain/reminders"
import type { NotificationCenter } from "../../src/services/notifications/NotificationCenter"
import type { PermissionState } from "../../src/services/permission"

export class FakeNotificationCenter implements NotificationCenter {
    permission: PermissionState = "granted"
    /** The user's answer to the system prompt. */
    promptAnswer: PermissionState = "granted"
    delivered: ReminderContent[] = []
    private tapListener: ((profileId: string) => void) | null = null

    async getPermission(): Promise<PermissionState> {
        return this.permission
    }

    async requestPermission(): Promise<PermissionState> {
        if (this.permission === "undetermined") this.permission = this.promptAnswer
        return this.permission
    }

    async present(content: ReminderContent): Promise<void> {
        this.delivered.push(content)
    }

    async dismissDelivered(): Promise<void> {
        this.delivered = []
    }

    subscribeToTaps(listener: (profileId: string) => void): () => void {
        this.tapListener = listener
        return () => {
            this.tapListener = null
        }
    }

    tapReminder(profileId: string): void {
        this.tapListener?.(profileId)
    }
}
