import fc from "fast-check"
import { calculateFees, getOptionLocks, type FeeOptions } from "../../src/domain/fees"

const ROUTINE_BOOK: FeeOptions = {
    route: "ds82",
    ageGroup: "adult",
    product: "book",
    expedited: false,
    fastReturn: false,
}
const BOTH_OPTIONS = { expedited: true, fastReturn: true }

test.each<[string, Partial<FeeOptions>, number, number]>([
    ["DS-82 book, routine", {}, 13000, 0],
    ["DS-82 book, expedited", { expedited: true }, 19000, 0],
    ["DS-82 book, expedited, delivery", BOTH_OPTIONS, 21687, 0],
    ["DS-82 both, expedited, delivery", { product: "both", ...BOTH_OPTIONS }, 24687, 0],
    ["DS-82 card, expedited, delivery unavailable", { product: "card", ...BOTH_OPTIONS }, 9000, 0],
    ["online book, delivery, expediting unavailable", { route: "opr", ...BOTH_OPTIONS }, 15687, 0],
    ["DS-11 adult book, routine", { route: "ds11" }, 13000, 3500],
    [
        "DS-11 child book, expedited, delivery",
        { route: "ds11", ageGroup: "under_16", ...BOTH_OPTIONS },
        18687,
        3500,
    ],
    ["DS-11 child card", { route: "ds11", ageGroup: "under_16", product: "card" }, 1500, 3500],
    ["DS-11 child both", { route: "ds11", ageGroup: "under_16", product: "both" }, 11500, 3500],
    ["DS-5504 name change, expedited, delivery", { route: "ds5504", ...BOTH_OPTIONS }, 8687, 0],
    ["DS-5504 without options", { route: "ds5504", product: "both" }, 0, 0],
])("calculates the fees of %s", (_name, overrides, totalCents, facilityFeeCents) => {
    expect(calculateFees({ ...ROUTINE_BOOK, ...overrides })).toMatchObject({
        totalCents,
        facilityFeeCents,
    })
})

test.each(["ds82", "opr"] as const)("%s never charges the child price", (route) => {
    expect(calculateFees({ ...ROUTINE_BOOK, route, ageGroup: "under_16" }).totalCents).toBe(13000)
})

test("a child can use DS-5504", () => {
    expect(getOptionLocks({ ...ROUTINE_BOOK, route: "ds5504" }, {}).ageGroup).toBeUndefined()
})

test("a printing error is free, even with options and an imminent trip", () => {
    const fees = calculateFees(
        { ...ROUTINE_BOOK, route: "ds5504", ...BOTH_OPTIONS },
        { dataChange: "printing_error", travelWindow: "under_3_weeks" },
    )
    expect(fees.totalCents).toBe(0)
})

test("an agency appointment always charges expediting", () => {
    expect(calculateFees(ROUTINE_BOOK, { travelWindow: "under_3_weeks" }).totalCents).toBe(19000)
})

test("a resident abroad is charged for neither option", () => {
    const fees = calculateFees(
        { ...ROUTINE_BOOK, ...BOTH_OPTIONS },
        { residence: "abroad", travelWindow: "under_3_weeks" },
    )
    expect(fees.totalCents).toBe(13000)
})

test("the total is the sum of the lines for any options", () => {
    const optionsArbitrary = fc.record({
        route: fc.constantFrom("opr", "ds82", "ds11", "ds5504"),
        ageGroup: fc.constantFrom("adult", "under_16"),
        product: fc.constantFrom("book", "card", "both"),
        expedited: fc.boolean(),
        fastReturn: fc.boolean(),
    })
    fc.assert(
        fc.property(optionsArbitrary, (options) => {
            const { lines, totalCents } = calculateFees(options)
            expect(lines.reduce((sum, { amountCents }) => sum + amountCents, 0)).toBe(totalCents)
        }),
        { seed: 1 },
    )
})
