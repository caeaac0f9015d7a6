import {
    isLetterField,
    type ConsentTemplate,
    type LetterField,
    type LetterValues,
} from "./templates"

/** A run of template text, a value that the user entered, or the name of an unfilled field. */
export interface LetterSegment {
    kind: "text" | "value" | "blank"
    text: string
}

export interface LetterSigner {
    name: LetterSegment
    phone: LetterSegment
}

/** The content that the preview, the plain text and the printed page share. */
export interface Letter {
    heading: string
    paragraphs: LetterSegment[][]
    signers: LetterSigner[]
}

/** The captions of the lines that are filled in by hand. Each inner array is one row. */
export const LETTER_CAPTIONS = {
    signature: "Signature",
    signatureDate: "Date",
    signerRole: "Parent or legal guardian",
    notaryHeading: "For the notary",
    notaryRows: [
        ["State", "County"],
        ["Signed before me by", "On (date)"],
        ["Notary’s signature", "Commission expires"],
    ],
    notarySeal: "Seal",
}

const BLANK_LABELS: Record<LetterField, string> = {
    childName: "child’s name",
    childDob: "date of birth",
    adultName: "adult’s name",
    adultRelationship: "relationship",
    adultPhone: "phone number",
    parentName: "parent’s name",
    parentPhone: "phone number",
    secondParentName: "second parent’s name",
    secondParentPhone: "phone number",
    destination: "destination",
    purpose: "purpose",
    departureDate: "start date",
    returnDate: "end date",
}

const DATE_FIELDS: LetterField[] = ["childDob", "departureDate", "returnDate"]

// The locale is fixed, because a border officer must read the date the same way in any country.
// An IsoDate parses as UTC midnight, so formatting in UTC gives the same day in any time zone.
const LETTER_DATE_FORMAT = new Intl.DateTimeFormat("en-US", {
    year: "numeric",
    month: "long",
    day: "numeric",
    calendar: "gregory",
    timeZone: "UTC",
})

/** Collapses whitespace, and removes the invisible marks that surround text pasted from Contacts. */
export function cleanLetterText(text: string): string {
    return text
        .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
        .replace(/\s+/g, " ")
        .trim()
}

function createFieldSegment(field: LetterField, values: LetterValues): LetterSegment {
    const value = cleanLetterText(values[field])
    if (value === "") return { kind: "blank", text: BLANK_LABELS[field] }
    const text = DATE_FIELDS.includes(field) ? LETTER_DATE_FORMAT.format(new Date(value)) : value
    return { kind: "value", text }
}

/** Splits the template and never scans a value, so a value that resembles a placeholder is kept. */
function fillParagraph(paragraph: string, values: LetterValues): LetterSegment[] {
    const segments = paragraph
        .split(/\{\{(\w+)\}\}/)
        .map((part): LetterSegment =>
            isLetterField(part) ? createFieldSegment(part, values) : { kind: "text", text: part },
        )
    // A value such as "Washington, D.C." supplies the period that ends its sentence.
    return segments.map((segment, index) =>
        segment.kind === "text" && segments[index - 1]?.text.endsWith(".")
            ? { ...segment, text: segment.text.replace(/^\./, "") }
            : segment,
    )
}

export function composeLetter(template: ConsentTemplate, values: LetterValues): Letter {
    const signerFields: [LetterField, LetterField][] = [
        ["parentName", "parentPhone"],
        ["secondParentName", "secondParentPhone"],
    ]
    return {
        heading: template.heading,
        paragraphs: template.bodyWithPlaceholders
            .split("\n\n")
            .map((paragraph) => fillParagraph(paragraph, values)),
        signers: signerFields
            .filter(([nameField]) => template.fields.includes(nameField))
            .map(([nameField, phoneField]) => ({
                name: createFieldSegment(nameField, values),
                phone: createFieldSegment(phoneField, values),
            })),
    }
}
