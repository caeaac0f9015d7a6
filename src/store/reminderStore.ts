import { Mutex } from "async-mutex"
import * as v from "valibot"
import { createStore, type StoreApi } from "zustand/vanilla"
import { reminderRecordSchema, type ReminderRecord } from "../domain/reminders"
import type { PermissionState } from "../services/permission"
import type { Services } from "../services/Services"
import { createCollection, type Collection } from "./collection"
import type { ProfileStore } from "./profileStore"
import { reconcileReminders } from "./reconcileReminders"

interface DeliveryState {
    /** Null until the OS has been read. */
    permission: PermissionState | null
    hasFailure: boolean
}

export interface ReminderStore extends Collection<ReminderRecord[]> {
    delivery: StoreApi<DeliveryState>
    /** Never rejects: a failure is reported through `delivery`, and the next call retries. */
    reconcile: () => Promise<void>
    /** Waits for a running reconciliation, so that a late call cannot leave a reminder behind. */
    cancelAll: () => Promise<void>
}

export function createReminderStore(services: Services, profiles: ProfileStore): ReminderStore {
    const collection = createCollection<ReminderRecord[]>(services.storage, {
        name: "reminders",
        schema: v.array(reminderRecordSchema),
        initialData: [],
    })
    const delivery = createStore<DeliveryState>(() => ({ permission: null, hasFailure: false }))
    const mutex = new Mutex()
    // Android still lists alarms that a force-stop removed, so each launch submits all of them.
    let shouldResubmit = true

    async function reconcile(): Promise<void> {
        // An unreadable profile list must not be mistaken for an empty one.
        if (profiles.store.getState().status !== "ready") return
        try {
            delivery.setState({ permission: await services.notifications.getPermission() })
            const { records, isComplete } = await reconcileReminders(
                services,
                profiles.getData(),
                shouldResubmit,
            )
            // A rejected call can leave an outdated entry listed, so the next run resubmits too.
            shouldResubmit = !isComplete
            await collection.update((storedRecords) =>
                JSON.stringify(storedRecords) === JSON.stringify(records) ? storedRecords : records,
            )
            delivery.setState({ hasFailure: !isComplete })
        } catch {
            delivery.setState({ hasFailure: true })
        }
    }

    return {
        ...collection,
        delivery,
        reconcile: () => mutex.runExclusive(reconcile),
        cancelAll: () => mutex.runExclusive(() => services.scheduler.cancelAll()),
    }
}
