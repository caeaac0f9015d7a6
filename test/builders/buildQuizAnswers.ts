import {
    QUESTION_IDS,
    quizAnswersSchema,
    type QuestionId,
    type QuizAnswers,
} from "../../src/domain/quizAnswers"

/** Without overrides, the answers meet every condition of online renewal. */
export function buildQuizAnswers(overrides: QuizAnswers = {}): QuizAnswers {
    return {
        passportCondition: "intact",
        ageAtIssue: "16_or_older",
        issuePeriod: "1_to_15_years",
        dataChange: "none",
        currentAge: "25_or_older",
        expiryPeriod: "within_1_year",
        residence: "us",
        travelWindow: "none",
        ...overrides,
    }
}

export function listAnswerValues(id: QuestionId) {
    return quizAnswersSchema.entries[id].wrapped.options
}

/** Returns the Cartesian product of all answers. `isPartial` adds "unanswered" to each question. */
export function listAnswerCombinations({ isPartial }: { isPartial: boolean }) {
    return QUESTION_IDS.reduce<QuizAnswers[]>(
        (combinations, id) =>
            combinations.flatMap((answers) => [
                ...(isPartial ? [answers] : []),
                ...listAnswerValues(id).map((value) => ({ ...answers, [id]: value })),
            ]),
        [{}],
    )
}
