import { createStores } from "../../src/store/createStores"
import { loadStores, startSynchronization } from "../../src/store/lifecycle"
import type { FakeServices } from "../fakes/createFakeServices"

/** Resolves after every promise chain that does not wait on a timer has finished. */
export function flushPromises() {
    return new Promise((resolve) => setImmediate(resolve))
}

/** Starts the app's stores as a launch does, without rendering. */
export async function launchStores(services: FakeServices) {
    const stores = createStores(services)
    await loadStores(stores)
    startSynchronization(stores, services)
    await flushPromises()
    return stores
}
