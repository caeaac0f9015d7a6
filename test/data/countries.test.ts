import * as v from "valibot"
import directory from "../../src/data/countries.json"
import { aliasesByIso2 } from "../../src/data/countryAliases.json"
import { displayNumbers } from "../../src/data/countryPhoneFormats.json"
import cardDestinations from "../../src/data/passportCardDestinations.json"
import { isoDateSchema } from "../../src/domain/dates"

const textSchema = v.pipe(v.string(), v.nonEmpty())
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0))
const phoneSchema = v.pipe(v.string(), v.regex(/^\+[1-9]\d{6,14}$/))
const directorySchema = v.strictObject({
    version: textSchema,
    effectiveDate: isoDateSchema,
    countries: v.array(
        v.strictObject({
            iso2: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
            name: textSchema,
            validityRule: v.picklist(["six_months", "three_months", "duration_of_stay", "other"]),
            validityMonths: v.nullable(countSchema),
            validityReference: v.picklist(["arrival", "departure", "unspecified"]),
            validityNote: textSchema,
            blankPages: v.nullable(countSchema),
            isSchengen: v.boolean(),
            embassyName: textSchema,
            city: textSchema,
            emergencyPhone: phoneSchema,
            mainPhone: v.nullable(phoneSchema),
            postStatus: v.picklist(["open", "covered_from_abroad", "suspended"]),
            source: textSchema,
            sourceDate: isoDateSchema,
            crossChecked: v.boolean(),
        }),
    ),
})

const { countries } = directory
const iso2Codes = countries.map(({ iso2 }) => iso2)

describe("countries.json", () => {
    test("matches its schema", () => {
        expect(v.safeParse(directorySchema, directory).issues).toBeUndefined()
    })

    test("holds 212 destinations with distinct codes", () => {
        expect([iso2Codes.length, new Set(iso2Codes).size]).toEqual([212, 212])
    })

    test("is sorted by name", () => {
        const names = countries.map(({ name }) => name)
        expect(names).toEqual([...names].sort(new Intl.Collator("en").compare))
    })

    test.each([
        ["six_months", [6]],
        ["three_months", [3]],
        ["duration_of_stay", [0]],
        ["other", [1, null]],
    ])("the rule %s has the month counts %j", (rule, expectedMonths) => {
        const months = countries
            .filter(({ validityRule }) => validityRule === rule)
            .map(({ validityMonths }) => validityMonths)
        expect(new Set(months)).toEqual(new Set(expectedMonths))
    })
})

describe("countryPhoneFormats.json", () => {
    test("covers exactly the directory's numbers", () => {
        const numbers = countries.flatMap((country) => [
            country.emergencyPhone,
            country.mainPhone ?? country.emergencyPhone,
        ])
        expect(new Set(Object.keys(displayNumbers))).toEqual(new Set(numbers))
    })

    test("each display string has exactly the digits of its number", () => {
        const strippedNumbers = Object.values(displayNumbers).map((text) =>
            text.replace(/[ -]/g, ""),
        )
        expect(strippedNumbers).toEqual(Object.keys(displayNumbers))
    })
})

test("every alias belongs to a bundled country", () => {
    expect(iso2Codes).toEqual(expect.arrayContaining(Object.keys(aliasesByIso2)))
})

test("every passport card destination is a bundled country", () => {
    expect(iso2Codes).toEqual(expect.arrayContaining(cardDestinations.iso2Codes))
})
