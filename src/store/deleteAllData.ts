import { DEFAULT_SETTINGS } from "../domain/settings"
import type { Services } from "../services/Services"
import { COLLECTION_NAMES, type Stores } from "./createStores"

const RECORD_COLLECTION_NAMES = COLLECTION_NAMES.filter(
    (name) => name !== "profiles" && name !== "reminders" && name !== "settings",
)

/** Attempts every deletion, also after one fails. Resolves to whether all of them succeeded. */
export async function deleteAllData(
    stores: Stores,
    { files, notifications }: Services,
): Promise<boolean> {
    let isComplete = true

    async function attemptDeletion(deletion: () => unknown): Promise<void> {
        try {
            await deletion()
        } catch {
            isComplete = false
        }
    }

    // Records go first: deleting the profiles starts an orphan removal that would rewrite them.
    for (const name of RECORD_COLLECTION_NAMES) await attemptDeletion(stores[name].reset)
    await attemptDeletion(stores.profiles.reset)
    // Clearing onboardingDone would unmount the screen that has to report a failure.
    await attemptDeletion(() => stores.settings.save({ ...DEFAULT_SETTINGS, onboardingDone: true }))
    await attemptDeletion(() =>
        Promise.all(
            files.listPhotos().map((name) => attemptDeletion(() => files.deletePhoto(name))),
        ),
    )
    await attemptDeletion(() => files.clearTemporaryFiles())

    // cancelAll waits for a running reconciliation, which would otherwise undo these three steps.
    await attemptDeletion(stores.reminders.cancelAll)
    await attemptDeletion(stores.reminders.reset)
    await attemptDeletion(() => notifications.dismissDelivered())
    // Profiles whose deletion failed are still listed, so they get their reminders back.
    await stores.reminders.reconcile()
    return isComplete
}
