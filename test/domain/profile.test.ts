import { summarizeFamily } from "../../src/domain/familySummary"
import { getInitials, wasIssuedUnder16 } from "../../src/domain/profile"

test.each([
    { issueDate: "2026-05-31", expiryDate: "2031-05-30", expected: true },
    { issueDate: "2026-06-01", expiryDate: "2036-05-31", expected: false },
    { issueDate: null, expiryDate: "2031-05-30", expected: true },
    { issueDate: null, expiryDate: "2036-05-31", expected: false },
])(
    "born 2010-06-01, issued $issueDate, expiring $expiryDate: under 16 is $expected",
    ({ expected, ...dates }) => {
        expect(wasIssuedUnder16({ dob: "2010-06-01", ...dates })).toBe(expected)
    },
)

test.each([
    ["Ana", "A"],
    ["émile van der Berg", "ÉB"],
    ["李明", "李"],
    ["🙂", ""],
])("the initials of %s are %j", (name, expected) => {
    expect(getInitials(name)).toBe(expected)
})

test.each([
    [["2026-01-01", "2027-03-01", "2030-01-01"], "2 of 3 passports need renewing now"],
    [["2027-10-01", "2030-01-01"], "1 of 2 passports expires within a year"],
    [["2027-03-01"], "1 passport needs renewing now"],
    [["2030-01-01"], "Nothing expires in the next year"],
])("expiry dates %j are summarized as %j", (expiryDates, expected) => {
    expect(
        summarizeFamily(
            expiryDates.map((expiryDate) => ({ expiryDate })),
            "2027-01-10",
        ),
    ).toBe(expected)
})
