import * as v from "valibot"
import { countYearsBetween, isoDateSchema, timestampSchema, type IsoDate } from "./dates"

export const MAX_PROFILE_COUNT = 200
export const MAX_NAME_LENGTH = 60
export const ADULT_PASSPORT_AGE = 16

export const relationshipSchema = v.picklist(["self", "spouse", "child", "other"])
export type Relationship = v.InferOutput<typeof relationshipSchema>

export const passportTypeSchema = v.picklist(["book", "card", "both"])
export type PassportType = v.InferOutput<typeof passportTypeSchema>

export const profileSchema = v.object({
    id: v.string(),
    name: v.string(),
    relationship: relationshipSchema,
    dob: isoDateSchema,
    passportType: passportTypeSchema,
    issueDate: v.nullable(isoDateSchema),
    expiryDate: isoDateSchema,
    numberLast4: v.string(),
    notes: v.string(),
    remindersOn: v.boolean(),
    /** Increments when a date changes, which invalidates the records saved for this person. */
    passportRevision: v.number(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
})
export type Profile = v.InferOutput<typeof profileSchema>

/** The fields that the user edits. */
export type ProfileInput = Omit<Profile, "id" | "passportRevision" | "createdAt" | "updatedAt">

export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
    self: "Self",
    spouse: "Spouse",
    child: "Child",
    other: "Other",
}

export const PASSPORT_TYPE_LABELS: Record<PassportType, string> = {
    book: "Book",
    card: "Card",
    both: "Book and card",
}

export function isUnder16(dob: IsoDate, onDate: IsoDate): boolean {
    return countYearsBetween(dob, onDate) < ADULT_PASSPORT_AGE
}

/**
 * Without an issue date, the expiry date decides: a passport issued under 16 lasts 5 years and
 * expires before age 21, and one issued later lasts 10 years.
 */
export function wasIssuedUnder16(
    profile: Pick<Profile, "dob" | "issueDate" | "expiryDate">,
): boolean {
    const childPassportExpiryAge = ADULT_PASSPORT_AGE + 5
    return profile.issueDate
        ? isUnder16(profile.dob, profile.issueDate)
        : countYearsBetween(profile.dob, profile.expiryDate) < childPassportExpiryAge
}

export function hasSameDates(
    profile: Profile,
    dates: Record<"dob" | "issueDate" | "expiryDate", IsoDate | null>,
): boolean {
    return (
        profile.dob === dates.dob &&
        profile.issueDate === dates.issueDate &&
        profile.expiryDate === dates.expiryDate
    )
}

export function sortByUrgency(profiles: Profile[]): Profile[] {
    return profiles
        .map((profile) => ({ profile, expiryTime: Date.parse(profile.expiryDate) }))
        .sort((first, second) => first.expiryTime - second.expiryTime)
        .map(({ profile }) => profile)
}

export function getFirstName(name: string): string {
    return name.split(/\s/)[0] ?? name
}

export function getInitials(name: string): string {
    const initials = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? [])
    const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials
    return outerInitials.join("").toUpperCase()
}
