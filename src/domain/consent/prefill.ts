import { countYearsBetween, type IsoDate } from "../dates"
import type { Profile } from "../profile"
import type { PlannedTrip } from "../trip"
import {
    EMPTY_LETTER_VALUES,
    isForRepeatedTrips,
    type ConsentTemplate,
    type LetterValues,
} from "./templates"

const AGE_OF_MAJORITY = 18
const PARENT_RELATIONSHIP = "parent"

export interface Household {
    children: Profile[]
    adults: Profile[]
}

interface LetterPrefill {
    values: LetterValues
    hasSecondParent: boolean
}

export function groupByAge(profiles: Profile[], today: IsoDate): Household {
    const isMinor = ({ dob }: Profile): boolean => countYearsBetween(dob, today) < AGE_OF_MAJORITY
    return {
        children: profiles.filter(isMinor),
        adults: profiles.filter((profile) => !isMinor(profile)),
    }
}

/** Returns the user and then their spouse. */
function selectParents(adults: Profile[]): Profile[] {
    return [
        ...adults.filter(({ relationship }) => relationship === "self"),
        ...adults.filter(({ relationship }) => relationship === "spouse"),
    ]
}

/**
 * `profileId` selects the child when it is a minor's, and the accompanying adult when it is the
 * id of an adult whom `template` allows. Otherwise the first child travels with the user.
 */
export function prefillLetter(
    template: ConsentTemplate,
    { children, adults }: Household,
    profileId: string | undefined,
): LetterPrefill {
    const isSelected = ({ id }: Profile): boolean => id === profileId
    const child = children.find(isSelected) ?? children[0]
    const parents = selectParents(adults)
    const companion = {
        parent: parents.find(isSelected) ?? parents[0],
        other_adult: adults.find((adult) => isSelected(adult) && !parents.includes(adult)),
        any_adult: adults.find(isSelected) ?? parents[0],
    }[template.companion]
    const isCompanionParent = companion !== undefined && parents.includes(companion)
    const [firstSigner, secondSigner] = parents.filter((parent) => parent !== companion)

    return {
        values: {
            ...EMPTY_LETTER_VALUES,
            childName: child?.name ?? "",
            childDob: child?.dob ?? "",
            adultName: companion?.name ?? "",
            adultRelationship: isCompanionParent ? PARENT_RELATIONSHIP : "",
            parentName: firstSigner?.name ?? "",
            secondParentName: secondSigner?.name ?? "",
        },
        hasSecondParent:
            template.companion === "other_adult" || (companion !== undefined && !isCompanionParent),
    }
}

/** Maps the trip's `arrivalDate` and `departureDate` to the letter's departure and return. */
export function prefillTrip(template: ConsentTemplate, trip: PlannedTrip): Partial<LetterValues> {
    if (isForRepeatedTrips(template)) return {}
    return {
        destination: trip.countryName,
        departureDate: trip.arrivalDate ?? "",
        returnDate: trip.departureDate ?? "",
    }
}

/** Exchanges the parent who travels with the parent who signs. */
export function swapParents(values: LetterValues): LetterValues {
    return {
        ...values,
        adultName: values.parentName,
        adultPhone: values.parentPhone,
        adultRelationship: PARENT_RELATIONSHIP,
        parentName: values.adultName,
        parentPhone: values.adultPhone,
    }
}

type AdultRole = "adult" | "parent" | "secondParent"

/**
 * Names an adult in `role`, and empties the details that described the previous person. In a
 * letter between two parents, naming the parent who has the other role swaps them.
 */
export function assignAdult(
    template: ConsentTemplate,
    values: LetterValues,
    role: AdultRole,
    name: string,
): LetterValues {
    const otherRoleName = role === "adult" ? values.parentName : values.adultName
    if (template.companion === "parent" && name === otherRoleName) return swapParents(values)

    const previousName = values[`${role}Name`]
    const namedValues = { ...values, [`${role}Name`]: name }
    if (previousName === "" || previousName === name) return namedValues
    return {
        ...namedValues,
        [`${role}Phone`]: "",
        adultRelationship: role === "adult" ? "" : values.adultRelationship,
    }
}
