import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../components/button/Button"
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../components/button/FloatingButton"
import { EmptyState } from "../../components/feedback/EmptyState"
import { ReminderBanner } from "../../components/feedback/ReminderBanner"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { Stack } from "../../components/layout/Stack"
import { SPACING } from "../../config/theme/metrics"
import { summarizeFamily } from "../../domain/familySummary"
import type { Profile } from "../../domain/profile"
import { useToday } from "../../hooks/useClock"
import { useProfiles } from "../../hooks/useStoredData"
import { FamilyIllustration } from "./FamilyIllustration"
import { ProfileCard } from "./ProfileCard"

// FlashList would otherwise scroll past a newly added, more urgent card.
const KEEP_SCROLL_OFFSET = { disabled: true }

function renderProfile({ item }: { item: Profile }): ReactElement {
    return <ProfileCard profile={item} />
}

export function FamilyScreen(): ReactElement {
    const navigation = useNavigation()
    const profiles = useProfiles()
    const today = useToday()

    function addProfile(): void {
        navigation.navigate("ProfileEditor", {})
    }

    if (profiles.length === 0) {
        return (
            <Screen>
                <PageTitle title="Family" />
                <EmptyState
                    illustration={<FamilyIllustration />}
                    title="Every passport, on time"
                    message="Add an expiry date to get five reminders, starting a year ahead."
                >
                    <Button label="Add your first traveller" icon="plus" onPress={addProfile} />
                    <Button
                        label="Get a first passport"
                        variant="text"
                        onPress={() =>
                            navigation.navigate("QuizResult", {
                                answers: { passportCondition: "none" },
                            })
                        }
                    />
                </EmptyState>
            </Screen>
        )
    }

    return (
        <Screen isScrollable={false}>
            <FlashList
                data={profiles}
                keyExtractor={({ id }) => id}
                renderItem={renderProfile}
                maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Stack style={styles.header}>
                        <PageTitle title="Family" subtitle={summarizeFamily(profiles, today)} />
                        {profiles.some(({ remindersOn }) => remindersOn) && <ReminderBanner />}
                    </Stack>
                }
            />
            <FloatingButton label="Add a traveller" onPress={addProfile} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
    header: { paddingVertical: SPACING.md },
})
