import { useRef, type ReactElement } from "react"
import { StyleSheet, View, type ScrollView } from "react-native"
import { Button } from "../../components/button/Button"
import { PageTitle } from "../../components/layout/PageTitle"
import { Row } from "../../components/layout/Row"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { SPACING } from "../../config/theme/metrics"
import contacts from "../../data/contacts.json"
import { getCountry } from "../../domain/countries"
import { useFormats } from "../../hooks/useFormats"
import { useReducedMotion } from "../../hooks/useReducedMotion"
import type { DirectoryScreenProps } from "../../navigation/routes"
import { EmergencyContacts } from "./EmergencyContacts"
import { Flag } from "./Flag"
import { RuleSummary } from "./RuleSummary"
import { TripCheckSection } from "./TripCheckSection"

export function CountryDetailScreen({
    route,
}: DirectoryScreenProps<"CountryDetail">): ReactElement {
    const country = getCountry(route.params.iso2)
    const { formatDate } = useFormats()
    const isMotionReduced = useReducedMotion()
    const scrollRef = useRef<ScrollView>(null)
    const tripCheckOffset = useRef(0)
    const contactsOffset = useRef(0)

    function scrollToOffset(y: number): void {
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
    }

    return (
        <Screen
            scrollRef={scrollRef}
            header={
                <ScreenHeader
                    action={
                        <Button
                            variant="text"
                            icon="phone"
                            label="Emergency"
                            accessibilityLabel="Show emergency contacts"
                            onPress={() => scrollToOffset(contactsOffset.current)}
                        />
                    }
                />
            }
        >
            <Stack
                gap="lg"
                onLayout={({ nativeEvent }) => {
                    contactsOffset.current = nativeEvent.layout.height + SPACING.lg
                }}
            >
                <Stack
                    onLayout={({ nativeEvent }) => {
                        tripCheckOffset.current = nativeEvent.layout.height + SPACING.lg
                    }}
                >
                    <Row wrap gap="ms">
                        <Flag iso2={country.iso2} isLarge />
                        <View style={styles.title}>
                            <PageTitle
                                title={country.name}
                                subtitle={country.isSchengen ? "Schengen area" : undefined}
                            />
                        </View>
                    </Row>
                    <RuleSummary country={country} />
                </Stack>
                <TripCheckSection
                    country={country}
                    onDatesChosen={() => scrollToOffset(tripCheckOffset.current)}
                />
            </Stack>
            <EmergencyContacts country={country} />
            <Text variant="caption" color="secondaryText">
                {`State Department data as of ${formatDate(country.sourceDate)}. Rules and numbers change, so confirm at ${contacts.officialSite} before you book.`}
            </Text>
        </Screen>
    )
}

const styles = StyleSheet.create({
    title: { maxWidth: "100%" },
})
