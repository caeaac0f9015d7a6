import type { Profile } from "../../src/domain/profile"

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
    return {
        id: "ana",
        name: "Ana Lopez",
        relationship: "self",
        dob: "1985-06-15",
        passportType: "book",
        issueDate: "2018-04-01",
        expiryDate: "2028-03-31",
        numberLast4: "",
        notes: "",
        remindersOn: true,
        passportRevision: 0,
        createdAt: "2027-01-01T00:00:00.000Z",
        updatedAt: "2027-01-01T00:00:00.000Z",
        ...overrides,
    }
}
