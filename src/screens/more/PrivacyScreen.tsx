import { useState, type ReactElement } from "react"
import { ListRow } from "../../components/cards/ListRow"
import { CalendarSheet } from "../../components/feedback/CalendarSheet"
import { EmptyState } from "../../components/feedback/EmptyState"
import { Notice } from "../../components/feedback/Notice"
import { PrivacyIllustration } from "../../components/feedback/PrivacyIllustration"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Section } from "../../components/layout/Section"
import { useProfiles } from "../../hooks/useStoredData"

export function PrivacyScreen(): ReactElement {
    const profiles = useProfiles()
    const [isCalendarOpen, setIsCalendarOpen] = useState(false)
    return (
        <Screen header={<ScreenHeader title="Privacy" />}>
            <EmptyState
                illustration={<PrivacyIllustration />}
                title="It all stays on this phone"
                message="No account, tracking or internet. Nothing leaves unless you share, print or copy it."
            />
            <Notice
                tone="caution"
                icon="mobile-screen"
                title="Nothing is backed up"
                message="A new phone starts empty, and removing the app erases everything. A calendar can keep your dates."
                action={{ label: "Add to my calendar", onPress: () => setIsCalendarOpen(true) }}
            />
            <Section title="What RenewBy asks for">
                <ListRow
                    icon="bell"
                    title="Notifications"
                    detail="For reminders, with no name or number"
                />
                <ListRow
                    icon="camera"
                    title="Camera"
                    detail="For passport photos, with no location"
                />
                <ListRow
                    icon="image"
                    title="Adding to Photos"
                    detail="RenewBy sees only a photo that you pick"
                    hasDivider={false}
                />
            </Section>
            {isCalendarOpen && (
                <CalendarSheet profiles={profiles} onClose={() => setIsCalendarOpen(false)} />
            )}
        </Screen>
    )
}
