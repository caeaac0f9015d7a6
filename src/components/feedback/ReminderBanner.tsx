import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useStores } from "../../context/StoresContext"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { Notice } from "./Notice"

/** Renders nothing while reminders can be delivered. */
export function ReminderBanner(): ReactElement | null {
    const { reminders } = useStores()
    const { permission, enableNotifications } = useNotificationPermission()
    const hasFailure = useStore(reminders.delivery, (state) => state.hasFailure)

    if (permission === "denied" || permission === "undetermined") {
        return (
            <Notice
                tone="caution"
                icon="bell-slash"
                title="Reminders are off"
                message="Allow notifications so you hear before a passport runs out."
                action={{
                    label: permission === "denied" ? "Open settings" : "Allow notifications",
                    onPress: () => void enableNotifications(),
                }}
            />
        )
    }
    if (!hasFailure) return null
    return (
        <Notice
            tone="warning"
            title="Some reminders aren’t set"
            message="Your phone didn’t confirm them all."
            action={{ label: "Try again", onPress: () => void reminders.reconcile() }}
        />
    )
}
