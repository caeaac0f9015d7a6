import { getApplicationPlan } from "../../src/domain/applicationPlan"
import { getChecklist } from "../../src/domain/checklist/checklist"
import { getNextStages } from "../../src/domain/checklist/nextStages"
import type { FeeChoices } from "../../src/domain/feeCalculation"
import type { QuizAnswers } from "../../src/domain/quizAnswers"
import type { Route } from "../../src/domain/route"

function getPlan(route: Route, answers: QuizAnswers = {}, choices: FeeChoices = {}) {
    return getApplicationPlan({ quizSession: { route, answers }, choices, today: "2027-01-10" })
}

function listKeys(...parameters: Parameters<typeof getPlan>) {
    return getChecklist(getPlan(...parameters)).items.map(({ key }) => key)
}

test.each<[string, Route, QuizAnswers, string[]]>([
    [
        "a renewal by mail",
        "ds82",
        { dataChange: "none" },
        ["form_ds82", "passport", "photo_stapled", "check_13000"],
    ],
    [
        "a name change by mail",
        "ds82",
        { dataChange: "name_documented" },
        ["form_ds82", "passport", "name_document", "photo_stapled", "check_13000"],
    ],
    ["an online renewal", "opr", {}, ["passport_in_hand", "photo_digital", "card"]],
    [
        "an adult's first passport",
        "ds11",
        { passportCondition: "none" },
        ["form_ds11", "citizenship", "photo_id", "photo_loose", "check_13000", "facility_fee"],
    ],
    [
        "a child",
        "ds11",
        { currentAge: "under_16" },
        [
            "form_ds11",
            "citizenship",
            "parentage",
            "parent_ids",
            "parent_consent",
            "photo_loose",
            "check_10000",
            "facility_fee",
        ],
    ],
    [
        "a printing error",
        "ds5504",
        { dataChange: "printing_error" },
        ["form_ds5504", "passport", "correct_data", "photo_stapled"],
    ],
    [
        "an agency appointment",
        "ds82",
        { travelWindow: "under_3_weeks" },
        ["form_ds82", "passport", "photo_stapled", "card", "appointment", "travel_proof"],
    ],
    [
        "a resident abroad",
        "ds82",
        { residence: "abroad" },
        ["form_ds82", "passport", "photo_stapled", "embassy_payment"],
    ],
])("lists the items for %s in order", (_name, route, answers, expectedKeys) => {
    expect(listKeys(route, answers)).toEqual(expectedKeys)
})

test.each<[QuizAnswers, string]>([
    [{ passportCondition: "damaged" }, "damaged_passport"],
    [{ passportCondition: "lost_or_stolen" }, "loss_report"],
    [{ currentAge: "16_to_17" }, "parent_awareness"],
    [{ dataChange: "name_undocumented" }, "name_affidavit"],
])("DS-11 with %j adds %s", (answers, expectedKey) => {
    expect(listKeys("ds11", answers)).toContain(expectedKey)
})

test("an undamaged passport serves as proof of citizenship", () => {
    const { items } = getChecklist(getPlan("ds11", { passportCondition: "intact" }))
    expect(items[1]?.label).toBe("Last passport, and a photocopy")
})

test("DS-5504 needs a check only for its options", () => {
    expect(listKeys("ds5504", { dataChange: "name_documented" }, { expedited: true })).toContain(
        "check_6000",
    )
})

test("the check item states the exact amount", () => {
    const { items } = getChecklist(getPlan("ds82", {}, { expedited: true, fastReturn: true }))
    expect(items.at(-1)?.label).toBe("Check for $216.87")
})

test("a new amount clears only the tick of the check", () => {
    const { items } = getChecklist(getPlan("ds82", {}, { expedited: true }), {
        doneKeys: listKeys("ds82"),
    })
    expect(items.filter(({ isDone }) => !isDone).map(({ key }) => key)).toEqual(["check_19000"])
})

test("ticks of items that no longer apply are not counted", () => {
    const checklist = getChecklist(getPlan("opr"), { doneKeys: listKeys("ds82") })
    expect(checklist).toMatchObject({ doneCount: 0, isReady: false })
})

test("an online renewal has no mail-in stage", () => {
    expect(getNextStages(getPlan("opr", {}, { fastReturn: true }))).toEqual([
        { label: "Processing", duration: "4 to 6 weeks" },
        { label: "On its way to you", duration: "1 to 3 days" },
    ])
})

test("an agency appointment promises no times", () => {
    expect(getNextStages(getPlan("ds82", { travelWindow: "under_3_weeks" }))).toEqual([])
})
