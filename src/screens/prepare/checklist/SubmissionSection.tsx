import type { ReactElement } from "react"
import { Section } from "../../../components/layout/Section"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { AbroadCard } from "../AbroadCard"
import { OnlineSiteGuide } from "../OnlineSiteGuide"
import { UrgentTravelCard } from "../UrgentTravelCard"
import { AddressCard } from "./AddressCard"
import { AppointmentSteps } from "./AppointmentSteps"
import { SUBMISSION_COPY } from "./submissionCopy"

interface SubmissionSectionProps {
    plan: ApplicationPlan
}

/** The end of a checklist: where the application goes. */
export function SubmissionSection({ plan }: SubmissionSectionProps): ReactElement {
    const { submission } = plan
    return (
        <Section title={SUBMISSION_COPY[submission].destinationTitle}>
            {submission === "mail" && <AddressCard plan={plan} />}
            {submission === "online" && <OnlineSiteGuide />}
            {submission === "facility" && (
                <AppointmentSteps isChild={plan.ageGroup === "under_16"} />
            )}
            {submission === "agency" && <UrgentTravelCard />}
            {submission === "embassy" && <AbroadCard />}
        </Section>
    )
}
