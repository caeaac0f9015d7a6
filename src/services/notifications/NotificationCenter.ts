import type { ReminderContent } from "../../domain/reminders"
import type { PermissionState } from "../permission"

export interface NotificationCenter {
    getPermission: () => Promise<PermissionState>
    requestPermission: () => Promise<PermissionState>
    /** Delivers `content` immediately, without a pending entry. */
    present: (content: ReminderContent) => Promise<void>
    dismissDelivered: () => Promise<void>
    /** Reports each tapped reminder, including the one that launched the app. */
    subscribeToTaps: (listener: (profileId: string) => void) => () => void
}
