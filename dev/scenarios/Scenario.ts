import type { Services } from "../../src/services/Services"
import { createStores, type Stores } from "../../src/store/createStores"
import { loadStores } from "../../src/store/lifecycle"
import type { FakeNotificationCenter } from "../../test/fakes/FakeNotificationCenter"
import type { FakeReminderScheduler } from "../../test/fakes/FakeReminderScheduler"

export interface PreviewServices extends Services {
    scheduler: FakeReminderScheduler
    notifications: FakeNotificationCenter
}

export interface Scenario {
    description: string
    /** Writes the initial data. It runs once, in the order that the URL lists the scenarios. */
    seed?: (services: Services) => Promise<void>
    /** Replaces or adjusts services. It runs on every load, after all seeding. */
    configure?: (services: PreviewServices) => void
}

export async function openStores(services: Services): Promise<Stores> {
    const stores = createStores(services)
    await loadStores(stores)
    return stores
}
