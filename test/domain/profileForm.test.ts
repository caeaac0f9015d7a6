import * as v from "valibot"
import { createProfileFormSchema } from "../../src/domain/profileForm"
import { buildProfile } from "../builders/buildProfile"

const schema = createProfileFormSchema("2027-01-10")

test.each([
    ["a blank name", { name: " \u200b " }, "name"],
    ["a 61-character name", { name: "a".repeat(61) }, "name"],
    ["a missing birth date", { dob: null }, "dob"],
    ["a future birth date", { dob: "2027-01-11", issueDate: null }, "dob"],
    ["a future issue date", { issueDate: "2027-01-11" }, "issueDate"],
    ["an issue date before birth", { issueDate: "1985-06-14" }, "issueDate"],
    ["a missing expiry date", { expiryDate: null }, "expiryDate"],
    ["expiry on the issue date", { expiryDate: "2018-04-01" }, "expiryDate"],
    ["expiry before birth", { issueDate: null, expiryDate: "1980-01-01" }, "expiryDate"],
    ["three digits", { numberLast4: "123" }, "numberLast4"],
    ["a letter among the digits", { numberLast4: "A123" }, "numberLast4"],
    ["1,001 characters of notes", { notes: "a".repeat(1001) }, "notes"],
])("%s is refused on its field", (_description, overrides, fieldName) => {
    const { issues = [] } = v.safeParse(schema, { ...buildProfile(), ...overrides })
    expect(issues.map((issue) => v.getDotPath(issue))).toEqual([fieldName])
})

test.each([
    ["  Zoë   O’Brien-Núñez\n", "Zoë O’Brien-Núñez"],
    ["Jose\u0301", "José"],
    ["李 明", "李 明"],
    ["𠮷".repeat(60), "𠮷".repeat(60)],
])("the name %j is stored as %j", (name, expected) => {
    expect(v.parse(schema, buildProfile({ name })).name).toBe(expected)
})

test.each(["0042", " 00 42 ", "００４２"])("the digits %j are stored as 0042", (numberLast4) => {
    expect(v.parse(schema, buildProfile({ numberLast4 })).numberLast4).toBe("0042")
})
