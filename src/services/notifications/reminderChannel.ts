import { AndroidImportance, setNotificationChannelAsync } from "expo-notifications"

export const REMINDER_CHANNEL_ID = "passport-reminders"

/** Idempotent on Android and a no-op on iOS. Android 13 prompts only once a channel exists. */
export async function createReminderChannel(): Promise<void> {
    await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: "Passport reminders",
        importance: AndroidImportance.HIGH,
    })
}
