import * as v from "valibot"
import templateData from "../../src/data/consentTemplates.json"
import { CONSENT_TEMPLATES } from "../../src/domain/consent/templates"
import { isoDateSchema } from "../../src/domain/dates"

const SIGNER_FIELDS = ["parentName", "parentPhone", "secondParentName", "secondParentPhone"]

test("the file has a version and an effective date", () => {
    const headerSchema = v.object({ version: v.string(), effectiveDate: isoDateSchema })
    expect(v.is(headerSchema, templateData)).toBe(true)
})

test("there are templates for one parent, another adult and land crossings", () => {
    expect(CONSENT_TEMPLATES.map(({ id }) => id)).toEqual([
        "one_parent",
        "other_adult",
        "land_crossings",
    ])
})

describe.each(CONSENT_TEMPLATES)("$id", ({ bodyWithPlaceholders, fields }) => {
    test("has a field for each placeholder", () => {
        const placeholders = [...bodyWithPlaceholders.matchAll(/\{\{(.*?)\}\}/g)]
        expect(fields).toEqual(expect.arrayContaining(placeholders.map((match) => match[1])))
    })

    test("uses each field in the body or the signature block", () => {
        const unusedFields = fields.filter(
            (field) =>
                !SIGNER_FIELDS.includes(field) && !bodyWithPlaceholders.includes(`{{${field}}}`),
        )
        expect(unusedFields).toEqual([])
    })
})
