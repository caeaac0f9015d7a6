import { randomUUID } from "expo-crypto"

/** Hermes has no global `crypto`, and ical-generator calls `crypto.randomUUID` for every event. */
export function installRandomUuid(): void {
    Object.defineProperty(globalThis, "crypto", { value: { randomUUID }, configurable: true })
}
