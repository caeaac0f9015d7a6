import type { ReactElement } from "react"
import { Card } from "../../components/cards/Card"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { isCountedFromArrival, type Country } from "../../domain/country"
import { getRequiredExpiryDate, type Trip } from "../../domain/trip"
import { useFormats } from "../../hooks/useFormats"
import { TripTimeline } from "./TripTimeline"

interface RequirementCardProps {
    country: Country
    /** Null until both dates are chosen and valid. */
    trip: Trip | null
}

export function RequirementCard({ country, trip }: RequirementCardProps): ReactElement {
    const { formatDate } = useFormats()
    const requiredExpiryDate = trip && getRequiredExpiryDate(trip)
    const endsAtDeparture = requiredExpiryDate === trip?.departureDate
    const hasKnownRule = country.validityMonths !== null

    return (
        <Card tone="primary">
            {requiredExpiryDate === null ? (
                <Text variant="detail">
                    Choose your dates to check every passport in the family.
                </Text>
            ) : (
                <Stack gap="xxs" accessible aria-live="polite">
                    <Text variant="detail">
                        {hasKnownRule
                            ? "Passports must be valid through"
                            : "Passports must be valid at least through"}
                    </Text>
                    <Text variant="heading">{formatDate(requiredExpiryDate)}</Text>
                </Stack>
            )}
            {hasKnownRule && (
                <TripTimeline
                    monthCount={endsAtDeparture ? 0 : (country.validityMonths ?? 0)}
                    isFromArrival={isCountedFromArrival(country)}
                />
            )}
        </Card>
    )
}
