import { useStore } from "zustand"
import { useStores } from "../../context/StoresContext"
import type { Profile } from "../../domain/profile"
import type { ReminderRecord } from "../../domain/reminders"
import { useNow } from "../../hooks/useClock"
import { useProfiles } from "../../hooks/useStoredData"

export interface UpcomingReminder extends ReminderRecord {
    profile: Profile
}

/** The reminders whose time has not passed, earliest first. */
export function useUpcomingReminders(): UpcomingReminder[] {
    const records = useStore(useStores().reminders.store, ({ data }) => data)
    const profilesById = new Map(useProfiles().map((profile) => [profile.id, profile]))
    const now = useNow()
    return records.flatMap((record) => {
        const profile = profilesById.get(record.profileId)
        return profile && new Date(record.fireAt) > now ? [{ ...record, profile }] : []
    })
}
