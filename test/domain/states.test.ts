import { searchStates } from "../../src/domain/states"

test("an empty query lists 50 states, DC and five territories", () => {
    expect(searchStates("")).toHaveLength(56)
})

test.each([
    [" TEXAS ", "TX"],
    ["tx", "TX"],
    ["in", "IN"],
    ["Washington DC", "DC"],
    ["newyork", "NY"],
    ["Hawaiʻi", "HI"],
    ["us virgin islands", "VI"],
])("%j finds %s first", (query, expectedCode) => {
    expect(searchStates(query)[0]?.code).toBe(expectedCode)
})
