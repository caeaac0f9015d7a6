import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { EmptyState } from "../../../components/feedback/EmptyState"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { PhotoIllustration } from "../PhotoIllustration"

interface CameraUnavailableProps {
    reason: keyof typeof CONTENT
    screenTitle: string
    onResolve: () => void
    onImport: () => void
}

const CONTENT = {
    undetermined: {
        badge: undefined,
        title: "Use your camera",
        message:
            "RenewBy shows guides over the camera so the head comes out the right size. Photos stay on this phone.",
        actionLabel: "Continue",
    },
    denied: {
        badge: "lock",
        title: "Camera access is off",
        message:
            "Turn it on in Settings to use the framing guides, or import a photo you already have.",
        actionLabel: "Open settings",
    },
    failed: {
        badge: "warning",
        title: "No camera available",
        message: "Another app may be using it. Try again, or import a photo you already have.",
        actionLabel: "Try again",
    },
} as const

export function CameraUnavailable({
    reason,
    screenTitle,
    onResolve,
    onImport,
}: CameraUnavailableProps): ReactElement {
    const { badge, title, message, actionLabel } = CONTENT[reason]
    return (
        <Screen
            header={<ScreenHeader title={screenTitle} leading="close" />}
            footer={
                <>
                    <Button label={actionLabel} onPress={onResolve} />
                    <Button label="Import" icon="images" variant="outline" onPress={onImport} />
                </>
            }
        >
            <EmptyState
                illustration={<PhotoIllustration subject="camera" badge={badge} />}
                title={title}
                message={message}
            />
        </Screen>
    )
}
