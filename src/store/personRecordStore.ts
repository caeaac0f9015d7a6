import * as v from "valibot"
import { isOwnedBy, type RecordOwner } from "../domain/personRecord"
import type { Profile } from "../domain/profile"
import type { Services } from "../services/Services"
import { createCollection, keepItems, type Collection } from "./collection"

/** Keeps the latest record of each person, and one that belongs to nobody. */
export interface PersonRecordStore<Item extends RecordOwner> extends Collection<Item[]> {
    /** Replaces the record of `profile` with the result of `createRecord`. */
    save: (
        profile: Profile | undefined,
        createRecord: (previous: Item | undefined) => Item,
    ) => Promise<void>
    remove: (profile: Profile | undefined) => Promise<void>
}

export function createPersonRecordStore<Item extends RecordOwner>(
    { storage }: Services,
    name: string,
    itemSchema: v.GenericSchema<unknown, Item>,
): PersonRecordStore<Item> {
    const collection = createCollection<Item[]>(storage, {
        name,
        schema: v.array(itemSchema),
        initialData: [],
    })

    function removeRecord(records: Item[], profile: Profile | undefined): Item[] {
        return keepItems(records, (record) => record.profileId !== (profile?.id ?? null))
    }

    return {
        ...collection,
        save: (profile, createRecord) =>
            collection.update((records) => [
                ...removeRecord(records, profile),
                createRecord(records.find((record) => isOwnedBy(record, profile))),
            ]),
        remove: (profile) => collection.update((records) => removeRecord(records, profile)),
    }
}
