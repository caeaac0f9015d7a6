import type { IconName } from "../../components/typography/Icon"
import { formatPlanRoute } from "../../domain/applicationPlan"
import { countChecks, PHOTO_CHECKS } from "../../domain/photo/draft"
import type { PrepareStep } from "../../domain/prepareSteps"
import { ROUTE_LABELS } from "../../domain/route"
import { SUBMISSION_COPY } from "./checklist/submissionCopy"
import type { Application } from "../../hooks/useApplication"

export const STEP_COPY: Record<
    PrepareStep,
    { title: string; icon: IconName; actionLabel: string }
> = {
    route: { title: "Route", icon: "signs-post", actionLabel: "Find your route" },
    fee: { title: "Fee", icon: "money-check-dollar", actionLabel: "Work out the fee" },
    photo: { title: "Photo", icon: "camera", actionLabel: "Get the photo" },
    checklist: { title: "Checklist", icon: "list-check", actionLabel: "Open the checklist" },
}

type FormatMoney = (amountCents: number) => string

function describeRoute({ plan }: Application, isDone: boolean): string {
    if (isDone) return formatPlanRoute(plan)
    return plan.quizRoute ? "A few details are left" : "Online, by mail or in person?"
}

function describeFee({ plan }: Application, formatMoney: FormatMoney): string {
    const { totalCents, facilityFeeCents } = plan.fees
    const parts = [totalCents === 0 ? "Nothing is due" : formatMoney(totalCents)]
    if (plan.expedited) parts.push(", expedited")
    if (facilityFeeCents > 0) parts.push(`, plus a ${formatMoney(facilityFeeCents)} facility fee`)
    if (plan.routeSource === "default") {
        parts.push(` if you ${ROUTE_LABELS[plan.route].title.toLowerCase()}`)
    }
    return parts.join("")
}

function describePhoto({ draft }: Application, isDone: boolean): string {
    if (isDone) return "Photo ready"
    if (!draft) return "Frame it right with the camera guide"
    return `${countChecks(draft, "pass")} of ${PHOTO_CHECKS.length} checks passed`
}

function describeChecklist({ plan, checklist }: Application): string {
    if (checklist.isReady) return SUBMISSION_COPY[plan.submission].readyTitle
    if (checklist.doneCount === 0) return "What to gather and where it goes"
    return `${checklist.doneCount} of ${checklist.items.length} ready`
}

/** Returns the result of a step so far, or what the step is for. */
export function describeStep(
    step: PrepareStep,
    isDone: boolean,
    application: Application,
    formatMoney: FormatMoney,
): string {
    switch (step) {
        case "route":
            return describeRoute(application, isDone)
        case "fee":
            return isDone
                ? describeFee(application, formatMoney)
                : "The exact amount and how to pay it"
        case "photo":
            return describePhoto(application, isDone)
        case "checklist":
            return describeChecklist(application)
    }
}
