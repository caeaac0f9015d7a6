import * as v from "valibot"
import { createLetterSchema } from "../../../src/domain/consent/letterSchema"
import {
    CONSENT_TEMPLATES,
    getTemplate,
    omitSecondParent,
    type LetterValues,
} from "../../../src/domain/consent/templates"
import { buildLetterValues } from "../../builders/buildLetterValues"

function findInvalidFields(
    overrides: Partial<LetterValues>,
    template = getTemplate("other_adult"),
) {
    const { issues = [] } = v.safeParse(createLetterSchema(template), buildLetterValues(overrides))
    return [...new Set(issues.map(v.getDotPath))]
}

describe.each(CONSENT_TEMPLATES)("$id", (template) => {
    test("accepts complete values", () => {
        expect(findInvalidFields({}, template)).toEqual([])
    })

    test.each(template.fields)("requires %s", (field) => {
        expect(findInvalidFields({ [field]: "" }, template)).toEqual([field])
    })
})

test("whitespace alone is empty", () => {
    expect(findInvalidFields({ childName: " \u200b " })).toEqual(["childName"])
})

test("an omitted second parent is not required", () => {
    const template = omitSecondParent(getTemplate("other_adult"))
    expect(findInvalidFields({ secondParentName: "", secondParentPhone: "" }, template)).toEqual([])
})

test("a return before the departure is refused", () => {
    expect(findInvalidFields({ returnDate: "2027-03-09" })).toEqual(["returnDate"])
})

test("a return on the day of departure is accepted", () => {
    expect(findInvalidFields({ returnDate: "2027-03-10" })).toEqual([])
})

test.each(["5125550178", "(512) 555-0178", "1.512.555.0178 ext. 4", "+354 555 0178"])(
    "the phone number %s is accepted",
    (parentPhone) => {
        expect(findInvalidFields({ parentPhone })).toEqual([])
    },
)

test.each(["555-0178", "call me", "+1 512"])("the phone number %s is refused", (parentPhone) => {
    expect(findInvalidFields({ parentPhone })).toEqual(["parentPhone"])
})

test.each([
    [100, []],
    [101, ["destination"]],
])("a destination of %i characters has the invalid fields %j", (length, expectedFields) => {
    expect(findInvalidFields({ destination: "a".repeat(length) })).toEqual(expectedFields)
})

test("the accompanying adult cannot be the signer", () => {
    expect(findInvalidFields({ parentName: " ana lopez" })).toEqual(["parentName"])
})

test("one parent cannot sign twice", () => {
    expect(findInvalidFields({ secondParentName: "Ben Lopez" })).toEqual(["secondParentName"])
})
