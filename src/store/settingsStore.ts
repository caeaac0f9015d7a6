import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "../domain/settings"
import type { Services } from "../services/Services"
import { createCollection, type Collection } from "./collection"

export interface SettingsStore extends Collection<Settings> {
    save: (changes: Partial<Settings>) => Promise<void>
}

export function createSettingsStore({ storage }: Services): SettingsStore {
    const collection = createCollection(storage, {
        name: "settings",
        schema: settingsSchema,
        initialData: DEFAULT_SETTINGS,
    })
    return {
        ...collection,
        save: (changes) => collection.update((settings) => ({ ...settings, ...changes })),
    }
}
