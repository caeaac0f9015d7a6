import * as v from "valibot"
import { photoDraftSchema, type PhotoDraft } from "../domain/photo/draft"
import type { Services } from "../services/Services"
import { createCollection, keepItems, type Collection } from "./collection"

export interface PhotoDraftStore extends Collection<PhotoDraft[]> {
    edit: (id: string, transform: (draft: PhotoDraft) => PhotoDraft) => Promise<void>
    /** Deletes the matching drafts and then their files. */
    removeWhere: (isRemoved: (draft: PhotoDraft) => boolean) => Promise<void>
}

export function getDraftFileNames(draft: PhotoDraft): string[] {
    return [draft.sourceFileName, draft.cropFileName]
}

export function createPhotoDraftStore({ storage, files }: Services): PhotoDraftStore {
    const collection = createCollection<PhotoDraft[]>(storage, {
        name: "photoDrafts",
        schema: v.array(photoDraftSchema),
        initialData: [],
    })

    return {
        ...collection,
        edit: (id, transform) =>
            collection.update((drafts) =>
                drafts.map((draft) => (draft.id === id ? transform(draft) : draft)),
            ),
        async removeWhere(isRemoved) {
            const fileNames = collection.getData().filter(isRemoved).flatMap(getDraftFileNames)
            await collection.update((drafts) => keepItems(drafts, (draft) => !isRemoved(draft)))
            for (const fileName of fileNames) files.deletePhoto(fileName)
        },
    }
}
