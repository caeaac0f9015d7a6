import * as v from "valibot"
import { cleanLetterText } from "./letter"
import type { ConsentTemplate, LetterField, LetterValues } from "./templates"

const MAX_TEXT_LENGTH = 100
const MIN_DOMESTIC_DIGIT_COUNT = 10
const MIN_INTERNATIONAL_DIGIT_COUNT = 7

type FieldSchema = v.GenericSchema<string, string>

function createTextSchema(emptyMessage: string): FieldSchema {
    return v.pipe(
        v.string(),
        v.transform(cleanLetterText),
        v.nonEmpty(emptyMessage),
        v.maxLength(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer.`),
    )
}

function isCompletePhoneNumber(phoneNumber: string): boolean {
    const digitCount = phoneNumber.match(/\p{Nd}/gu)?.length ?? 0
    const minimumCount = phoneNumber.includes("+")
        ? MIN_INTERNATIONAL_DIGIT_COUNT
        : MIN_DOMESTIC_DIGIT_COUNT
    return digitCount >= minimumCount
}

const phoneSchema = v.pipe(
    createTextSchema("Enter a phone number."),
    v.check(isCompletePhoneNumber, "Enter the whole number, with its area or country code."),
)

const dateSchema = v.pipe(v.string(), v.nonEmpty("Choose a date."))

function isSameName(firstName: string, secondName: string): boolean {
    return firstName.toLowerCase() === secondName.toLowerCase()
}

/** Requires every field of `template` and ignores the others. */
export function createLetterSchema(
    template: ConsentTemplate,
): v.GenericSchema<LetterValues, LetterValues> {
    const applyIfUsed = (field: LetterField, schema: FieldSchema): FieldSchema =>
        template.fields.includes(field) ? schema : v.string()
    const parentNameSchema = createTextSchema("Enter this parent’s full name.")

    return v.pipe(
        v.object({
            childName: createTextSchema("Enter the child’s full name."),
            childDob: dateSchema,
            adultName: createTextSchema("Enter this adult’s full name."),
            adultRelationship: applyIfUsed(
                "adultRelationship",
                createTextSchema("Say who this is to the child."),
            ),
            adultPhone: applyIfUsed("adultPhone", phoneSchema),
            parentName: parentNameSchema,
            parentPhone: phoneSchema,
            secondParentName: applyIfUsed("secondParentName", parentNameSchema),
            secondParentPhone: applyIfUsed("secondParentPhone", phoneSchema),
            destination: createTextSchema("Enter where they’re going."),
            purpose: createTextSchema("Enter the reason for traveling."),
            departureDate: dateSchema,
            returnDate: dateSchema,
        }),
        v.forward(
            v.partialCheck(
                [["departureDate"], ["returnDate"]],
                ({ departureDate, returnDate }) => returnDate >= departureDate,
                "This can’t be before the date above.",
            ),
            ["returnDate"],
        ),
        v.forward(
            v.partialCheck(
                [["adultName"], ["parentName"]],
                ({ adultName, parentName }) => !isSameName(adultName, parentName),
                "This is the adult who travels. Name the parent who stays home.",
            ),
            ["parentName"],
        ),
        v.forward(
            v.partialCheck(
                [["adultName"], ["parentName"], ["secondParentName"]],
                ({ adultName, parentName, secondParentName }) =>
                    !template.fields.includes("secondParentName") ||
                    ![adultName, parentName].some((name) => isSameName(name, secondParentName)),
                "This person is already named above.",
            ),
            ["secondParentName"],
        ),
    )
}
