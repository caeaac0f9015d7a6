import fc from "fast-check"
import { cleanLetterText, composeLetter } from "../../../src/domain/consent/letter"
import { renderLetterHtml } from "../../../src/domain/consent/letterHtml"
import { formatLetterText } from "../../../src/domain/consent/letterText"
import {
    CONSENT_TEMPLATES,
    getTemplate,
    omitSecondParent,
    type LetterValues,
} from "../../../src/domain/consent/templates"
import { buildLetterValues } from "../../builders/buildLetterValues"

function composeOneParentLetter(overrides: Partial<LetterValues> = {}) {
    return composeLetter(getTemplate("one_parent"), buildLetterValues(overrides))
}

describe.each(CONSENT_TEMPLATES)("the completed $id letter", (template) => {
    const letter = composeLetter(template, buildLetterValues())

    test("has no remaining placeholder", () => {
        expect(formatLetterText(letter)).not.toMatch(/[{}[\]]/)
    })

    test("has signature and notary lines", () => {
        expect(formatLetterText(letter)).toMatch(/^Signature: _+$[^]*^Notary’s signature: _+$/m)
    })

    test("prints without an external resource", () => {
        expect(renderLetterHtml(letter)).not.toMatch(/src=|href=|url\(|@import|<script/)
    })
})

test.each(["Pacific/Pago_Pago", "America/New_York", "Pacific/Guam"])(
    "dates are written in English words in %s",
    (timeZone) => {
        setTimeZone(timeZone)
        expect(formatLetterText(composeOneParentLetter())).toContain(
            "leaving on March 10, 2027 and returning on March 20, 2027.",
        )
    },
)

test.each(["$&", "{{child}}", "{{adultName}}", "adultName", "<b>", "A; B, C"])(
    "the name %s appears literally in the letter",
    (childName) => {
        expect(formatLetterText(composeOneParentLetter({ childName }))).toContain(
            `guardian of ${childName}, born`,
        )
    },
)

test("any name appears literally in the letter", () => {
    fc.assert(
        fc.property(fc.string({ unit: "grapheme" }), (childName) => {
            const text = formatLetterText(composeOneParentLetter({ childName }))
            expect(text).toContain(cleanLetterText(childName))
        }),
        { seed: 1 },
    )
})

test.each([
    ["$&", "$&amp;"],
    ["{{child}}", "{{child}}"],
    ["<b>", "&lt;b&gt;"],
    ["&lt;", "&amp;lt;"],
    ["A; B, C", "A; B, C"],
])("the name %s is %s in the printout", (parentName, expectedHtml) => {
    const html = renderLetterHtml(composeOneParentLetter({ parentName }))
    const occurrenceCount = html.split(`<bdi>${expectedHtml}</bdi>`).length - 1
    expect(occurrenceCount).toBe(2)
})

test("extra whitespace and direction marks do not change the letter", () => {
    const pastedValues = { childName: " Leo \n Lopez ", parentPhone: "\u202a512-555-0178\u202c" }
    expect(composeOneParentLetter(pastedValues)).toEqual(composeOneParentLetter())
})

test("a value that ends in a period does not get a second one", () => {
    const text = formatLetterText(composeOneParentLetter({ purpose: "visiting Ben Sr." }))
    expect(text).toContain("visiting Ben Sr.\n")
})

test("an unfilled field is a labeled blank", () => {
    const { paragraphs } = composeOneParentLetter({ destination: " " })
    expect(paragraphs.flat()).toContainEqual({ kind: "blank", text: "destination" })
})

test("each consenting parent has a signature block with a phone number", () => {
    const { signers } = composeLetter(getTemplate("other_adult"), buildLetterValues())
    expect(signers.map(({ name, phone }) => [name.text, phone.text])).toEqual([
        ["Ben Lopez", "512-555-0178"],
        ["Cam Lopez", "512-555-0199"],
    ])
})

test("an omitted second parent is not named", () => {
    const letter = composeLetter(omitSecondParent(getTemplate("other_adult")), buildLetterValues())
    expect(formatLetterText(letter)).not.toContain("Cam Lopez")
})
