import { create } from "zustand"
import type { TripDates } from "../../domain/trip"

const NO_DATES: TripDates = { arrivalDate: null, departureDate: null }

/** Shared by every country's trip check. It is held in memory only. */
export const useTripDates = create<TripDates>(() => NO_DATES)

export function updateTripDates(dates: Partial<TripDates>): void {
    useTripDates.setState(dates)
}

export function clearTripDates(): void {
    useTripDates.setState(NO_DATES)
}
