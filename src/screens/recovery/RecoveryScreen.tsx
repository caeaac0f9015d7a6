import { useState, type ReactElement } from "react"
import { Button } from "../../components/button/Button"
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet"
import { EmptyState } from "../../components/feedback/EmptyState"
import { ProblemIllustration } from "../../components/feedback/ProblemIllustration"
import { Notice } from "../../components/feedback/Notice"
import { Screen } from "../../components/layout/Screen"
import { useStores } from "../../context/StoresContext"
import { useToast } from "../../context/ToastContext"
import { loadStores } from "../../store/lifecycle"
import { listFailedCollections, type CollectionName } from "../../store/loadFailures"
import { COLLECTION_TEXT, FAILURE_TEXT } from "./recoveryText"

function getResetLabel(name: CollectionName): string {
    return `Reset ${COLLECTION_TEXT[name].label.toLowerCase()}`
}

/** Replaces the app while a collection is unreadable. It has no NavigationContainer above it. */
export function RecoveryScreen(): ReactElement {
    const stores = useStores()
    const showToast = useToast()
    const [failedCollections, setFailedCollections] = useState(() => listFailedCollections(stores))
    const [nameToReset, setNameToReset] = useState<CollectionName | null>(null)

    async function retryLoading(): Promise<void> {
        await loadStores(stores)
        const remainingFailures = listFailedCollections(stores)
        setFailedCollections(remainingFailures)
        if (remainingFailures.length > 0) showToast("It still won’t open.", "error")
    }

    function resetCollection(name: CollectionName): void {
        setNameToReset(null)
        stores[name].reset().then(
            () => setFailedCollections(listFailedCollections(stores)),
            () => showToast("Couldn’t reset it. Restart your phone and try again.", "error"),
        )
    }

    return (
        <Screen
            footer={
                <Button label="Retry" icon="rotate-right" onPress={() => void retryLoading()} />
            }
        >
            <EmptyState
                illustration={<ProblemIllustration />}
                title="Some saved data won’t open"
                message="RenewBy left it untouched, and your reminders haven’t changed."
            >
                {failedCollections.map(({ name, failure }) => (
                    <Notice
                        key={name}
                        tone="warning"
                        title={COLLECTION_TEXT[name].label}
                        message={FAILURE_TEXT[failure]}
                        action={{ label: getResetLabel(name), onPress: () => setNameToReset(name) }}
                    />
                ))}
            </EmptyState>
            {nameToReset && (
                <ConfirmSheet
                    title={`${getResetLabel(nameToReset)}?`}
                    message={COLLECTION_TEXT[nameToReset].resetEffect}
                    confirmLabel="Reset"
                    onConfirm={() => resetCollection(nameToReset)}
                    onCancel={() => setNameToReset(null)}
                />
            )}
        </Screen>
    )
}
