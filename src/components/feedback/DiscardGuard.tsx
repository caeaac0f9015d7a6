import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { ConfirmSheet } from "./ConfirmSheet"

interface DiscardGuardProps {
    hasUnsavedChanges: boolean
    title?: string
    message?: string
}

/** Asks before the header, the back button or the back swipe leaves a screen with unsaved input. */
export function DiscardGuard({
    hasUnsavedChanges,
    title = "Discard your changes?",
    message = "What you entered here hasn’t been saved.",
}: DiscardGuardProps): ReactElement | null {
    const navigation = useNavigation()
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
    usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

    if (!blockedAction) return null
    return (
        <ConfirmSheet
            title={title}
            message={message}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={() => {
                setBlockedAction(null)
                navigation.dispatch(blockedAction)
            }}
            onCancel={() => setBlockedAction(null)}
        />
    )
}
