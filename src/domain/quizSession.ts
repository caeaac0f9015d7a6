import * as v from "valibot"
import { timestampSchema, type IsoDate } from "./dates"
import { selectPathway } from "./pathway"
import { recordOwnerEntries } from "./personRecord"
import type { Profile } from "./profile"
import { deriveAnswers } from "./profileAnswers"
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

function selectOfferedRoute(answers: QuizAnswers, preferredRoute: Route | undefined): Route {
    const offeredRoutes = listOfferedRoutes(answers)
    return offeredRoutes.find((route) => route === preferredRoute) ?? offeredRoutes[0]
}

/** Keeps the route of `previous` when it has the same answers and that route is still offered. */
export function createQuizResult(answers: QuizAnswers, previous?: QuizResult): QuizResult {
    const isRepeated = previous !== undefined && areAnswersEqual(previous.answers, answers)
    return { answers, route: selectOfferedRoute(answers, isRepeated ? previous.route : undefined) }
}

/** Applies the birthdays and passport anniversaries up to `today`, which can change the route. */
export function refreshQuizResult(
    result: QuizResult,
    profile: Profile | undefined,
    today: IsoDate,
): QuizResult {
    if (!profile) return result
    const answers = { ...result.answers, ...deriveAnswers(profile, today) }
    return { answers, route: selectOfferedRoute(answers, result.route) }
}
