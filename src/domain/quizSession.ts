import * as v from "valibot"
import { timestampSchema } from "./dates"
import { recordOwnerEntries } from "./personRecord"
import { quizAnswersSchema } from "./quizAnswers"
import { routeSchema } from "./route"

export const quizSessionSchema = v.object({
    ...recordOwnerEntries,
    answers: quizAnswersSchema,
    /** The route that the user continues with: the recommended one or the offered alternative. */
    route: routeSchema,
    completedAt: timestampSchema,
})
export type QuizSession = v.InferOutput<typeof quizSessionSchema>
