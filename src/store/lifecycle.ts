import type { Services } from "../services/Services"
import { COLLECTION_NAMES, type Stores } from "./createStores"
import { removeOrphanFiles, removeOrphanRecords } from "./removeOrphans"

export async function loadStores(stores: Stores): Promise<void> {
    await Promise.all(COLLECTION_NAMES.map((name) => stores[name].load()))
}

/** Screens never show an orphan and the next launch repeats the removal, so a failure is logged. */
function logCleanupFailure(error: unknown): void {
    console.warn("Orphan removal failed", error)
}

/**
 * Keeps reminders and dependent records in step with the profiles, now and after each change.
 * Requires every collection to be loaded. Returns the function that stops it.
 */
export function startSynchronization(stores: Stores, services: Services): () => void {
    function synchronize(): void {
        void stores.reminders.reconcile()
        removeOrphanRecords(stores).catch(logCleanupFailure)
    }

    try {
        removeOrphanFiles(stores, services.files)
    } catch (error) {
        logCleanupFailure(error)
    }
    synchronize()
    return stores.profiles.store.subscribe(synchronize)
}
