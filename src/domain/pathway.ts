import { isKnownExpired, QUESTION_IDS, type QuizAnswers } from "./quizAnswers"
import type { Route } from "./route"

export type PathwayReason =
    | "first_passport"
    | "damaged"
    | "lost_or_stolen"
    | "limited_validity"
    | "applicant_under_16"
    | "issued_under_16"
    | "issued_15_years_ago"
    | "name_undocumented"
    | "printing_error"
    | "recent_name_change"
    | "renewable"
    | "online_eligible"
    | "online_data_change"
    | "online_under_25"
    | "online_too_early"
    | "online_too_late"
    | "online_abroad"
    | "online_travel"

export type PathwayNotice =
    | "abroad"
    | "urgent_travel"
    | "urgent_travel_abroad"
    | "expedite_needed"
    | "routine_may_be_late"
    | "report_lost_passport"
    | "ds5504_may_be_free"
    | "online_cancels_passport"
    | "parental_consent"
    | "parental_awareness"
    | "unused_validity_lost"

interface RouteDecision {
    route: Route
    reasons: PathwayReason[]
}

interface Pathway extends RouteDecision {
    notices: PathwayNotice[]
}

/** Returns the codes whose condition is true, in order. */
function selectCodes<Code>(conditions: [Code, boolean][]): Code[] {
    return conditions.filter(([, isMet]) => isMet).map(([code]) => code)
}

/** Any of these requires DS-11, even with a printing error. */
export function listConditionReasons({ passportCondition }: QuizAnswers): PathwayReason[] {
    return selectCodes<PathwayReason>([
        ["first_passport", passportCondition === "none"],
        ["damaged", passportCondition === "damaged"],
        ["lost_or_stolen", passportCondition === "lost_or_stolen"],
        ["limited_validity", passportCondition === "limited_validity"],
    ])
}

/** Lists the known answers that rule out renewal, by mail as well as online. */
export function listRenewalBlockers(answers: QuizAnswers): PathwayReason[] {
    const hasPassport = answers.passportCondition !== "none"
    return [
        ...listConditionReasons(answers),
        ...selectCodes<PathwayReason>([
            ["issued_under_16", hasPassport && answers.ageAtIssue === "under_16"],
            ["applicant_under_16", answers.currentAge === "under_16"],
            ["issued_15_years_ago", hasPassport && answers.issuePeriod === "15_years_or_more"],
            ["name_undocumented", hasPassport && answers.dataChange === "name_undocumented"],
        ]),
    ]
}

function hasOverOneYearLeft({ expiryPeriod, issuePeriod }: QuizAnswers): boolean {
    return expiryPeriod === "over_1_year_ahead" || issuePeriod === "under_1_year"
}

/** Lists the known answers that rule out online renewal of a renewable passport. */
export function listOnlineBlockers(answers: QuizAnswers): PathwayReason[] {
    const { dataChange, currentAge, expiryPeriod, residence, travelWindow } = answers
    return selectCodes<PathwayReason>([
        ["online_data_change", dataChange !== undefined && dataChange !== "none"],
        ["online_under_25", currentAge !== undefined && currentAge !== "25_or_older"],
        ["online_too_early", hasOverOneYearLeft(answers)],
        ["online_too_late", expiryPeriod === "expired_5_years_or_more"],
        ["online_abroad", residence === "abroad"],
        ["online_travel", travelWindow === "under_3_weeks" || travelWindow === "3_to_6_weeks"],
    ])
}

function decideRoute(answers: QuizAnswers): RouteDecision {
    const isCorrectable = answers.dataChange === "printing_error" && !isKnownExpired(answers)
    if (listConditionReasons(answers).length === 0 && isCorrectable) {
        return { route: "ds5504", reasons: ["printing_error"] }
    }

    const inPersonReasons = listRenewalBlockers(answers)
    if (inPersonReasons.length > 0) return { route: "ds11", reasons: inPersonReasons }

    if (answers.dataChange === "name_documented" && answers.issuePeriod === "under_1_year") {
        return { route: "ds5504", reasons: ["recent_name_change"] }
    }

    // Every question is a condition of online renewal, so a missing answer also rules it out.
    const onlineBlockers = listOnlineBlockers(answers)
    const isComplete = QUESTION_IDS.every((id) => answers[id] !== undefined)
    return isComplete && onlineBlockers.length === 0
        ? { route: "opr", reasons: ["renewable", "online_eligible"] }
        : { route: "ds82", reasons: ["renewable", ...onlineBlockers] }
}

/** False once the known answers rule out every case that DS-5504 covers. */
export function isCorrectionPossible(answers: QuizAnswers): boolean {
    const { passportCondition, dataChange = "printing_error" } = answers
    if (passportCondition === "limited_validity") return true
    return decideRoute({ ...answers, dataChange }).route === "ds5504"
}

/** `route` is the one that the user continues with. The most pressing notice comes first. */
export function listNotices(answers: QuizAnswers, route: Route): PathwayNotice[] {
    const { passportCondition, currentAge, travelWindow } = answers
    const isAbroad = answers.residence === "abroad"
    const isLost = passportCondition === "lost_or_stolen"
    return selectCodes<PathwayNotice>([
        ["abroad", isAbroad],
        ["urgent_travel_abroad", isAbroad && travelWindow === "under_3_weeks"],
        ["urgent_travel", !isAbroad && travelWindow === "under_3_weeks"],
        ["expedite_needed", !isAbroad && travelWindow === "3_to_6_weeks"],
        ["routine_may_be_late", !isAbroad && travelWindow === "6_to_10_weeks"],
        ["report_lost_passport", isLost && !isKnownExpired(answers)],
        ["ds5504_may_be_free", passportCondition === "limited_validity"],
        ["online_cancels_passport", route === "opr"],
        ["parental_consent", route === "ds11" && currentAge === "under_16"],
        ["parental_awareness", route === "ds11" && currentAge === "16_to_17"],
        ["unused_validity_lost", route === "ds82" && hasOverOneYearLeft(answers)],
    ])
}

/** Accepts partial answers: the route is "opr" only when every condition is known to hold. */
export function selectPathway(answers: QuizAnswers): Pathway {
    const decision = decideRoute(answers)
    return { ...decision, notices: listNotices(answers, decision.route) }
}
