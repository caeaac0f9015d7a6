import * as v from "valibot"
import type { IsoDate } from "./dates"
import { suggestExpiryDate } from "./expiry"
import {
    MAX_NAME_LENGTH,
    passportTypeSchema,
    relationshipSchema,
    type ProfileInput,
} from "./profile"

const MAX_NOTES_LENGTH = 1000

export interface ProfileFormValues extends Omit<ProfileInput, "dob" | "expiryDate"> {
    dob: IsoDate | null
    expiryDate: IsoDate | null
}

/** Counts code points, so that a character outside the BMP counts once. */
function countCharacters(text: string): number {
    return [...text].length
}

function createRequiredDateSchema(message: string): v.GenericSchema<IsoDate | null, IsoDate> {
    return v.pipe(v.nullable(v.string()), v.string(message))
}

const nameSchema = v.pipe(
    v.string(),
    // Pasted names bring line breaks, zero-width spaces and direction marks.
    v.transform((name) =>
        name
            .normalize()
            .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, "")
            .replace(/\s+/g, " ")
            .trim(),
    ),
    v.nonEmpty("Enter a name."),
    v.check(
        (name) => countCharacters(name) <= MAX_NAME_LENGTH,
        `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    ),
)

const numberLast4Schema = v.pipe(
    v.string(),
    v.transform((digits) => digits.normalize("NFKC").replace(/\s/g, "")),
    v.regex(/^(\d{4})?$/, "Enter exactly 4 digits, or leave this empty."),
)

const notesSchema = v.pipe(
    v.string(),
    v.trim(),
    v.check(
        (notes) => countCharacters(notes) <= MAX_NOTES_LENGTH,
        "Shorten the notes to 1,000 characters or fewer.",
    ),
)

export function createProfileFormSchema(
    today: IsoDate,
): v.GenericSchema<ProfileFormValues, ProfileInput> {
    return v.pipe(
        v.object({
            name: nameSchema,
            relationship: relationshipSchema,
            dob: v.pipe(
                createRequiredDateSchema("Choose the date of birth."),
                v.maxValue(today, "The date of birth can’t be in the future."),
            ),
            passportType: passportTypeSchema,
            issueDate: v.nullable(
                v.pipe(v.string(), v.maxValue(today, "The issue date can’t be in the future.")),
            ),
            expiryDate: createRequiredDateSchema("Choose the expiry date."),
            numberLast4: numberLast4Schema,
            notes: notesSchema,
            remindersOn: v.boolean(),
        }),
        v.forward(
            v.partialCheck(
                [["dob"], ["issueDate"]],
                ({ dob, issueDate }) => issueDate === null || issueDate >= dob,
                "The issue date can’t be before the date of birth.",
            ),
            ["issueDate"],
        ),
        v.forward(
            v.partialCheck(
                [["issueDate"], ["expiryDate"]],
                ({ issueDate, expiryDate }) => issueDate === null || expiryDate > issueDate,
                "The expiry date must be after the issue date.",
            ),
            ["expiryDate"],
        ),
        v.forward(
            v.partialCheck(
                [["dob"], ["expiryDate"]],
                ({ dob, expiryDate }) => expiryDate > dob,
                "The expiry date must be after the date of birth.",
            ),
            ["expiryDate"],
        ),
    )
}

export function getSuggestedExpiryDate({
    dob,
    issueDate,
}: Pick<ProfileFormValues, "dob" | "issueDate">): IsoDate | null {
    return dob && issueDate && issueDate >= dob ? suggestExpiryDate(dob, issueDate) : null
}

export function getInitialFormValues(
    existingProfiles: Pick<ProfileInput, "relationship">[],
): ProfileFormValues {
    const hasSelf = existingProfiles.some(({ relationship }) => relationship === "self")
    return {
        name: "",
        relationship: hasSelf ? "other" : "self",
        dob: null,
        passportType: "book",
        issueDate: null,
        expiryDate: null,
        numberLast4: "",
        notes: "",
        remindersOn: true,
    }
}
