import { getProcessingAddress } from "../../src/domain/processingAddress"

const CENTER = "National Passport Processing Center"

test.each(["CA", "FL", "IL", "MN", "NY", "TX", "tx"])(
    "a routine DS-82 from %s goes to Irving",
    (stateCode) => {
        expect(getProcessingAddress({ route: "ds82", speed: "standard", stateCode })).toEqual({
            lines: [CENTER, "PO Box 640155", "Irving, TX 75064-0155"],
        })
    },
)

test.each(["OH", "DC", "GU", "ZZ", null])(
    "a routine DS-82 from %s goes to the general address",
    (stateCode) => {
        expect(getProcessingAddress({ route: "ds82", speed: "standard", stateCode })).toEqual({
            lines: [CENTER, "PO Box 90155", "Philadelphia, PA 19190-0155"],
        })
    },
)

describe.each(["TX", "OH"])("from %s", (stateCode) => {
    test.each([
        ["ds82", "expedited", "PO Box 90955", "Philadelphia, PA 19190-0955"],
        ["ds5504", "standard", "Post Office Box 90107", "Philadelphia, PA 19190-0107"],
        ["ds5504", "expedited", "Post Office Box 90907", "Philadelphia, PA 19190-0907"],
    ] as const)("%s, %s goes to %s", (route, speed, boxLine, cityLine) => {
        expect(getProcessingAddress({ route, speed, stateCode })).toEqual({
            lines: [CENTER, boxLine, cityLine],
        })
    })
})

test.each(["ds11", "opr"] as const)("%s has no address", (route) => {
    expect(getProcessingAddress({ route, speed: "standard", stateCode: "TX" })).toBeNull()
})
