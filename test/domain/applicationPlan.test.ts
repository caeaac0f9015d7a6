import {
    formatPlanRoute,
    getApplicationPlan,
    type PlanSources,
} from "../../src/domain/applicationPlan"
import { buildProfile } from "../builders/buildProfile"
import { buildQuizAnswers } from "../builders/buildQuizAnswers"

const TURNS_16_TOMORROW = buildProfile({ dob: "2011-01-11", issueDate: "2023-04-01" })
const EXPIRES_THIS_YEAR = buildProfile({ issueDate: "2017-05-23", expiryDate: "2027-05-22" })
const ISSUED_15_YEARS_AGO = buildProfile({ issueDate: "2012-01-10", expiryDate: "2022-01-09" })

function getPlan(sources: Partial<PlanSources>) {
    return getApplicationPlan({ today: "2027-01-10", ...sources })
}

test("without a saved route, the route is marked as a default", () => {
    expect(getPlan({ profile: buildProfile() })).toMatchObject({
        route: "ds82",
        routeSource: "default",
    })
})

test("choosing another option leaves the route a default", () => {
    expect(getPlan({ choices: { expedited: true } }).routeSource).toBe("default")
})

test("a passport issued 15 years ago defaults to applying in person", () => {
    expect(getPlan({ profile: ISSUED_15_YEARS_AGO }).route).toBe("ds11")
})

test("the quiz's route replaces the default", () => {
    expect(getPlan({ quizSession: { route: "opr", answers: {} } })).toMatchObject({
        route: "opr",
        routeSource: "quiz",
    })
})

test("a chosen route replaces the quiz's", () => {
    const plan = getPlan({ quizSession: { route: "opr", answers: {} }, choices: { route: "ds82" } })
    expect(plan).toMatchObject({ route: "ds82", routeSource: "user" })
})

test("the product defaults to the one that the person holds", () => {
    expect(getPlan({ profile: buildProfile({ passportType: "both" }) }).product).toBe("both")
})

test("a book holder cannot switch to a card alone online", () => {
    const plan = getPlan({ profile: EXPIRES_THIS_YEAR, choices: { route: "opr", product: "card" } })
    expect(plan.product).toBe("book")
})

test("a child cannot be moved to a renewal route", () => {
    expect(getPlan({ profile: TURNS_16_TOMORROW, choices: { route: "ds82" } }).route).toBe("ds11")
})

test.each([
    [
        "issued under 16",
        buildProfile({ dob: "2008-01-01", issueDate: "2022-06-01", expiryDate: "2027-05-31" }),
        ["opr", "ds82"],
    ],
    ["issued 15 years ago", ISSUED_15_YEARS_AGO, ["opr", "ds82", "ds5504"]],
    ["with over a year left", buildProfile(), ["opr"]],
    [
        "that expired last year",
        buildProfile({ issueDate: "2016-06-01", expiryDate: "2026-05-31" }),
        ["ds5504"],
    ],
    ["that expires this year", EXPIRES_THIS_YEAR, []],
])(
    "without the quiz, a passport %s has its routes restricted",
    (_name, profile, expectedRoutes) => {
        expect(getPlan({ profile }).routeRestriction.values).toEqual(expectedRoutes)
    },
)

test("a limited passport keeps the free correction", () => {
    const plan = getPlan({
        profile: EXPIRES_THIS_YEAR,
        quizSession: { route: "ds11", answers: { passportCondition: "limited_validity" } },
        choices: { route: "ds5504" },
    })
    expect(plan.route).toBe("ds5504")
})

test("a result for nobody leaves the calculator open to another passport", () => {
    const plan = getPlan({
        quizSession: { route: "ds11", answers: { ageAtIssue: "under_16" } },
        choices: { route: "ds82" },
    })
    expect(plan.route).toBe("ds82")
})

test.each([
    ["2027-01-08", "opr"],
    ["2027-01-09", "ds82"],
    ["2027-01-10", "ds11"],
])("on %s a saved online result gives %s", (today, expectedRoute) => {
    const quizSession = { route: "opr", answers: buildQuizAnswers() } as const
    expect(getPlan({ today, profile: ISSUED_15_YEARS_AGO, quizSession })).toMatchObject({
        route: expectedRoute,
        routeSource: "quiz",
    })
})

test.each([
    ["2027-01-10", 10000],
    ["2027-01-11", 13000],
])("on %s the date of birth overrides the saved age", (today, totalCents) => {
    const plan = getPlan({
        today,
        profile: TURNS_16_TOMORROW,
        quizSession: { route: "ds11", answers: { currentAge: "under_16" } },
        choices: { ageGroup: "under_16" },
    })
    expect(plan.fees.totalCents).toBe(totalCents)
})

test.each([
    [{ currentAge: "18_to_24" }],
    [{ residence: "abroad" }],
    [{ travelWindow: "3_to_6_weeks" }],
] as const)("%j rules out online renewal", (answers) => {
    const plan = getPlan({ quizSession: { route: "ds82", answers }, choices: { route: "opr" } })
    expect(plan.route).toBe("ds82")
})

test.each([
    ["none", false, false],
    ["6_to_10_weeks", true, false],
    ["3_to_6_weeks", true, true],
] as const)(
    "a travel window of %s preselects the options that it needs",
    (travelWindow, expedited, fastReturn) => {
        const plan = getPlan({ quizSession: { route: "ds82", answers: { travelWindow } } })
        expect(plan).toMatchObject({ expedited, fastReturn })
    },
)

test.each([
    ["ds82", {}, "mail", "check"],
    ["ds11", {}, "facility", "check"],
    ["opr", {}, "online", "card"],
    ["ds5504", {}, "mail", "none"],
    ["ds11", { travelWindow: "under_3_weeks" }, "agency", "card"],
    ["ds82", { residence: "abroad", travelWindow: "under_3_weeks" }, "embassy", "embassy"],
] as const)(
    "%s with %j is submitted by %s and paid by %s",
    (route, answers, submission, payment) => {
        expect(getPlan({ quizSession: { route, answers } })).toMatchObject({ submission, payment })
    },
)

test("an urgent renewal is not labeled as by mail", () => {
    const plan = getPlan({
        quizSession: { route: "ds82", answers: { travelWindow: "under_3_weeks" } },
    })
    expect(formatPlanRoute(plan)).toBe("At a passport agency (DS\u201182)")
})
