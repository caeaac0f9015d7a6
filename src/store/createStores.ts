import { createStore, type StoreApi } from "zustand/vanilla"
import { checklistRunSchema, type ChecklistRun } from "../domain/checklistRun"
import { feeCalculationSchema, type FeeCalculation } from "../domain/feeCalculation"
import { quizSessionSchema, type QuizSession } from "../domain/quizSession"
import type { Services } from "../services/Services"
import { createPersonRecordStore, type PersonRecordStore } from "./personRecordStore"
import { createPhotoDraftStore, type PhotoDraftStore } from "./photoDraftStore"
import { createProfileStore, type ProfileStore } from "./profileStore"
import { createReminderStore, type ReminderStore } from "./reminderStore"
import { createSettingsStore, type SettingsStore } from "./settingsStore"

export const COLLECTION_NAMES = [
    "profiles",
    "reminders",
    "quizSessions",
    "feeCalculations",
    "checklistRuns",
    "photoDrafts",
    "settings",
] as const

export interface Stores {
    profiles: ProfileStore
    reminders: ReminderStore
    quizSessions: PersonRecordStore<QuizSession>
    feeCalculations: PersonRecordStore<FeeCalculation>
    checklistRuns: PersonRecordStore<ChecklistRun>
    photoDrafts: PhotoDraftStore
    settings: SettingsStore
    /** The time that screens render with. It advances each minute and on foreground. */
    clock: StoreApi<{ now: Date }>
}

export function createStores(services: Services): Stores {
    const profiles = createProfileStore(services)
    return {
        profiles,
        reminders: createReminderStore(services, profiles),
        quizSessions: createPersonRecordStore(services, "quizSessions", quizSessionSchema),
        feeCalculations: createPersonRecordStore(services, "feeCalculations", feeCalculationSchema),
        checklistRuns: createPersonRecordStore(services, "checklistRuns", checklistRunSchema),
        photoDrafts: createPhotoDraftStore(services),
        settings: createSettingsStore(services),
        clock: createStore(() => ({ now: services.getNow() })),
    }
}
