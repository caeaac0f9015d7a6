import type { Scenario } from "./Scenario"

/** Replaces each read of the collection `name` with `read`. The stored document stays intact. */
function createReadScenario(
    description: string,
    name: string,
    read: () => Promise<string>,
): Scenario {
    return {
        description,
        configure(services) {
            const { storage } = services
            services.storage = {
                ...storage,
                getItem: (key) => (key === `renewby.${name}` ? read() : storage.getItem(key)),
            }
        },
    }
}

export const STORAGE_SCENARIOS: Record<string, Scenario> = {
    "corrupt-profiles": createReadScenario("The stored family list is truncated", "profiles", () =>
        Promise.resolve('{"version":1,"data":[{"id":"ma'),
    ),
    "newer-checklists": createReadScenario(
        "A newer app version wrote the checklists",
        "checklistRuns",
        () => Promise.resolve('{"version":2,"data":[]}'),
    ),
    "read-fails": createReadScenario("The stored photos cannot be read", "photoDrafts", () =>
        Promise.reject(new Error("Read failure injected by the selected scenario")),
    ),
}
