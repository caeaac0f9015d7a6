import * as v from "valibot"
import { timestampSchema } from "./dates"
import { selectPathway } from "./pathway"
import { recordOwnerEntries } from "./personRecord"
import { areAnswersEqual, quizAnswersSchema, type QuizAnswers } from "./quizAnswers"
import { routeSchema, type Route } from "./route"

export const quizSessionSchema = v.object({
    ...recordOwnerEntries,
    answers: quizAnswersSchema,
    /** The route that the user continues with: the recommended one or the offered alternative. */
    route: routeSchema,
    completedAt: timestampSchema,
})
export type QuizSession = v.InferOutput<typeof quizSessionSchema>

export type QuizResult = Pick<QuizSession, "answers" | "route">

/** The recommended route comes first. Whoever can renew online can also renew by mail. */
export function listOfferedRoutes(answers: QuizAnswers): [Route, ...Route[]] {
    const { route } = selectPathway(answers)
    return route === "opr" ? ["opr", "ds82"] : [route]
}

/** Keeps the route of `previous` when it has the same answers and that route is still offered. */
export function createQuizResult(answers: QuizAnswers, previous?: QuizResult): QuizResult {
    const offeredRoutes = listOfferedRoutes(answers)
    const isRouteKept =
        previous !== undefined &&
        areAnswersEqual(previous.answers, answers) &&
        offeredRoutes.includes(previous.route)
    return { answers, route: isRouteKept ? previous.route : offeredRoutes[0] }
}
