import * as v from "valibot"
import type { Profile } from "./profile"

/** Schema entries that tie a record to one passport of one profile, or to nobody. */
export const recordOwnerEntries = {
    profileId: v.nullable(v.string()),
    passportRevision: v.number(),
}

export interface RecordOwner {
    profileId: string | null
    passportRevision: number
}

export function getRecordOwner(profile: Profile | undefined): RecordOwner {
    return { profileId: profile?.id ?? null, passportRevision: profile?.passportRevision ?? 0 }
}

/** An undefined `profile` matches the record that belongs to nobody. */
export function isOwnedBy(record: RecordOwner, profile: Profile | undefined): boolean {
    const { profileId, passportRevision } = getRecordOwner(profile)
    return record.profileId === profileId && record.passportRevision === passportRevision
}
