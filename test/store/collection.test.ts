import * as v from "valibot"
import { createCollection } from "../../src/store/collection"
import { FakeStorage } from "../fakes/FakeStorage"

const STORAGE_KEY = "renewby.numbers"

function createNumberCollection(storage: FakeStorage) {
    return createCollection<number[]>(storage, {
        name: "numbers",
        schema: v.array(v.number()),
        initialData: [],
    })
}

async function loadNumberCollection(storedText = '{"version":1,"data":[1]}') {
    const storage = new FakeStorage()
    storage.items.set(STORAGE_KEY, storedText)
    const collection = createNumberCollection(storage)
    await collection.load()
    return { storage, collection }
}

describe.each([
    ["truncated JSON", '{"version":1,"data":[1,', "corrupt"],
    ["an empty string", "", "corrupt"],
    ["null", "null", "corrupt"],
    ["a wrong shape", '{"version":1,"data":["one"]}', "corrupt"],
    ["a missing version", '{"data":[1]}', "corrupt"],
    ["an unknown older version", '{"version":0,"data":[1]}', "corrupt"],
    ["a newer version", '{"version":2,"data":[1]}', "newer_version"],
    ["a newer version with another layout", '{"version":2,"items":{}}', "newer_version"],
])("%s", (_description, storedText, expectedStatus) => {
    test(`loads as ${expectedStatus}`, async () => {
        const { collection } = await loadNumberCollection(storedText)
        expect(collection.store.getState().status).toBe(expectedStatus)
    })

    test("is never overwritten", async () => {
        const { storage, collection } = await loadNumberCollection(storedText)
        await expect(collection.update(() => [2])).rejects.toThrow(expectedStatus)
        expect(storage.items.get(STORAGE_KEY)).toBe(storedText)
    })
})

test("nothing is written before loading ends", async () => {
    const storage = new FakeStorage()
    await expect(createNumberCollection(storage).update(() => [2])).rejects.toThrow("loading")
    expect(storage.items.size).toBe(0)
})

test("an update that starts during loading applies to the loaded data", async () => {
    const storage = new FakeStorage()
    storage.seedCollection("numbers", [1])
    const collection = createNumberCollection(storage)
    await Promise.all([collection.load(), collection.update((numbers) => [...numbers, 2])])
    expect(storage.readCollection("numbers")).toEqual([1, 2])
})

test("two overlapping updates are both kept", async () => {
    const { storage, collection } = await loadNumberCollection()
    await Promise.all([2, 3].map((number) => collection.update((numbers) => [...numbers, number])))
    expect(storage.readCollection("numbers")).toEqual([1, 2, 3])
})

test("a failed write leaves the data in memory unchanged", async () => {
    const { storage, collection } = await loadNumberCollection()
    storage.shouldFail = () => true
    await expect(collection.update(() => [2])).rejects.toThrow("Write")
    expect(collection.getData()).toEqual([1])
})

test.each([NaN, Infinity])("%d is rejected, because it could not be read back", async (number) => {
    const { storage, collection } = await loadNumberCollection()
    await expect(collection.update(() => [number])).rejects.toThrow("Expected number")
    expect(storage.readCollection("numbers")).toEqual([1])
})

test("a failed reset leaves the data in memory unchanged", async () => {
    const { storage, collection } = await loadNumberCollection()
    storage.shouldFail = () => true
    await expect(collection.reset()).rejects.toThrow("Removal")
    expect(collection.getData()).toEqual([1])
})
