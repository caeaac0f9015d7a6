import type { LoadFailure } from "../../store/collection"
import type { CollectionName } from "../../store/loadFailures"

export const COLLECTION_TEXT: Record<CollectionName, { label: string; resetEffect: string }> = {
    profiles: {
        label: "Family list",
        resetEffect:
            "This erases everyone in your list, along with their reminders, photos, quiz results, fees and checklists. You can’t undo it.",
    },
    reminders: {
        label: "Reminder list",
        resetEffect: "Nothing is lost. RenewBy rebuilds your reminders from your family list.",
    },
    quizSessions: {
        label: "Quiz results",
        resetEffect: "This erases everyone’s quiz result. Your family list and reminders stay.",
    },
    feeCalculations: {
        label: "Fee choices",
        resetEffect: "This erases everyone’s fee choices. Your family list and reminders stay.",
    },
    checklistRuns: {
        label: "Checklists",
        resetEffect: "This unchecks every checklist. Your family list and reminders stay.",
    },
    photoDrafts: {
        label: "Passport photos",
        resetEffect:
            "This erases every passport photo in RenewBy. Copies you saved to Photos stay. You can’t undo it.",
    },
    settings: {
        label: "Settings",
        resetEffect:
            "You’ll see the welcome screens and choose your state again. Your family list and reminders stay.",
    },
}

export const FAILURE_TEXT: Record<LoadFailure, string> = {
    read_error: "Your phone couldn’t read it. Restarting the phone may help.",
    corrupt: "The saved copy is damaged.",
    newer_version: "A newer version of RenewBy saved it. Update the app to open it.",
}
