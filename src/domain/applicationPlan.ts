import type { IsoDate } from "./dates"
import type { FeeChoices } from "./feeCalculation"
import { applyOptionLocks, calculateFees, type FeeOptions, type Fees, type AgeGroup } from "./fees"
import { selectPathway } from "./pathway"
import type { PassportType, Profile } from "./profile"
import { deriveAnswers } from "./profileAnswers"
import type { QuizAnswers } from "./quizAnswers"
import type { QuizSession } from "./quizSession"
import { formatRoute, ROUTE_LABELS, type Route, type ServiceSpeed } from "./route"
import { getSubmissionMethod, type SubmissionMethod } from "./submission"

export type PaymentMethod = "none" | "check" | "card" | "embassy"

export interface PlanSources {
    profile?: Profile
    quizSession?: Pick<QuizSession, "answers" | "route">
    choices?: FeeChoices
    today: IsoDate
}

/** Values that cannot be selected, and the reason shown beside them. */
interface Restriction<Value> {
    values: Value[]
    reason: string
}

/** What one person applies for. The calculator, the checklist and the Prepare tab all show it. */
export interface ApplicationPlan extends FeeOptions {
    /** `default` is a guess, and must not be shown as the user's answer. */
    routeSource: "quiz" | "user" | "default"
    routeRestriction?: Restriction<Route>
    productRestriction?: Restriction<PassportType>
    answers: QuizAnswers
    speed: ServiceSpeed
    submission: SubmissionMethod
    payment: PaymentMethod
    fees: Fees
}

function getRouteRestriction(answers: QuizAnswers): Restriction<Route> | undefined {
    const { currentAge, residence, travelWindow } = answers
    if (currentAge === "under_16") {
        return { values: ["opr", "ds82"], reason: "Under 16 can’t renew online or by mail." }
    }
    if (currentAge === "16_to_17" || currentAge === "18_to_24") {
        return { values: ["opr"], reason: "Online renewal is for age 25 and up." }
    }
    if (residence === "abroad") {
        return { values: ["opr"], reason: "Online renewal works only from inside the U.S." }
    }
    if (travelWindow === "under_3_weeks" || travelWindow === "3_to_6_weeks") {
        return { values: ["opr"], reason: "Online renewal needs 6 weeks without travel." }
    }
    return undefined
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
    const derivedAnswers = profile ? deriveAnswers(profile, today) : {}
    const answers: QuizAnswers = {
        ...derivedAnswers,
        ...quizSession?.answers,
        // The person may have had a birthday since the quiz.
        currentAge: derivedAnswers.currentAge ?? quizSession?.answers.currentAge,
    }

    const routeRestriction = getRouteRestriction(answers)
    const savedRoute = selectAllowed([choices.route, quizSession?.route], routeRestriction)
    const route = savedRoute ?? selectPathway(answers).route
    const savedRouteSource = route === quizSession?.route ? "quiz" : "user"
    const productRestriction = getProductRestriction(route, profile?.passportType)
    const { travelWindow = "none" } = answers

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
    const { formName } = ROUTE_LABELS[route]
    if (submission === "agency") return `At a passport agency (${formName})`
    if (submission === "embassy") return `Through the embassy (${formName})`
    return formatRoute(route)
}
