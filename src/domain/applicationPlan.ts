import type { IsoDate } from "./dates"
import type { FeeChoices } from "./feeCalculation"
import { applyOptionLocks, calculateFees, type FeeOptions, type Fees, type AgeGroup } from "./fees"
import {
    isCorrectionPossible,
    listOnlineBlockers,
    listRenewalBlockers,
    selectPathway,
} from "./pathway"
import { REASON_TEXT } from "./pathwayText"
import type { PassportType, Profile } from "./profile"
import { deriveAnswers } from "./profileAnswers"
import type { QuizAnswers } from "./quizAnswers"
import { refreshQuizResult, type QuizResult } from "./quizSession"
import { formatRoute, type Route, type ServiceSpeed } from "./route"
import { getSubmissionMethod, type SubmissionMethod } from "./submission"

export type PaymentMethod = "none" | "check" | "card" | "embassy"

export interface PlanSources {
    profile?: Profile
    quizSession?: QuizResult
    choices?: FeeChoices
    today: IsoDate
}

/** Values that cannot be selected, and the reason shown beside them. */
interface Restriction<Value> {
    values: Value[]
    reason: string | undefined
}

/** What one person applies for. The calculator, the checklist and the Prepare tab all show it. */
export interface ApplicationPlan extends FeeOptions {
    /** `default` is a guess, and must not be shown as the user's answer. */
    routeSource: "quiz" | "user" | "default"
    quizRoute: Route | undefined
    routeRestriction: Restriction<Route>
    productRestriction?: Restriction<PassportType>
    answers: QuizAnswers
    speed: ServiceSpeed
    submission: SubmissionMethod
    payment: PaymentMethod
    fees: Fees
}

function getRouteRestriction(answers: QuizAnswers): Restriction<Route> {
    const [renewalBlocker] = listRenewalBlockers(answers)
    const blocker = renewalBlocker ?? listOnlineBlockers(answers)[0]
    const values: Route[] = []
    if (blocker) values.push("opr")
    if (renewalBlocker) values.push("ds82")
    if (!isCorrectionPossible(answers)) values.push("ds5504")
    return { values, reason: blocker && REASON_TEXT[blocker] }
}

function getProductRestriction(
    route: Route,
    heldProduct: PassportType | undefined,
): Restriction<PassportType> | undefined {
    if (route !== "opr" || heldProduct === undefined || heldProduct === "both") return undefined
    const otherProduct = heldProduct === "book" ? "card" : "book"
    return {
        values: [otherProduct],
        reason: `To get only a ${otherProduct}, renew by mail.`,
    }
}

/** Returns the first of `candidates` that is defined and not restricted. */
function selectAllowed<Value>(
    candidates: (Value | undefined)[],
    restriction: Restriction<Value> | undefined,
): Value | undefined {
    return candidates.find((value) => value !== undefined && !restriction?.values.includes(value))
}

function getKnownAgeGroup({ currentAge }: QuizAnswers): AgeGroup | undefined {
    if (currentAge === undefined) return undefined
    return currentAge === "under_16" ? "under_16" : "adult"
}

function getPaymentMethod(submission: SubmissionMethod, totalCents: number): PaymentMethod {
    if (totalCents === 0) return "none"
    if (submission === "embassy") return "embassy"
    return submission === "online" || submission === "agency" ? "card" : "check"
}

/** Each input is the user's choice, else the quiz's result, else a default from the profile. */
export function getApplicationPlan({
    profile,
    quizSession,
    choices = {},
    today,
}: PlanSources): ApplicationPlan {
    const result = quizSession && refreshQuizResult(quizSession, profile, today)
    const answers = result?.answers ?? (profile ? deriveAnswers(profile, today) : {})
    const { currentAge, residence, travelWindow = "none" } = answers

    // Without a profile the calculator can be in use for another passport than the quiz was.
    const routeRestriction = getRouteRestriction(
        profile ? answers : { currentAge, residence, travelWindow },
    )
    const savedRoute = selectAllowed([choices.route, result?.route], routeRestriction)
    const route = savedRoute ?? selectPathway(answers).route
    const savedRouteSource = route === result?.route ? "quiz" : "user"
    const productRestriction = getProductRestriction(route, profile?.passportType)

    const options = applyOptionLocks(
        {
            route,
            ageGroup: getKnownAgeGroup(answers) ?? choices.ageGroup ?? "adult",
            product:
                selectAllowed([choices.product, profile?.passportType], productRestriction) ??
                "book",
            // Routine service can take 10 weeks, and expedited service with slow mail 7.
            expedited: choices.expedited ?? travelWindow !== "none",
            fastReturn: choices.fastReturn ?? travelWindow === "3_to_6_weeks",
        },
        answers,
    )
    const fees = calculateFees(options, answers)
    const submission = getSubmissionMethod(route, answers)

    return {
        ...options,
        routeSource: savedRoute ? savedRouteSource : "default",
        quizRoute: result?.route,
        routeRestriction,
        productRestriction,
        answers,
        speed: options.expedited ? "expedited" : "standard",
        submission,
        payment: getPaymentMethod(submission, fees.totalCents),
        fees,
    }
}

/** Like `formatRoute`, but never says "by mail" to someone who must not mail the form. */
export function formatPlanRoute({ route, submission }: ApplicationPlan): string {
    if (submission === "agency") return formatRoute(route, "At a passport agency")
    if (submission === "embassy") return formatRoute(route, "Through the embassy")
    return formatRoute(route)
}
