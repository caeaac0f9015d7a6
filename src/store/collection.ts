import { Mutex } from "async-mutex"
import * as v from "valibot"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { KeyValueStorage } from "../services/Services"

const FORMAT_VERSION = 1
const newerDocumentSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) })

export type LoadFailure = "read_error" | "corrupt" | "newer_version"

interface CollectionState<Data> {
    status: "loading" | "ready" | LoadFailure
    data: Data
}

/** One JSON document in storage and its copy in memory. */
export interface Collection<Data> {
    store: StoreApi<CollectionState<Data>>
    getData: () => Data
    load: () => Promise<void>
    /**
     * Writes the result of `transform` to storage, then to memory. Rejects, leaving both unchanged,
     * when the write fails, the result violates the schema or the collection is not loaded.
     * Returning the input skips the write.
     */
    update: (transform: (data: Data) => Data) => Promise<void>
    /** Deletes the stored document, including an unreadable one. */
    reset: () => Promise<void>
}

interface CollectionDefinition<Data> {
    name: string
    schema: v.GenericSchema<unknown, Data>
    initialData: Data
}

export function createCollection<Data>(
    storage: KeyValueStorage,
    { name, schema, initialData }: CollectionDefinition<Data>,
): Collection<Data> {
    const storageKey = `renewby.${name}`
    const documentSchema = v.object({ version: v.literal(FORMAT_VERSION), data: schema })
    const mutex = new Mutex()
    const store = createStore<CollectionState<Data>>(() => ({
        status: "loading",
        data: initialData,
    }))

    function parseDocument(text: string | null): CollectionState<Data> {
        if (text === null) return { status: "ready", data: initialData }
        try {
            const document: unknown = JSON.parse(text)
            return v.is(newerDocumentSchema, document)
                ? { status: "newer_version", data: initialData }
                : { status: "ready", data: v.parse(documentSchema, document).data }
        } catch {
            return { status: "corrupt", data: initialData }
        }
    }

    async function load(): Promise<void> {
        const state = await storage.getItem(storageKey).then(parseDocument, () => null)
        store.setState(state ?? { status: "read_error" })
    }

    async function update(transform: (data: Data) => Data): Promise<void> {
        const { status, data: previousData } = store.getState()
        if (status !== "ready") {
            throw new Error(`Cannot update collection "${name}" while its status is "${status}"`)
        }
        const data = transform(previousData)
        if (data === previousData) return
        const text = JSON.stringify({ version: FORMAT_VERSION, data })
        // One invalid value, such as NaN, would make the whole collection unreadable at next launch.
        v.assert(documentSchema, JSON.parse(text))
        await storage.setItem(storageKey, text)
        store.setState({ data })
    }

    async function reset(): Promise<void> {
        await storage.removeItem(storageKey)
        store.setState({ status: "ready", data: initialData })
    }

    return {
        store,
        getData: () => store.getState().data,
        load: () => mutex.runExclusive(load),
        update: (transform) => mutex.runExclusive(() => update(transform)),
        reset: () => mutex.runExclusive(reset),
    }
}

/** Returns `items` itself when every item is kept, so that `update` skips the write. */
export function keepItems<Item>(items: Item[], isKept: (item: Item) => boolean): Item[] {
    return items.every(isKept) ? items : items.filter(isKept)
}
