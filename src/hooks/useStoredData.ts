import { useMemo } from "react"
import { useStore } from "zustand"
import { useStores } from "../context/StoresContext"
import { isOwnedBy, type RecordOwner } from "../domain/personRecord"
import { sortByUrgency, type Profile } from "../domain/profile"
import type { Settings } from "../domain/settings"
import type { PersonRecordStore } from "../store/personRecordStore"

/** Most urgent first. */
export function useProfiles(): Profile[] {
    const profiles = useStore(useStores().profiles.store, ({ data }) => data)
    return useMemo(() => sortByUrgency(profiles), [profiles])
}

export function useProfile(profileId: string | null | undefined): Profile | undefined {
    return useStore(useStores().profiles.store, ({ data }) =>
        data.find(({ id }) => id === profileId),
    )
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useStore(useStores().settings.store, ({ data }) => data[key])
}

/** An undefined `profile` selects the record that belongs to nobody. */
export function usePersonRecord<Item extends RecordOwner>(
    records: PersonRecordStore<Item>,
    profile: Profile | undefined,
): Item | undefined {
    return useStore(records.store, ({ data }) => data.find((record) => isOwnedBy(record, profile)))
}
