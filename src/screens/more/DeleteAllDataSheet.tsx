import { useState, type ReactElement } from "react"
import { Button } from "../../components/button/Button"
import { Notice } from "../../components/feedback/Notice"
import { BottomSheet } from "../../components/layout/BottomSheet"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Icon, type IconName } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"
import { useServices } from "../../context/ServicesContext"
import { useStores } from "../../context/StoresContext"
import { deleteAllData } from "../../store/deleteAllData"

interface DeleteAllDataSheetProps {
    onDeleted: () => void
    onClose: () => void
}

const DELETED_ITEMS: { icon: IconName; label: string }[] = [
    { icon: "users", label: "Everyone in your family list" },
    { icon: "bell", label: "All reminders" },
    { icon: "camera", label: "Passport photos and print sheets" },
    { icon: "list-check", label: "Your progress and settings" },
]

export function DeleteAllDataSheet({ onDeleted, onClose }: DeleteAllDataSheetProps): ReactElement {
    const stores = useStores()
    const services = useServices()
    const [isDeleting, setIsDeleting] = useState(false)
    const [hasFailed, setHasFailed] = useState(false)

    async function deleteData(): Promise<void> {
        setIsDeleting(true)
        const isComplete = await deleteAllData(stores, services)
        setIsDeleting(false)
        setHasFailed(!isComplete)
        if (isComplete) onDeleted()
    }

    // The sheet stays open during the deletion, so that a failure cannot go unseen.
    function closeUnlessDeleting(): void {
        if (!isDeleting) onClose()
    }

    return (
        <BottomSheet
            title="Delete all data?"
            onClose={closeUnlessDeleting}
            footer={
                <>
                    <Button
                        label={hasFailed ? "Retry" : "Delete everything"}
                        tone="error"
                        isBusy={isDeleting}
                        onPress={() => void deleteData()}
                    />
                    <Button
                        label={hasFailed ? "Not now" : "Cancel"}
                        variant="outline"
                        isDisabled={isDeleting}
                        onPress={onClose}
                    />
                </>
            }
        >
            {hasFailed ? (
                <Notice
                    isAlert={!isDeleting}
                    tone="error"
                    title="Some data is still on this phone"
                    message="RenewBy couldn’t delete all of it. Retry to remove the rest."
                />
            ) : (
                <Stack>
                    <Text color="secondaryText">You can’t undo this. It erases:</Text>
                    <Stack gap="ms">
                        {DELETED_ITEMS.map(({ icon, label }) => (
                            <Row key={label} gap="ms">
                                <Icon name={icon} size={16} color="error" />
                                <Stack fill>
                                    <Text>{label}</Text>
                                </Stack>
                            </Row>
                        ))}
                    </Stack>
                    <Notice
                        title="Other copies remain"
                        message="Anything you saved to Photos or added to a calendar stays there."
                    />
                </Stack>
            )}
        </BottomSheet>
    )
}
