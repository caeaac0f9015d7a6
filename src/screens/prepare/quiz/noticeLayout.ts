import { listNotices, type PathwayNotice } from "../../../domain/pathway"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { listMissingDetails } from "../../../domain/quizFlow"
import type { QuizResult } from "../../../domain/quizSession"
import { getSubmissionMethod } from "../../../domain/submission"

/** True when an agency or an embassy replaces the route's usual way of applying. */
export function isRedirected({ route, answers }: QuizResult): boolean {
    const submission = getSubmissionMethod(route, answers)
    return submission === "agency" || submission === "embassy"
}

export function isRedirectionFinal(result: QuizResult): boolean {
    return isRedirected(result) && listMissingDetails(result.answers).length === 0
}

/**
 * A notice that a detail adds goes below the detail controls, so that they do not move while in
 * use. Once every detail is answered, the notices of a redirection lead the result.
 */
export function splitNotices(
    initialAnswers: QuizAnswers,
    result: QuizResult,
): { leadingNotices: PathwayNotice[]; addedNotices: PathwayNotice[] } {
    const notices = listNotices(result.answers, result.route)
    if (isRedirectionFinal(result)) return { leadingNotices: notices, addedNotices: [] }
    const initialNotices = listNotices(initialAnswers, result.route)
    return {
        leadingNotices: notices.filter((notice) => initialNotices.includes(notice)),
        addedNotices: notices.filter((notice) => !initialNotices.includes(notice)),
    }
}
