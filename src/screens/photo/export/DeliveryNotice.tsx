import type { ComponentProps, ReactElement } from "react"
import { Notice } from "../../../components/feedback/Notice"
import { useServices } from "../../../context/ServicesContext"
import type { DeliveryOutcome } from "./useDelivery"

interface DeliveryNoticeProps {
    outcome: DeliveryOutcome
    isOnline: boolean
}

export function DeliveryNotice({ outcome, isOnline }: DeliveryNoticeProps): ReactElement {
    const { system } = useServices()
    const nextStep = isOnline
        ? "upload it when you renew online"
        : "order a 4×6 print with auto-correct off, and measure it before cutting"
    const notices: Record<DeliveryOutcome, ComponentProps<typeof Notice>> = {
        saved: { tone: "success", title: "Saved to Photos", message: `Next, ${nextStep}.` },
        // The share sheet does not report whether the user sent the file or cancelled.
        shared: {
            tone: "success",
            icon: "share-from-square",
            title: "Sent it?",
            message: `Next, ${nextStep}.`,
        },
        denied: {
            tone: "caution",
            icon: "lock",
            title: "RenewBy can’t add to Photos",
            message: "Allow adding photos in Settings, or use Share instead.",
            action: { label: "Open settings", onPress: () => void system.openSettings() },
        },
        save_failed: {
            tone: "error",
            title: "Couldn’t save to Photos",
            message: "Free up some storage and try again, or use Share instead.",
        },
        share_failed: {
            tone: "error",
            title: "Couldn’t share the photo",
            message: "Try again, or save it to Photos instead.",
        },
    }
    return <Notice isAlert {...notices[outcome]} />
}
