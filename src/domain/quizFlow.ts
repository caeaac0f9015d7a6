import {
    isCorrectionPossible,
    listConditionReasons,
    listOnlineBlockers,
    selectPathway,
} from "./pathway"
import { isKnownExpired, type AnswerValue, type QuestionId, type QuizAnswers } from "./quizAnswers"

/** In asking order. `dataChange` precedes the ages, so a child's printing error is reachable. */
const QUESTION_ORDER: QuestionId[] = [
    "passportCondition",
    "dataChange",
    "ageAtIssue",
    "issuePeriod",
    "currentAge",
    "expiryPeriod",
    "residence",
    "travelWindow",
]

/** These affect the fee, the notices or the checklist even where they cannot affect the route. */
const DETAIL_IDS: QuestionId[] = [
    "currentAge",
    "residence",
    "travelWindow",
    "passportCondition",
    "dataChange",
]

/** The issue date matters for the 15-year limit and for a name change within the first year. */
function isIssuePeriodRelevant({ expiryPeriod, dataChange }: QuizAnswers): boolean {
    if (expiryPeriod === "over_1_year_ahead") {
        return dataChange === undefined || dataChange === "name_documented"
    }
    return expiryPeriod === undefined || expiryPeriod === "expired_5_years_or_more"
}

/** Lists, in asking order, the questions on which the route can still depend. */
function listRelevantQuestions(answers: QuizAnswers): QuestionId[] {
    if (listConditionReasons(answers).length > 0) return []

    if (answers.dataChange === "printing_error" && !isKnownExpired(answers)) {
        return answers.expiryPeriod === undefined
            ? ["passportCondition", "expiryPeriod", "ageAtIssue", "issuePeriod"]
            : ["passportCondition"]
    }

    if (selectPathway(answers).route === "ds11") {
        // Only a printing error on an unexpired passport can still avoid DS-11.
        return isCorrectionPossible(answers) ? ["passportCondition", "dataChange"] : []
    }

    if (listOnlineBlockers(answers).length === 0) return QUESTION_ORDER
    const paperQuestions: QuestionId[] = ["passportCondition", "dataChange", "ageAtIssue"]
    if (!isIssuePeriodRelevant(answers)) return paperQuestions
    // The expiry date is needed only if the answer to dataChange is a printing error.
    return answers.dataChange === undefined
        ? [...paperQuestions, "issuePeriod", "expiryPeriod"]
        : [...paperQuestions, "issuePeriod"]
}

interface QuizProgress {
    /** The answered questions, then the most that can still follow. */
    questionIds: QuestionId[]
    /** The known answers and the responses to `questionIds`. Other responses are discarded. */
    answers: QuizAnswers
    /** True once the route is certain. */
    isComplete: boolean
}

/** Replays `responses` from the first question. Questions in `knownAnswers` are never asked. */
export function getQuizProgress(knownAnswers: QuizAnswers, responses: QuizAnswers): QuizProgress {
    const openIds = listRelevantQuestions(knownAnswers).filter(
        (id) => knownAnswers[id] === undefined,
    )
    const [nextId] = openIds
    if (nextId === undefined || responses[nextId] === undefined) {
        return { questionIds: openIds, answers: knownAnswers, isComplete: nextId === undefined }
    }
    const progress = getQuizProgress({ ...knownAnswers, [nextId]: responses[nextId] }, responses)
    return { ...progress, questionIds: [nextId, ...progress.questionIds] }
}

/** False when `value` contradicts another answer. */
export function isAnswerPossible(
    id: QuestionId,
    value: AnswerValue,
    { ageAtIssue, expiryPeriod }: QuizAnswers,
): boolean {
    switch (id) {
        case "passportCondition":
            return value !== "none" || expiryPeriod === undefined
        case "currentAge":
            return value !== "under_16" || ageAtIssue !== "16_or_older"
        case "issuePeriod":
            if (value === "under_1_year") return !isKnownExpired({ expiryPeriod })
            return value !== "15_years_or_more" || expiryPeriod !== "over_1_year_ahead"
        default:
            return true
    }
}

/** Lists what the result must still ask after a quiz that stopped early. */
export function listMissingDetails(answers: QuizAnswers): QuestionId[] {
    const isFirstPassport = answers.passportCondition === "none"
    return DETAIL_IDS.filter(
        (id) => answers[id] === undefined && !(isFirstPassport && id === "dataChange"),
    )
}
