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
import { groupByAge } from "../../domain/consent/prefill"
import type { Country } from "../../domain/country"
import { validateTripDates } from "../../domain/trip"
import { useToday } from "../../hooks/useClock"
import { clearPlannedTrip, updatePlannedTrip, usePlannedTrip } from "../../hooks/usePlannedTrip"
import { useProfiles } from "../../hooks/useStoredData"
import { RequirementCard } from "./RequirementCard"
import { TravellerRow } from "./TravellerRow"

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
    const { arrivalDate, departureDate } = usePlannedTrip()
    const errors = validateTripDates({ arrivalDate, departureDate }, today)
    const isValid = Object.keys(errors).length === 0
    const trip =
        isValid && arrivalDate && departureDate ? { country, arrivalDate, departureDate } : null
    const fieldStyle = [styles.field, { flexBasis: MIN_DATE_FIELD_WIDTH * fontScale }]
    const hasChildren = groupByAge(profiles, today).children.length > 0
    const countryName = country.name

    function openLetterTemplates(): void {
        updatePlannedTrip({ countryName })
        navigation.navigate("ConsentTemplates", {})
    }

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
                            onChange={(date) =>
                                updatePlannedTrip({ countryName, arrivalDate: date })
                            }
                        />
                    </View>
                    <View style={fieldStyle}>
                        <DateField
                            label="Leave"
                            value={departureDate}
                            minimumDate={arrivalDate ?? today}
                            error={errors.departureDate}
                            onChange={(date) =>
                                updatePlannedTrip({ countryName, departureDate: date })
                            }
                        />
                    </View>
                </Row>
                {country.isSchengen && (
                    <Text variant="caption" color="secondaryText">
                        The Schengen area is a group of European countries with one outer border.
                        Use the days you enter and leave it.
                    </Text>
                )}
                <RequirementCard country={country} trip={trip} />
            </Stack>
            {trip &&
                profiles.map((profile) => (
                    <TravellerRow key={profile.id} profile={profile} trip={trip} />
                ))}
            {trip && hasChildren && (
                <ListRow
                    icon="file-signature"
                    title="Write a consent letter"
                    detail="For a child who travels without both parents"
                    onPress={openLetterTemplates}
                />
            )}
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
                    <Button variant="text" label="Clear dates" onPress={clearPlannedTrip} />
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
