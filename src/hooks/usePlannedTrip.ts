import { create } from "zustand"
import type { PlannedTrip } from "../domain/trip"

const NO_TRIP: PlannedTrip = { countryName: "", arrivalDate: null, departureDate: null }

/** Shared by every country's trip check and the travel letter. It is held in memory only. */
export const usePlannedTrip = create<PlannedTrip>(() => NO_TRIP)

export function updatePlannedTrip(changes: Partial<PlannedTrip>): void {
    usePlannedTrip.setState(changes)
}

export function clearPlannedTrip(): void {
    usePlannedTrip.setState(NO_TRIP)
}
