import type { ApplicationPlan } from "./applicationPlan"
import type { Checklist } from "./checklist/checklist"
import type { IsoDate } from "./dates"
import {
    countChecks,
    isDraftOutdated,
    PHOTO_CHECKS,
    sortDrafts,
    type PhotoDraft,
} from "./photo/draft"
import { listMissingDetails } from "./quizFlow"

export const PREPARE_STEPS = ["route", "fee", "photo", "checklist"] as const
export type PrepareStep = (typeof PREPARE_STEPS)[number]

interface StepSources {
    plan: ApplicationPlan
    isFeeReviewed: boolean
    draft: PhotoDraft | undefined
    checklist: Checklist
}

/** Returns the newest draft of `profileId` that is recent enough to submit. */
export function findCurrentDraft(
    drafts: PhotoDraft[],
    profileId: string | null,
    today: IsoDate,
): PhotoDraft | undefined {
    return sortDrafts(drafts.filter((draft) => draft.profileId === profileId)).find(
        (draft) => !isDraftOutdated(draft, today),
    )
}

export function getDoneSteps({
    plan,
    isFeeReviewed,
    draft,
    checklist,
}: StepSources): PrepareStep[] {
    const hasPassedReview =
        draft !== undefined && countChecks(draft, "pass") === PHOTO_CHECKS.length
    // A ticked photo item covers a photo that was taken elsewhere.
    const isPhotoTicked = checklist.items.some(({ link, isDone }) => link === "photo" && isDone)
    const hasAllDetails = listMissingDetails(plan.answers).length === 0
    const isStepDone: Record<PrepareStep, boolean> = {
        route: plan.routeSource === "user" || (plan.routeSource === "quiz" && hasAllDetails),
        fee: isFeeReviewed || checklist.isReady,
        photo: hasPassedReview || isPhotoTicked,
        checklist: checklist.isReady,
    }
    return PREPARE_STEPS.filter((step) => isStepDone[step])
}
