import phoneFormats from "../data/countryPhoneFormats.json"
import type { IsoDate } from "./dates"

export interface Country {
    iso2: string
    name: string
    validityRule: "six_months" | "three_months" | "duration_of_stay" | "other"
    /** Null when the rule states no number. */
    validityMonths: number | null
    validityReference: "arrival" | "departure" | "unspecified"
    validityNote: string
    /** 0 when none is required, and null when the source gives no count. */
    blankPages: number | null
    isSchengen: boolean
    embassyName: string
    city: string
    /** In E.164 format, as is `mainPhone`. */
    emergencyPhone: string
    mainPhone: string | null
    postStatus: "open" | "covered_from_abroad" | "suspended"
    sourceDate: IsoDate
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0)
const DISPLAY_NUMBERS: Record<string, string> = phoneFormats.displayNumbers

export function getFlagEmoji(iso2: string): string {
    return String.fromCodePoint(
        ...[...iso2].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
    )
}

/** Groups the digits of a bundled E.164 `phoneNumber`, as in "+81 3 3224 5000". */
export function formatPhoneNumber(phoneNumber: string): string {
    return DISPLAY_NUMBERS[phoneNumber] ?? phoneNumber
}

/** An unspecified reference counts from departure, which is the stricter reading. */
export function isCountedFromArrival(country: Country): boolean {
    return country.validityReference === "arrival"
}
