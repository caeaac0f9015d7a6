import { getOnlineEncodings, isOnlineFileSizeValid } from "../../../src/domain/photo/onlineFile"

test.each([
    [55_295, false],
    [55_296, true],
    [10_000_000, true],
    [10_000_001, false],
])("for %i bytes, isOnlineFileSizeValid is %s", (byteCount, isValid) => {
    expect(isOnlineFileSizeValid(byteCount)).toBe(isValid)
})

test("a small file is encoded at full quality and never enlarged", () => {
    expect(getOnlineEncodings(40_000, 900)).toEqual([{ quality: 1 }])
})

test("a large file keeps its width on the first attempt, then shrinks", () => {
    const widths = getOnlineEncodings(14_000_000, 8000).map(({ width }) => width)
    expect(widths).toEqual([undefined, 5600, 4000, 2000])
})
