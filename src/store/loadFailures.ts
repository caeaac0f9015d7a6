import type { LoadFailure } from "./collection"
import { COLLECTION_NAMES, type Stores } from "./createStores"

export type CollectionName = (typeof COLLECTION_NAMES)[number]

export interface FailedCollection {
    name: CollectionName
    failure: LoadFailure
}

export function listFailedCollections(stores: Stores): FailedCollection[] {
    return COLLECTION_NAMES.flatMap((name) => {
        const { status } = stores[name].store.getState()
        return status === "ready" || status === "loading" ? [] : [{ name, failure: status }]
    })
}
