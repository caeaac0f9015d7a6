import {
    cancelAllScheduledNotificationsAsync,
    cancelScheduledNotificationAsync,
    getAllScheduledNotificationsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
} from "expo-notifications"
import { getReminderId } from "../../domain/reminders"
import { createReminderChannel, REMINDER_CHANNEL_ID } from "./reminderChannel"
import type { ReminderScheduler } from "./ReminderScheduler"

export const expoReminderScheduler: ReminderScheduler = {
    async schedule(profileId, offsetMonths, fireAt, content) {
        await createReminderChannel()
        return scheduleNotificationAsync({
            identifier: getReminderId(profileId, offsetMonths),
            // iOS converts a date trigger to an interval, so the data keeps fireAt readable.
            content: { ...content, sound: true, data: { profileId, fireAt: fireAt.toISOString() } },
            trigger: {
                type: SchedulableTriggerInputTypes.DATE,
                date: fireAt,
                channelId: REMINDER_CHANNEL_ID,
            },
        })
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: cancelAllScheduledNotificationsAsync,
    async pending() {
        const requests = await getAllScheduledNotificationsAsync()
        return requests.map(({ identifier, content }) => ({
            osNotificationId: identifier,
            fireAt: String(content.data?.fireAt),
        }))
    },
}
