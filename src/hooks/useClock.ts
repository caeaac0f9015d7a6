import { useStore } from "zustand"
import { useStores } from "../context/StoresContext"
import { toIsoDate, type IsoDate } from "../domain/dates"

/** Re-renders each minute. */
export function useNow(): Date {
    return useStore(useStores().clock, ({ now }) => now)
}

/** Re-renders at midnight. */
export function useToday(): IsoDate {
    return useStore(useStores().clock, ({ now }) => toIsoDate(now))
}
