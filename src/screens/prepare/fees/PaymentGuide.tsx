import type { ReactElement } from "react"
import { Notice } from "../../../components/feedback/Notice"
import { Stack } from "../../../components/layout/Stack"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { isFreeCorrection } from "../../../domain/fees"
import { OnlineSiteGuide } from "../OnlineSiteGuide"
import { CardPaymentPanel } from "./CardPaymentPanel"

interface PaymentGuideProps {
    plan: ApplicationPlan
}

/** Takes the position of the drawn check for every payment method except a check. */
export function PaymentGuide({ plan }: PaymentGuideProps): ReactElement {
    if (plan.payment === "none") {
        return (
            <Notice
                tone="success"
                title="Nothing is due"
                message={
                    isFreeCorrection(plan.route, plan.answers)
                        ? "A printing error on a valid passport is corrected free. Include no payment."
                        : "This free form is only for a printing error, a name change in a passport’s first year, or some short-term passports."
                }
            />
        )
    }
    if (plan.payment === "embassy") {
        return (
            <Notice
                icon="landmark"
                title="Pay the way your embassy asks"
                message="Each U.S. embassy has its own procedure. Check its site before you pay."
            />
        )
    }
    return (
        <Stack>
            <CardPaymentPanel
                message={
                    plan.submission === "online"
                        ? "Pay on the site by credit or debit card."
                        : "Passport agencies take credit, debit or contactless payment only."
                }
            />
            {plan.submission === "online" && <OnlineSiteGuide />}
        </Stack>
    )
}
