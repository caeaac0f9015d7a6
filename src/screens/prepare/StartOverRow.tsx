import { useState, type ReactElement } from "react"
import { ListRow } from "../../components/cards/ListRow"
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet"
import { useStores } from "../../context/StoresContext"
import type { Profile } from "../../domain/profile"
import { useSave } from "../../hooks/useSave"

interface StartOverRowProps {
    profile: Profile | undefined
}

export function StartOverRow({ profile }: StartOverRowProps): ReactElement {
    const { quizSessions, feeCalculations, checklistRuns } = useStores()
    const save = useSave()
    const [isConfirming, setIsConfirming] = useState(false)

    async function removeRecords(): Promise<void> {
        await checklistRuns.remove(profile)
        await feeCalculations.remove(profile)
        await quizSessions.remove(profile)
    }

    function confirmStartOver(): void {
        setIsConfirming(false)
        void save(removeRecords())
    }

    return (
        <>
            <ListRow
                icon="rotate-left"
                title="Start over"
                detail="Clear the route, fee and checklist"
                hasDivider={false}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title="Start over?"
                    message="This clears the saved route, fee options and checklist ticks. Photos stay."
                    confirmLabel="Clear and start over"
                    onConfirm={confirmStartOver}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}
