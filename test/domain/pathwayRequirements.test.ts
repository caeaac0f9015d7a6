import { listRequirements } from "../../src/domain/pathwayRequirements"
import type { QuizAnswers } from "../../src/domain/quizAnswers"
import { createQuizResult } from "../../src/domain/quizSession"
import { buildQuizAnswers } from "../builders/buildQuizAnswers"

function listTitles(overrides: QuizAnswers) {
    return listRequirements(createQuizResult(buildQuizAnswers(overrides))).map(({ title }) => title)
}

test("online renewal needs no form and no check", () => {
    expect(listTitles({})).toEqual([
        "The last passport",
        "A digital photo",
        "A credit or debit card",
    ])
})

test("a name change by mail adds its proof", () => {
    expect(listTitles({ dataChange: "name_documented" })).toEqual([
        "Form DS-82",
        "The last passport",
        "Proof of the name change",
        "One 2 x 2 in photo",
        "A check or money order",
    ])
})

test("a child brings both parents and their IDs", () => {
    expect(listTitles({ ageAtIssue: "under_16", currentAge: "under_16" })).toEqual([
        "Form DS-11",
        "Proof of citizenship",
        "The child and both parents",
        "Each parent’s photo ID",
        "One 2 x 2 in photo",
        "Two payments",
    ])
})

test("an agency takes proof of travel and a card instead of a check", () => {
    expect(listTitles({ travelWindow: "under_3_weeks" }).slice(-2)).toEqual([
        "Proof of travel",
        "A credit or debit card",
    ])
})

test.each<[QuizAnswers, string]>([
    [{ passportCondition: "damaged" }, "The damaged passport"],
    [{ passportCondition: "lost_or_stolen" }, "Details of the loss"],
    [{ dataChange: "name_undocumented" }, "Form DS-60, a name affidavit"],
    [{ dataChange: "name_documented", issuePeriod: "under_1_year" }, "No application fee"],
    [{ dataChange: "printing_error", travelWindow: "under_3_weeks" }, "No fee"],
])("%j lists “%s”", (overrides, title) => {
    expect(listTitles(overrides)).toContain(title)
})
