import type { QuizAnswers } from "./quizAnswers"
import type { Route } from "./route"

/** Where the application is handed in. */
export type SubmissionMethod = "online" | "mail" | "facility" | "agency" | "embassy"

export function getSubmissionMethod(route: Route, answers: QuizAnswers): SubmissionMethod {
    if (route === "opr") return "online"
    if (answers.residence === "abroad") return "embassy"
    if (answers.travelWindow === "under_3_weeks") return "agency"
    return route === "ds11" ? "facility" : "mail"
}
