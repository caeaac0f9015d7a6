import { useStore } from "zustand"
import { useServices } from "../context/ServicesContext"
import { useStores } from "../context/StoresContext"
import type { PermissionState } from "../services/permission"

interface NotificationPermission {
    /** Null until the OS has been read. */
    permission: PermissionState | null
    /** Shows the system prompt while the OS allows it, and opens system settings otherwise. */
    enableNotifications: () => Promise<void>
}

export function useNotificationPermission(): NotificationPermission {
    const { notifications, system } = useServices()
    const { reminders } = useStores()
    const permission = useStore(reminders.delivery, (state) => state.permission)

    async function enableNotifications(): Promise<void> {
        if (permission === "denied") return system.openSettings()
        await notifications.requestPermission()
        await reminders.reconcile()
    }

    return { permission, enableNotifications }
}
