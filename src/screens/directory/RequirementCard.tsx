import type { ReactElement } from "react"
import { Card } from "../../components/cards/Card"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { isCountedFromArrival, type Country } from "../../domain/country"
import type { Profile } from "../../domain/profile"
import { getRequiredExpiryDate, type Trip } from "../../domain/trip"
import { useFormats } from "../../hooks/useFormats"
import { describeOutcome } from "./travellerText"
import { TripTimeline } from "./TripTimeline"

interface RequirementCardProps {
    country: Country
    /** Null until both dates are chosen and valid. */
    trip: Trip | null
    profiles: Profile[]
}

const NO_BREAK_SPACE = "\u00a0"

export function RequirementCard({ country, trip, profiles }: RequirementCardProps): ReactElement {
    const { formatDate } = useFormats()
    const endsAtDeparture = trip !== null && getRequiredExpiryDate(trip) === trip.departureDate
    const hasKnownRule = country.validityMonths !== null

    return (
        <Card tone="primary">
            {trip === null ? (
                <Text variant="detail">
                    Choose your dates to check every passport in the family.
                </Text>
            ) : (
                <Stack gap="xxs" accessible aria-live="polite">
                    {profiles.length > 0 && (
                        <Text variant="heading">{describeOutcome(profiles, trip)}</Text>
                    )}
                    <Text variant="detail">
                        {hasKnownRule
                            ? `For ${country.name}, passports must be valid through `
                            : `${country.validityNote} Passports must be valid at least through `}
                        <Text variant="detailStrong">
                            {formatDate(getRequiredExpiryDate(trip)).replaceAll(
                                " ",
                                NO_BREAK_SPACE,
                            )}
                        </Text>
                        .
                    </Text>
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
