import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    clearLastNotificationResponse,
    dismissAllNotificationsAsync,
    getLastNotificationResponse,
    getNotificationChannelAsync,
    getPermissionsAsync,
    PermissionStatus,
    requestPermissionsAsync,
    scheduleNotificationAsync,
    setNotificationHandler,
    type NotificationResponse,
} from "expo-notifications"
import { toPermissionState, type PermissionState } from "../permission"
import type { NotificationCenter } from "./NotificationCenter"
import { createReminderChannel, REMINDER_CHANNEL_ID } from "./reminderChannel"

async function getPermission(): Promise<PermissionState> {
    // Android users can turn off the channel while the app's permission stays granted.
    const channel = await getNotificationChannelAsync(REMINDER_CHANNEL_ID)
    if (channel?.importance === AndroidImportance.NONE) return "denied"
    const response = await getPermissionsAsync()
    // From Android 13 on, only `status` reflects notifications that are off despite the permission.
    if (response.granted && response.status === PermissionStatus.DENIED) return "denied"
    return toPermissionState(response)
}

function subscribeToTaps(listener: (profileId: string) => void): () => void {
    function handleResponse(response: NotificationResponse | null): void {
        clearLastNotificationResponse()
        const profileId = response?.notification.request.content.data?.profileId
        if (typeof profileId === "string") listener(profileId)
    }

    handleResponse(getLastNotificationResponse())
    const subscription = addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
}

export function createExpoNotificationCenter(): NotificationCenter {
    // Without a handler, a notification that arrives in the foreground is discarded.
    setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
    })

    return {
        getPermission,
        async requestPermission() {
            await createReminderChannel()
            await requestPermissionsAsync()
            return getPermission()
        },
        async present(content) {
            await createReminderChannel()
            await scheduleNotificationAsync({
                content: { ...content, sound: true },
                trigger: { channelId: REMINDER_CHANNEL_ID },
            })
        },
        dismissDelivered: dismissAllNotificationsAsync,
        subscribeToTaps,
    }
}
