import type { Scenario } from "./Scenario"

const SLOW_CALL_DURATION_MS = 3000

function rejectCall(): Promise<never> {
    return Promise.reject(new Error("Failure injected by the selected scenario"))
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
    "notifications-not-asked": {
        description: "Notification permission not asked yet",
        configure({ notifications }) {
            notifications.permission = "undetermined"
        },
    },
    "notifications-denied": {
        description: "Notification permission denied",
        configure({ notifications }) {
            notifications.permission = "denied"
        },
    },
    "scheduler-slow": {
        description: "Reminders are scheduled slowly",
        configure({ scheduler }) {
            scheduler.beforeCall = () =>
                new Promise((resolve) => setTimeout(resolve, SLOW_CALL_DURATION_MS))
        },
    },
    "scheduler-fails": {
        description: "Reminders cannot be scheduled",
        configure({ scheduler }) {
            scheduler.beforeCall = rejectCall
        },
    },
    "write-fails": {
        description: "Every storage write fails",
        configure(services) {
            services.storage = { ...services.storage, setItem: rejectCall, removeItem: rejectCall }
        },
    },
    "sharing-fails": {
        description: "Sharing and printing fail",
        configure(services) {
            services.sharing = {
                shareText: rejectCall,
                shareFile: rejectCall,
                printHtml: rejectCall,
            }
        },
    },
    "render-fails": {
        description: "Opening a date picker throws while rendering",
        configure(services) {
            services.datePicker = {
                kind: "wheel",
                Wheel() {
                    throw new Error("Rendering failure injected by the selected scenario")
                },
            }
        },
    },
    "cannot-dial": {
        description: "The device cannot place calls",
        configure(services) {
            services.system = { ...services.system, dialNumber: rejectCall }
        },
    },
}
