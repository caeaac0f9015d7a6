import { isOwnedBy, type RecordOwner } from "../domain/personRecord"
import type { FileStore } from "../services/files/FileStore"
import { keepItems } from "./collection"
import type { Stores } from "./createStores"
import { getDraftFileNames } from "./photoDraftStore"

/** Removes the records of deleted profiles, and those saved before a passport's dates changed. */
export async function removeOrphanRecords(stores: Stores): Promise<void> {
    function keepOwnedRecords<Item extends RecordOwner>(records: Item[]): Item[] {
        const profilesById = new Map(
            stores.profiles.getData().map((profile) => [profile.id, profile]),
        )
        return keepItems(
            records,
            (record) =>
                record.profileId === null || isOwnedBy(record, profilesById.get(record.profileId)),
        )
    }

    await Promise.all([
        stores.quizSessions.update(keepOwnedRecords),
        stores.feeCalculations.update(keepOwnedRecords),
        stores.checklistRuns.update(keepOwnedRecords),
        stores.photoDrafts.removeWhere(
            ({ profileId }) =>
                profileId !== null && !stores.profiles.getData().some(({ id }) => id === profileId),
        ),
    ])
}

/** Runs only at launch: later, a file can exist shortly before its draft is written. */
export function removeOrphanFiles(stores: Stores, files: FileStore): void {
    const referencedFileNames = new Set(stores.photoDrafts.getData().flatMap(getDraftFileNames))
    for (const fileName of files.listPhotos()) {
        if (!referencedFileNames.has(fileName)) files.deletePhoto(fileName)
    }
    files.clearTemporaryFiles()
}
