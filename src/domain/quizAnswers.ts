import * as v from "valibot"

export const quizAnswersSchema = v.partial(
    v.object({
        passportCondition: v.picklist([
            "none",
            "intact",
            "damaged",
            "lost_or_stolen",
            "limited_validity",
        ]),
        ageAtIssue: v.picklist(["under_16", "16_or_older"]),
        issuePeriod: v.picklist(["under_1_year", "1_to_15_years", "15_years_or_more"]),
        dataChange: v.picklist(["none", "name_documented", "name_undocumented", "printing_error"]),
        currentAge: v.picklist(["under_16", "16_to_17", "18_to_24", "25_or_older"]),
        expiryPeriod: v.picklist([
            "over_1_year_ahead",
            "within_1_year",
            "expired_under_5_years",
            "expired_5_years_or_more",
        ]),
        residence: v.picklist(["us", "abroad"]),
        travelWindow: v.picklist(["under_3_weeks", "3_to_6_weeks", "6_to_10_weeks", "none"]),
    }),
)
export type QuizAnswers = v.InferOutput<typeof quizAnswersSchema>

export type QuestionId = keyof QuizAnswers
export type AnswerValue<Id extends QuestionId = QuestionId> = NonNullable<QuizAnswers[Id]>

export const QUESTION_IDS = v.keyof(quizAnswersSchema).options

/** False while the answers leave it open. No passport is valid for 15 years. */
export function isKnownExpired({ expiryPeriod, issuePeriod }: QuizAnswers): boolean {
    return (
        expiryPeriod === "expired_under_5_years" ||
        expiryPeriod === "expired_5_years_or_more" ||
        issuePeriod === "15_years_or_more"
    )
}

export function areAnswersEqual(first: QuizAnswers, second: QuizAnswers): boolean {
    return QUESTION_IDS.every((id) => first[id] === second[id])
}
