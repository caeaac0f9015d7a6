import type { ReactElement } from "react"
import { isForRepeatedTrips } from "../../../domain/consent/templates"
import { useToday } from "../../../hooks/useClock"
import { FormSection } from "./FormSection"
import { LetterDateField } from "./LetterDateField"
import { LetterTextField } from "./LetterTextField"
import type { LetterDraft } from "./useLetterDraft"

interface TripSectionProps {
    draft: LetterDraft
}

const SINGLE_TRIP_LABELS = {
    title: "The trip",
    icon: "plane",
    destinationHint: "Name every country they’ll visit.",
    departureDate: "Departure date",
    returnDate: "Return date",
    departureHint: "The day they leave the U.S., even if they land a day later.",
    returnHint: "The day they’re back in the U.S.",
} as const

const REPEATED_TRIP_LABELS = {
    title: "The crossings",
    icon: "car",
    destinationHint: "Canada or Mexico.",
    departureDate: "First day covered",
    returnDate: "Last day covered",
    departureHint: undefined,
    returnHint: undefined,
} as const

export function TripSection({ draft }: TripSectionProps): ReactElement {
    const today = useToday()
    const labels = isForRepeatedTrips(draft.template) ? REPEATED_TRIP_LABELS : SINGLE_TRIP_LABELS
    return (
        <FormSection title={labels.title} icon={labels.icon}>
            <LetterTextField
                name="destination"
                kind="name"
                label="Destination"
                hint={labels.destinationHint}
            />
            <LetterTextField
                name="purpose"
                kind="phrase"
                label="Purpose"
                hint="For example, vacation or visiting family."
            />
            <LetterDateField
                name="departureDate"
                label={labels.departureDate}
                hint={labels.departureHint}
            />
            <LetterDateField
                name="returnDate"
                label={labels.returnDate}
                hint={labels.returnHint}
                initialDate={draft.values.departureDate || today}
                minimumDate={today}
            />
        </FormSection>
    )
}
