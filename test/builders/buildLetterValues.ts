import type { LetterValues } from "../../src/domain/consent/templates"

export function buildLetterValues(overrides: Partial<LetterValues> = {}): LetterValues {
    return {
        childName: "Leo Lopez",
        childDob: "2018-09-02",
        adultName: "Ana Lopez",
        adultRelationship: "mother",
        adultPhone: "512-555-0142",
        parentName: "Ben Lopez",
        parentPhone: "512-555-0178",
        secondParentName: "Cam Lopez",
        secondParentPhone: "512-555-0199",
        destination: "Canada",
        purpose: "vacation",
        departureDate: "2027-03-10",
        returnDate: "2027-03-20",
        ...overrides,
    }
}
