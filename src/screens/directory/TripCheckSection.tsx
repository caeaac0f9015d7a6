import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Button } from "../../components/button/Button"
import { ListRow } from "../../components/cards/ListRow"
import { DateField } from "../../components/form/DateField"
import { Row } from "../../components/layout/Row"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { SPACING } from "../../config/theme/metrics"
import type { Country } from "../../domain/country"
import { validateTripDates } from "../../domain/trip"
import { useToday } from "../../hooks/useClock"
import { useProfiles } from "../../hooks/useStoredData"
import { RequirementCard } from "./RequirementCard"
import { TravellerRow } from "./TravellerRow"
import { clearTripDates, updateTripDates, useTripDates } from "./tripDatesStore"

interface TripCheckSectionProps {
    country: Country
}

/** At the default text size. A narrower field would wrap its date, so the two fields stack. */
const MIN_DATE_FIELD_WIDTH = 164

export function TripCheckSection({ country }: TripCheckSectionProps): ReactElement {
    const navigation = useNavigation()
    const { fontScale } = useWindowDimensions()
    const today = useToday()
    const profiles = useProfiles()
    const { arrivalDate, departureDate } = useTripDates()
    const errors = validateTripDates({ arrivalDate, departureDate }, today)
    const isValid = Object.keys(errors).length === 0
    const trip =
        isValid && arrivalDate && departureDate ? { country, arrivalDate, departureDate } : null
    const fieldStyle = [styles.field, { flexBasis: MIN_DATE_FIELD_WIDTH * fontScale }]

    return (
        <Section title="Can we go?">
            <Stack gap="ms">
                <Row wrap align="flex-start">
                    <View style={fieldStyle}>
                        <DateField
                            label="Arrive"
                            value={arrivalDate}
                            minimumDate={today}
                            error={errors.arrivalDate}
                            onChange={(date) => updateTripDates({ arrivalDate: date })}
                        />
                    </View>
                    <View style={fieldStyle}>
                        <DateField
                            label="Leave"
                            value={departureDate}
                            minimumDate={arrivalDate ?? today}
                            error={errors.departureDate}
                            onChange={(date) => updateTripDates({ departureDate: date })}
                        />
                    </View>
                </Row>
                {country.isSchengen && (
                    <Text variant="caption" color="secondaryText">
                        Visiting several Schengen countries? Use the days you enter and leave the
                        area.
                    </Text>
                )}
                <RequirementCard country={country} trip={trip} />
            </Stack>
            {trip &&
                profiles.map((profile) => (
                    <TravellerRow key={profile.id} profile={profile} trip={trip} />
                ))}
            {profiles.length === 0 && (
                <ListRow
                    icon="user-plus"
                    title="Add a traveller"
                    detail="Check their passport for this trip"
                    onPress={() => navigation.navigate("ProfileEditor", {})}
                />
            )}
            <Row wrap justify="space-between" style={styles.footer}>
                <Text variant="caption" color="secondaryText" style={styles.scope}>
                    This checks passport validity only, not&nbsp;visas.
                </Text>
                {(arrivalDate !== null || departureDate !== null) && (
                    <Button variant="text" label="Clear dates" onPress={clearTripDates} />
                )}
            </Row>
        </Section>
    )
}

const styles = StyleSheet.create({
    field: { flexGrow: 1, flexShrink: 1 },
    footer: { paddingTop: SPACING.sm },
    scope: { flexGrow: 1, flexBasis: 160 },
})
