import {
    assignAdult,
    groupByAge,
    prefillLetter,
    swapParents,
} from "../../../src/domain/consent/prefill"
import { EMPTY_LETTER_VALUES, getTemplate } from "../../../src/domain/consent/templates"
import { buildLetterValues } from "../../builders/buildLetterValues"
import { buildProfile } from "../../builders/buildProfile"

const TODAY = "2027-01-10"
const FAMILY = [
    buildProfile({ id: "ben", name: "Ben", relationship: "spouse" }),
    buildProfile({ id: "ana", name: "Ana", relationship: "self" }),
    buildProfile({ id: "leo", name: "Leo", relationship: "child", dob: "2018-09-02" }),
    buildProfile({ id: "mia", name: "Mia", relationship: "child", dob: "2010-02-01" }),
    buildProfile({ id: "rosa", name: "Rosa", relationship: "other", dob: "1955-03-04" }),
]

function prefill(templateId: string, profileId?: string, profiles = FAMILY) {
    const household = groupByAge(profiles, TODAY)
    const { values, hasSecondParent } = prefillLetter(getTemplate(templateId), household, profileId)
    return { ...values, hasSecondParent }
}

test.each([
    ["2009-01-11", 1],
    ["2009-01-10", 0],
])("a person born %s counts as %i children", (dob, expectedCount) => {
    expect(groupByAge([buildProfile({ dob })], TODAY).children).toHaveLength(expectedCount)
})

test("nothing is prefilled without profiles", () => {
    expect(prefill("one_parent", undefined, [])).toMatchObject(EMPTY_LETTER_VALUES)
})

test("a minor's profileId selects the child", () => {
    expect(prefill("one_parent", "mia")).toMatchObject({ childName: "Mia", childDob: "2010-02-01" })
})

test("an adult's profileId never selects the child", () => {
    expect(prefill("one_parent", "ben").childName).toBe("Leo")
})

test.each([undefined, "leo", "rosa", "deleted"])(
    "with profileId %s the user travels and the spouse signs",
    (profileId) => {
        expect(prefill("one_parent", profileId)).toMatchObject({
            adultName: "Ana",
            parentName: "Ben",
        })
    },
)

test("the spouse's profileId makes the spouse travel", () => {
    expect(prefill("one_parent", "ben")).toMatchObject({ adultName: "Ben", parentName: "Ana" })
})

test("both parents sign for another adult", () => {
    expect(prefill("other_adult", "ana")).toMatchObject({
        adultName: "",
        parentName: "Ana",
        secondParentName: "Ben",
        hasSecondParent: true,
    })
})

test("a relative's profileId selects the accompanying adult", () => {
    expect(prefill("other_adult", "rosa").adultName).toBe("Rosa")
})

test.each([
    ["ana", false],
    ["rosa", true],
])("land crossings with %s have hasSecondParent %s", (profileId, expected) => {
    expect(prefill("land_crossings", profileId).hasSecondParent).toBe(expected)
})

test("swapping parents moves each phone number with its name", () => {
    expect(swapParents(buildLetterValues())).toMatchObject({
        adultName: "Ben Lopez",
        adultPhone: "512-555-0178",
        parentName: "Ana Lopez",
        parentPhone: "512-555-0142",
    })
})

test("swapping parents replaces the previous relationship", () => {
    expect(swapParents(buildLetterValues()).adultRelationship).toBe("parent")
})

test("assigning another adult empties the previous adult's details", () => {
    expect(
        assignAdult(getTemplate("other_adult"), buildLetterValues(), "adult", "Rosa"),
    ).toMatchObject({
        adultName: "Rosa",
        adultPhone: "",
        adultRelationship: "",
    })
})

test.each(["", "Rosa"])(
    "assigning Rosa over the name '%s' keeps the phone number",
    (parentName) => {
        const values = assignAdult(
            getTemplate("other_adult"),
            buildLetterValues({ parentName }),
            "parent",
            "Rosa",
        )
        expect(values.parentPhone).toBe("512-555-0178")
    },
)

test("assigning the signing parent as the traveling parent swaps them", () => {
    const values = assignAdult(getTemplate("one_parent"), buildLetterValues(), "adult", "Ben Lopez")
    expect(values).toMatchObject({ adultName: "Ben Lopez", parentName: "Ana Lopez" })
})
