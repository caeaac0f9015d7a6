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
import { validateTripDates, type TripDates } from "../../domain/trip"
import { useToday } from "../../hooks/useClock"
import { clearPlannedTrip, updatePlannedTrip, usePlannedTrip } from "../../hooks/usePlannedTrip"
import { useProfiles } from "../../hooks/useStoredData"
import { RequirementCard } from "./RequirementCard"
import { TravellerRow } from "./TravellerRow"

interface TripCheckSectionProps {
    country: Country
    /** Called on each date change that leaves both dates set. */
    onDatesChosen: () => void
}

/** At the default text size. A narrower column would wrap a date, so the columns stack. */
const MIN_COLUMN_WIDTH = 164

export function TripCheckSection({ country, onDatesChosen }: TripCheckSectionProps): ReactElement {
    const navigation = useNavigation()
    const { fontScale } = useWindowDimensions()
    const today = useToday()
    const profiles = useProfiles()
    const { arrivalDate, departureDate } = usePlannedTrip()
    const errors = validateTripDates({ arrivalDate, departureDate }, today)
    const isValid = Object.keys(errors).length === 0
    const trip =
        isValid && arrivalDate && departureDate ? { country, arrivalDate, departureDate } : null
    const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]
    const hasChildren = groupByAge(profiles, today).children.length > 0

    function changeDates(dates: TripDates): void {
        updatePlannedTrip({ ...dates, countryName: country.name })
        // By the next frame, the picker has closed and the results are rendered.
        if (dates.arrivalDate && dates.departureDate) requestAnimationFrame(onDatesChosen)
    }

    function openLetterTemplates(): void {
        updatePlannedTrip({ countryName: country.name })
        navigation.navigate("ConsentTemplates", {})
    }

    return (
        <Section title="Can we go?">
            <Stack gap="ms">
                <Row wrap align="flex-start">
                    <View style={columnStyle}>
                        <DateField
                            label="Arrive"
                            value={arrivalDate}
                            minimumDate={today}
                            error={errors.arrivalDate}
                            onChange={(date) => changeDates({ arrivalDate: date, departureDate })}
                        />
                    </View>
                    <View style={columnStyle}>
                        <DateField
                            label="Leave"
                            value={departureDate}
                            minimumDate={arrivalDate ?? today}
                            error={errors.departureDate}
                            onChange={(date) => changeDates({ arrivalDate, departureDate: date })}
                        />
                    </View>
                </Row>
                {country.isSchengen && (
                    <Text variant="caption" color="secondaryText">
                        The Schengen area is a group of European countries with one outer border.
                        Use the days you enter and leave it.
                    </Text>
                )}
                <RequirementCard country={country} trip={trip} profiles={profiles} />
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
                <Text variant="caption" color="secondaryText" style={columnStyle}>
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
    column: { flexGrow: 1, flexShrink: 1 },
    footer: { paddingTop: SPACING.sm },
})
