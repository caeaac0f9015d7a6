import { getCheckEntries, getMemoNameError } from "../../src/domain/check"

const DETAILS = {
    amountCents: 21687,
    date: "2027-01-10",
    memoName: "Ana Lopez",
    memoDob: "1985-06-15",
}

test("fills in every part except the signature", () => {
    expect(getCheckEntries(DETAILS)).toEqual({
        date: "01/10/2027",
        payee: "U.S. Department of State",
        figures: "216.87",
        words: "Two hundred sixteen and 87/100",
        memo: "Ana Lopez 06/15/1985",
        signature: "",
    })
})

test("the memo ignores stray whitespace", () => {
    expect(getCheckEntries({ ...DETAILS, memoName: "  Ana   Lopez " }).memo).toBe(
        "Ana Lopez 06/15/1985",
    )
})

test("the memo is empty without a name and a date of birth", () => {
    expect(getCheckEntries({ ...DETAILS, memoName: "", memoDob: null }).memo).toBe("")
})

test("a name is accepted up to 60 characters", () => {
    expect(getMemoNameError("a".repeat(60))).toBeUndefined()
    expect(getMemoNameError("a".repeat(61))).toContain("60 characters")
})
