import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { useStores } from "../context/StoresContext"
import { getApplicationPlan, type ApplicationPlan } from "../domain/applicationPlan"
import { getChecklist, type Checklist } from "../domain/checklist/checklist"
import type { ChecklistRun } from "../domain/checklistRun"
import type { FeeCalculation } from "../domain/feeCalculation"
import { isOwnedBy } from "../domain/personRecord"
import type { PhotoDraft } from "../domain/photo/draft"
import { findCurrentDraft } from "../domain/prepareSteps"
import type { Profile } from "../domain/profile"
import type { QuizSession } from "../domain/quizSession"
import { useToday } from "./useClock"
import { usePersonRecord, useProfile } from "./useStoredData"

export interface Application {
    profile: Profile | undefined
    quizSession: QuizSession | undefined
    /** Omits `memoName`, so that a keystroke in it does not re-render the Prepare tab. */
    feeCalculation: Omit<FeeCalculation, "memoName"> | undefined
    checklistRun: ChecklistRun | undefined
    draft: PhotoDraft | undefined
    plan: ApplicationPlan
    checklist: Checklist
}

/** Returns the saved records of one person, or of nobody, and what follows from them. */
export function useApplication(profileId: string | null | undefined): Application {
    const { quizSessions, feeCalculations, checklistRuns, photoDrafts } = useStores()
    const today = useToday()
    const profile = useProfile(profileId)
    const quizSession = usePersonRecord(quizSessions, profile)
    const feeCalculation = useStore(
        feeCalculations.store,
        useShallow(({ data }) => {
            const record = data.find((candidate) => isOwnedBy(candidate, profile))
            return record && { ...record, memoName: undefined }
        }),
    )
    const checklistRun = usePersonRecord(checklistRuns, profile)
    const draft = useStore(photoDrafts.store, ({ data }) =>
        findCurrentDraft(data, profile?.id ?? null, today),
    )
    const plan = getApplicationPlan({ profile, quizSession, choices: feeCalculation, today })
    const checklist = getChecklist(plan, checklistRun)
    return { profile, quizSession, feeCalculation, checklistRun, draft, plan, checklist }
}
