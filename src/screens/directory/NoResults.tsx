import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { Button } from "../../components/button/Button"
import { EmptyState } from "../../components/feedback/EmptyState"
import { SPACING } from "../../config/theme/metrics"
import contacts from "../../data/contacts.json"
import { PhoneRow } from "./PhoneRow"
import { SearchIllustration } from "./SearchIllustration"

interface NoResultsProps {
    onClear: () => void
}

export function NoResults({ onClear }: NoResultsProps): ReactElement {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
        >
            <EmptyState
                illustration={<SearchIllustration />}
                title="No destination found"
                message={`Try the country’s name, or see ${contacts.officialSite}. U.S. states and territories aren’t listed.`}
            >
                <Button label="Show all countries" variant="outline" onPress={onClear} />
            </EmptyState>
            <PhoneRow {...contacts.phones.overseasFromAbroad} hasDivider={false} />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
})
