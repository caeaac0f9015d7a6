import { getApplicationPlan } from "../../src/domain/applicationPlan"
import { getChecklist } from "../../src/domain/checklist/checklist"
import { findCurrentDraft, getDoneSteps } from "../../src/domain/prepareSteps"
import { buildPhotoDraft } from "../builders/buildPhotoDraft"

const TODAY = "2027-01-10"
const plan = getApplicationPlan({ today: TODAY })
const NO_PROGRESS = { plan, isFeeReviewed: false, draft: undefined, checklist: getChecklist(plan) }
const PASSED_CHECKS = {
    background: "pass",
    headSize: "pass",
    lighting: "pass",
    glasses: "pass",
    expression: "pass",
} as const

test("a default route is not a finished step", () => {
    expect(getDoneSteps(NO_PROGRESS)).toEqual([])
})

test("a draft that passed every check finishes the photo step", () => {
    const draft = buildPhotoDraft({ checks: PASSED_CHECKS })
    expect(getDoneSteps({ ...NO_PROGRESS, draft })).toEqual(["photo"])
})

test("a draft with a failed check leaves the photo step open", () => {
    const draft = buildPhotoDraft({ checks: { ...PASSED_CHECKS, glasses: "fail" } })
    expect(getDoneSteps({ ...NO_PROGRESS, draft })).toEqual([])
})

test("a ticked photo item finishes the photo step without a draft", () => {
    const checklist = getChecklist(plan, { doneKeys: ["photo_stapled"] })
    expect(getDoneSteps({ ...NO_PROGRESS, checklist })).toEqual(["photo"])
})

test("the current draft is the person's newest", () => {
    const drafts = [
        buildPhotoDraft({ id: "older", profileId: "ana", createdAt: "2027-01-01T17:00:00.000Z" }),
        buildPhotoDraft({ id: "newer", profileId: "ana", createdAt: "2027-01-02T17:00:00.000Z" }),
        buildPhotoDraft({ id: "other", profileId: "leo", createdAt: "2027-01-03T17:00:00.000Z" }),
    ]
    expect(findCurrentDraft(drafts, "ana", TODAY)?.id).toBe("newer")
})

test("a draft older than 6 months is not current", () => {
    const drafts = [buildPhotoDraft({ createdAt: "2026-06-01T17:00:00.000Z" })]
    expect(findCurrentDraft(drafts, null, TODAY)).toBeUndefined()
})
