import { formatWorstCase } from "../../src/domain/processingTime"

test.each([
    { route: "ds82", speed: "standard", fastReturn: false, expected: "10 weeks" },
    { route: "ds82", speed: "expedited", fastReturn: false, expected: "7 weeks" },
    { route: "ds82", speed: "expedited", fastReturn: true, expected: "5 weeks 3 days" },
    { route: "opr", speed: "standard", fastReturn: false, expected: "8 weeks" },
] as const)(
    "$route, $speed, fast return $fastReturn takes up to $expected",
    ({ expected, ...service }) => {
        expect(formatWorstCase(service)).toBe(expected)
    },
)
