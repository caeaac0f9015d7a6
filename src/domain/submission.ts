import type { QuizAnswers } from "./quizAnswers"
import type { Route } from "./route"

/** Where the application is handed in. */
export type SubmissionMethod = "online" | "mail" | "facility" | "agency" | "embassy"

export type PaymentMethod = "none" | "check" | "card" | "embassy"

export function getSubmissionMethod(route: Route, answers: QuizAnswers): SubmissionMethod {
    if (route === "opr") return "online"
    if (answers.residence === "abroad") return "embassy"
    if (answers.travelWindow === "under_3_weeks") return "agency"
    return route === "ds11" ? "facility" : "mail"
}

export function getPaymentMethod(submission: SubmissionMethod, totalCents: number): PaymentMethod {
    if (totalCents === 0) return "none"
    if (submission === "embassy") return "embassy"
    return submission === "online" || submission === "agency" ? "card" : "check"
}
