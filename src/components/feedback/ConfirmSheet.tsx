import type { ReactElement } from "react"
import { Button } from "../button/Button"
import { BottomSheet } from "../layout/BottomSheet"
import { Text } from "../typography/Text"

interface ConfirmSheetProps {
    title: string
    message: string
    confirmLabel: string
    cancelLabel?: string
    onConfirm: () => void
    onCancel: () => void
}

/** Asks before a destructive action. Open while mounted. */
export function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    onConfirm,
    onCancel,
}: ConfirmSheetProps): ReactElement {
    return (
        <BottomSheet
            title={title}
            onClose={onCancel}
            footer={
                <>
                    <Button label={confirmLabel} tone="error" onPress={onConfirm} />
                    <Button label={cancelLabel} variant="outline" onPress={onCancel} />
                </>
            }
        >
            <Text color="secondaryText">{message}</Text>
        </BottomSheet>
    )
}
