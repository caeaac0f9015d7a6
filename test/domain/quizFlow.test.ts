import { selectPathway } from "../../src/domain/pathway"
import { QUESTION_IDS, type QuizAnswers } from "../../src/domain/quizAnswers"
import { getQuizProgress, isAnswerPossible, listMissingDetails } from "../../src/domain/quizFlow"
import {
    buildQuizAnswers,
    listAnswerCombinations,
    listAnswerValues,
} from "../builders/buildQuizAnswers"

/** Each of these has the same effect on the route as an answer that is kept. */
const EQUIVALENT_ANSWERS = [
    "lost_or_stolen",
    "limited_validity",
    "16_to_17",
    "3_to_6_weeks",
    "6_to_10_weeks",
]

/** The combinations that a full-validity passport can have. */
const APPLICANTS = listAnswerCombinations({ isPartial: false })
    .filter(
        (answers) => !Object.values(answers).some((value) => EQUIVALENT_ANSWERS.includes(value)),
    )
    .filter(
        ({ ageAtIssue, currentAge, issuePeriod, expiryPeriod }) =>
            (currentAge !== "under_16" || ageAtIssue === "under_16") &&
            (issuePeriod !== "under_1_year" || expiryPeriod === "over_1_year_ahead") &&
            (issuePeriod !== "15_years_or_more" || expiryPeriod === "expired_5_years_or_more"),
    )

const STARTS: [string, (applicant: QuizAnswers) => QuizAnswers][] = [
    ["nothing known", () => ({})],
    ["a trip", ({ travelWindow }) => ({ travelWindow })],
    ["a complete profile", selectDateAnswers],
    [
        "a profile without an issue date",
        (applicant) => ({
            ...selectDateAnswers(applicant),
            ...(applicant.expiryPeriod === "over_1_year_ahead" && { issuePeriod: undefined }),
        }),
    ],
]

function selectDateAnswers({ ageAtIssue, issuePeriod, currentAge, expiryPeriod }: QuizAnswers) {
    return { ageAtIssue, issuePeriod, currentAge, expiryPeriod }
}

function getKey(answers: QuizAnswers) {
    return QUESTION_IDS.map((id) => answers[id]).join()
}

describe.each(STARTS)("starting from %s", (_name, getKnownAnswers) => {
    /** The state before each question that each applicant is asked. */
    const steps = APPLICANTS.flatMap((applicant) => {
        const knownAnswers = getKnownAnswers(applicant)
        const { questionIds } = getQuizProgress(knownAnswers, applicant)
        return questionIds.map((questionId, index) => {
            const responses = Object.fromEntries(
                questionIds.slice(0, index).map((id) => [id, applicant[id]]),
            )
            return {
                applicant,
                questionId,
                finalCount: questionIds.length,
                ...getQuizProgress(knownAnswers, responses),
            }
        })
    })

    test("stopping early gives the route of the complete answers", () => {
        const misrouted = APPLICANTS.find((applicant) => {
            const { answers, isComplete } = getQuizProgress(getKnownAnswers(applicant), applicant)
            return !isComplete || selectPathway(answers).route !== selectPathway(applicant).route
        })
        expect(misrouted).toBeUndefined()
    })

    test("no question is asked once the route is certain", () => {
        const routesByState = new Map<string, Set<string>>()
        for (const { answers, applicant } of steps) {
            const routes = routesByState.get(getKey(answers)) ?? new Set()
            routesByState.set(getKey(answers), routes.add(selectPathway(applicant).route))
        }
        expect([...routesByState].filter(([, routes]) => routes.size === 1)).toEqual([])
    })

    test("the announced step count is never exceeded", () => {
        expect(
            steps.find(({ questionIds, finalCount }) => questionIds.length < finalCount),
        ).toBeUndefined()
    })

    test("an applicant’s true answer is always offered", () => {
        const blockedStep = steps.find(({ applicant, questionId, answers }) => {
            const value = applicant[questionId]
            // A profile implies an earlier passport.
            return (
                value !== undefined &&
                value !== "none" &&
                !isAnswerPossible(questionId, value, answers)
            )
        })
        expect(blockedStep).toBeUndefined()
    })

    test("no offered detail changes the route", () => {
        const changed = APPLICANTS.find((applicant) => {
            const { answers } = getQuizProgress(getKnownAnswers(applicant), applicant)
            return listMissingDetails(answers).some((id) =>
                listAnswerValues(id).some(
                    (value) =>
                        isAnswerPossible(id, value, answers) &&
                        selectPathway({ ...answers, [id]: value }).route !==
                            selectPathway(answers).route,
                ),
            )
        })
        expect(changed).toBeUndefined()
    })
})

test("a complete profile is asked at most four questions", () => {
    const counts = APPLICANTS.map(
        (applicant) => getQuizProgress(selectDateAnswers(applicant), {}).questionIds.length,
    )
    expect(Math.max(...counts)).toBe(4)
})

test("changing an answer discards the answers that depended on it", () => {
    const { answers } = getQuizProgress({}, buildQuizAnswers({ ageAtIssue: "under_16" }))
    expect(answers).toEqual({
        passportCondition: "intact",
        dataChange: "none",
        ageAtIssue: "under_16",
    })
})

test("changing an answer keeps the answers that are still asked", () => {
    const { answers } = getQuizProgress({}, buildQuizAnswers({ dataChange: "name_documented" }))
    expect(answers).toEqual({
        passportCondition: "intact",
        dataChange: "name_documented",
        ageAtIssue: "16_or_older",
        issuePeriod: "1_to_15_years",
    })
})

test("a lost passport leaves age, residence, travel and a name change to ask", () => {
    expect(listMissingDetails({ passportCondition: "lost_or_stolen" })).toEqual([
        "currentAge",
        "residence",
        "travelWindow",
        "dataChange",
    ])
})

test("a first passport has no details to change", () => {
    expect(listMissingDetails({ passportCondition: "none" })).not.toContain("dataChange")
})
