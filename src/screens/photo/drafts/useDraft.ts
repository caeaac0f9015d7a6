import { useStore } from "zustand"
import { useStores } from "../../../context/StoresContext"
import type { PhotoDraft } from "../../../domain/photo/draft"

export function useDraft(draftId: string): PhotoDraft | undefined {
    return useStore(useStores().photoDrafts.store, ({ data }) =>
        data.find(({ id }) => id === draftId),
    )
}
