import type { ReactElement } from "react"
import { Section } from "../../../components/layout/Section"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { AbroadCard } from "../AbroadCard"
import { OnlineSiteCard } from "../OnlineSiteCard"
import { UrgentTravelCard } from "../UrgentTravelCard"
import { AddressCard } from "./AddressCard"
import { AppointmentSteps } from "./AppointmentSteps"
import { VENUE_COPY } from "./venueCopy"

interface VenueSectionProps {
    plan: ApplicationPlan
}

/** The end of a checklist: where the application goes. */
export function VenueSection({ plan }: VenueSectionProps): ReactElement {
    const { venue } = plan
    return (
        <Section title={VENUE_COPY[venue].destinationTitle}>
            {venue === "mail" && <AddressCard plan={plan} />}
            {venue === "online" && <OnlineSiteCard />}
            {venue === "facility" && <AppointmentSteps isChild={plan.ageGroup === "under_16"} />}
            {venue === "agency" && <UrgentTravelCard />}
            {venue === "embassy" && <AbroadCard />}
        </Section>
    )
}
