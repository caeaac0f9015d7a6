import { useStores } from "../../../context/StoresContext"
import type { PhotoDraft } from "../../../domain/photo/draft"
import { usePersonRecord, useProfile } from "../../../hooks/useStoredData"

/** Whether the saved quiz result of the draft's person is online renewal. */
export function useIsRenewingOnline(draft: PhotoDraft): boolean {
    return usePersonRecord(useStores().quizSessions, useProfile(draft.profileId))?.route === "opr"
}
