import { listNotices, selectPathway } from "../../src/domain/pathway"
import type { QuizAnswers } from "../../src/domain/quizAnswers"
import { buildQuizAnswers, listAnswerCombinations } from "../builders/buildQuizAnswers"

const CASES = listAnswerCombinations({ isPartial: true }).map((answers) => ({
    answers,
    ...selectPathway(answers),
}))
type Case = (typeof CASES)[number]

/** Asserts `holds` for every complete or partial combination that `applies` selects. */
function expectInvariant(applies: (item: Case) => boolean, holds: (item: Case) => boolean) {
    const selectedCases = CASES.filter(applies)
    expect(selectedCases.length).toBeGreaterThan(0)
    expect(selectedCases.find((item) => !holds(item))).toBeUndefined()
}

function isExpired({ expiryPeriod, issuePeriod }: QuizAnswers) {
    return Boolean(expiryPeriod?.startsWith("expired")) || issuePeriod === "15_years_or_more"
}

function isUsable({ passportCondition = "intact" }: QuizAnswers) {
    return passportCondition === "intact"
}

function hasCorrectableError(answers: QuizAnswers) {
    return isUsable(answers) && answers.dataChange === "printing_error" && !isExpired(answers)
}

function isRenewable(answers: QuizAnswers) {
    return (
        isUsable(answers) &&
        answers.ageAtIssue !== "under_16" &&
        answers.currentAge !== "under_16" &&
        answers.issuePeriod !== "15_years_or_more" &&
        answers.dataChange !== "name_undocumented"
    )
}

describe("over every complete and partial combination of answers", () => {
    test("exactly four combinations renew online", () => {
        const onlineAnswers = CASES.filter(({ route }) => route === "opr").map(
            ({ answers }) => answers,
        )
        expect(onlineAnswers).toEqual([
            buildQuizAnswers({ expiryPeriod: "within_1_year", travelWindow: "6_to_10_weeks" }),
            buildQuizAnswers({ expiryPeriod: "within_1_year", travelWindow: "none" }),
            buildQuizAnswers({
                expiryPeriod: "expired_under_5_years",
                travelWindow: "6_to_10_weeks",
            }),
            buildQuizAnswers({ expiryPeriod: "expired_under_5_years", travelWindow: "none" }),
        ])
    })

    test("a missing, damaged, lost or limited passport gives DS-11", () => {
        expectInvariant(
            ({ answers }) => !isUsable(answers),
            ({ route }) => route === "ds11",
        )
    })

    test("a printing error on an unexpired passport gives DS-5504 at any age", () => {
        expectInvariant(
            ({ answers }) => hasCorrectableError(answers),
            ({ route }) => route === "ds5504",
        )
    })

    test("any other passport that cannot be renewed gives DS-11", () => {
        expectInvariant(
            ({ answers }) => !isRenewable(answers) && !hasCorrectableError(answers),
            ({ route }) => route === "ds11",
        )
    })

    test("a renewable passport never gives DS-11", () => {
        expectInvariant(
            ({ answers }) => isRenewable(answers),
            ({ route }) => route !== "ds11",
        )
    })

    test("apart from an error, DS-5504 means a documented name change in the first year", () => {
        expectInvariant(
            ({ answers }) => isRenewable(answers) && !hasCorrectableError(answers),
            ({ answers, route }) =>
                (route === "ds5504") ===
                (answers.dataChange === "name_documented" &&
                    answers.issuePeriod === "under_1_year"),
        )
    })

    test("every route has a reason", () => {
        expectInvariant(
            () => true,
            ({ reasons }) => reasons.length > 0,
        )
    })

    test("residence abroad leads with the embassy", () => {
        expectInvariant(
            ({ answers }) => answers.residence === "abroad",
            ({ notices }) => notices[0] === "abroad",
        )
    })

    test("travel in under 3 weeks leads with the agency, unless abroad", () => {
        expectInvariant(
            ({ answers }) =>
                answers.travelWindow === "under_3_weeks" && answers.residence !== "abroad",
            ({ notices }) => notices[0] === "urgent_travel",
        )
    })

    test("someone abroad is never sent to an agency", () => {
        expectInvariant(
            ({ answers }) => answers.residence === "abroad",
            ({ notices }) => !notices.includes("urgent_travel"),
        )
    })

    test("only online renewal warns that it cancels the old passport", () => {
        expectInvariant(
            () => true,
            ({ route, notices }) =>
                notices.includes("online_cancels_passport") === (route === "opr"),
        )
    })
})

test.each<[QuizAnswers, string]>([
    [{ dataChange: "name_documented" }, "online_data_change"],
    [{ currentAge: "18_to_24" }, "online_under_25"],
    [{ expiryPeriod: "over_1_year_ahead" }, "online_too_early"],
    [{ expiryPeriod: "expired_5_years_or_more" }, "online_too_late"],
    [{ residence: "abroad" }, "online_abroad"],
    [{ travelWindow: "3_to_6_weeks" }, "online_travel"],
])("%j gives DS-82 with the reason %s", (overrides, reason) => {
    expect(selectPathway(buildQuizAnswers(overrides))).toMatchObject({
        route: "ds82",
        reasons: ["renewable", reason],
    })
})

test.each<[QuizAnswers, string[]]>([
    [{ passportCondition: "limited_validity" }, ["ds5504_may_be_free"]],
    [{ passportCondition: "lost_or_stolen" }, ["report_lost_passport"]],
    [{ passportCondition: "lost_or_stolen", expiryPeriod: "expired_under_5_years" }, []],
    [{ passportCondition: "none", currentAge: "under_16" }, ["parental_consent"]],
    [{ ageAtIssue: "under_16", currentAge: "16_to_17" }, ["parental_awareness"]],
    [{ travelWindow: "3_to_6_weeks" }, ["expedite_needed"]],
    [{ travelWindow: "6_to_10_weeks" }, ["routine_may_be_late"]],
    [{ travelWindow: "under_3_weeks", residence: "abroad" }, ["abroad", "urgent_travel_abroad"]],
    [{ expiryPeriod: "over_1_year_ahead" }, ["unused_validity_lost"]],
])("%j has the notices %j", (answers, notices) => {
    expect(selectPathway(answers).notices).toEqual(notices)
})

test("choosing mail over online removes the cancellation warning", () => {
    expect(listNotices(buildQuizAnswers(), "ds82")).toEqual([])
})
