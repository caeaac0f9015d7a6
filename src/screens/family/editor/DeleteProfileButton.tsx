import { useState, type ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet"
import { useStores } from "../../../context/StoresContext"
import { getFirstName, type Profile } from "../../../domain/profile"
import { useSave } from "../../../hooks/useSave"

interface DeleteProfileButtonProps {
    profile: Profile
    onDeleted: () => void
}

export function DeleteProfileButton({
    profile,
    onDeleted,
}: DeleteProfileButtonProps): ReactElement {
    const { profiles } = useStores()
    const save = useSave()
    const [isConfirming, setIsConfirming] = useState(false)

    async function deleteProfile(): Promise<void> {
        setIsConfirming(false)
        if (await save(profiles.remove(profile.id))) onDeleted()
    }

    return (
        <>
            <Button
                label="Delete traveller"
                icon="trash"
                variant="text"
                tone="error"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title={`Delete ${getFirstName(profile.name)}?`}
                    message="This cancels their reminders and removes their quiz result, checklist and photo drafts. It can’t be undone."
                    confirmLabel="Delete"
                    onConfirm={() => void deleteProfile()}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}
