import type { ReactElement } from "react"
import { Notice } from "../../components/feedback/Notice"
import { PrivacyIllustration } from "../../components/feedback/PrivacyIllustration"
import { StateField } from "../../components/form/StateField"
import { EmptyState } from "../../components/feedback/EmptyState"

export function PrivacyStep(): ReactElement {
    return (
        <>
            <EmptyState
                title="It stays on this phone"
                message="No account, no tracking and no internet connection."
                illustration={<PrivacyIllustration />}
            />
            <Notice
                tone="caution"
                icon="mobile-screen"
                title="Nothing is backed up"
                message="A new phone starts empty. You can add the reminders to your calendar to keep them."
            />
            <StateField hint="Optional. It decides where you mail a renewal." />
        </>
    )
}
