import * as v from "valibot"
import templateData from "../../data/consentTemplates.json"

/** The value of every letter field. A date is an IsoDate, and an unfilled field is "". */
export const EMPTY_LETTER_VALUES = {
    childName: "",
    childDob: "",
    adultName: "",
    adultRelationship: "",
    adultPhone: "",
    parentName: "",
    parentPhone: "",
    secondParentName: "",
    secondParentPhone: "",
    destination: "",
    purpose: "",
    departureDate: "",
    returnDate: "",
}
export type LetterValues = typeof EMPTY_LETTER_VALUES
export type LetterField = keyof LetterValues

export function isLetterField(name: unknown): name is LetterField {
    return typeof name === "string" && name in EMPTY_LETTER_VALUES
}

const templateSchema = v.object({
    id: v.string(),
    title: v.string(),
    summary: v.string(),
    /** Who may accompany the child. */
    companion: v.picklist(["parent", "other_adult", "any_adult"]),
    heading: v.string(),
    /** Paragraphs separated by a blank line, with placeholders such as `{{childName}}`. */
    bodyWithPlaceholders: v.string(),
    fields: v.array(v.custom<LetterField>(isLetterField)),
})
export type ConsentTemplate = v.InferOutput<typeof templateSchema>

export const CONSENT_TEMPLATES = v.parse(v.array(templateSchema), templateData.templates)

export function getTemplate(templateId: string): ConsentTemplate {
    const template = CONSENT_TEMPLATES.find(({ id }) => id === templateId)
    if (!template) throw new Error(`No consent template has templateId "${templateId}"`)
    return template
}

export function isForRepeatedTrips({ id }: ConsentTemplate): boolean {
    return id === "land_crossings"
}

/** Returns `template` without the second parent's fields, for a letter that one parent signs. */
export function omitSecondParent(template: ConsentTemplate): ConsentTemplate {
    const fields = template.fields.filter(
        (field) => field !== "secondParentName" && field !== "secondParentPhone",
    )
    return { ...template, fields }
}
