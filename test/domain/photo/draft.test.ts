import {
    getDraftDate,
    getPrintDpi,
    isCropTooSmall,
    isDraftOutdated,
    sortDrafts,
} from "../../../src/domain/photo/draft"
import { buildPhotoDraft } from "../../builders/buildPhotoDraft"

test.each([
    ["2027-07-05", false],
    ["2027-07-06", true],
])("on %s, whether a draft from January 5 is outdated is %s", (today, isOutdated) => {
    setTimeZone("America/New_York")
    expect(isDraftOutdated(buildPhotoDraft(), today)).toBe(isOutdated)
})

test("a draft's date is the local one", () => {
    setTimeZone("America/Los_Angeles")
    expect(getDraftDate(buildPhotoDraft({ createdAt: "2027-01-06T03:30:00.000Z" }))).toBe(
        "2027-01-05",
    )
})

test("drafts sort by person, and newest first for each", () => {
    const drafts = [
        buildPhotoDraft({ id: "ana-old", profileId: "ana", createdAt: "2027-01-01T12:00:00Z" }),
        buildPhotoDraft({ id: "leo", profileId: "leo", createdAt: "2027-01-02T12:00:00Z" }),
        buildPhotoDraft({ id: "ana-new", profileId: "ana", createdAt: "2027-01-03T12:00:00Z" }),
    ]
    expect(sortDrafts(drafts).map(({ id }) => id)).toEqual(["ana-new", "ana-old", "leo"])
})

test.each([
    [599, true],
    [600, false],
])("for a %i px crop, isCropTooSmall is %s", (size, isTooSmall) => {
    expect(isCropTooSmall(buildPhotoDraft({ crop: { x: 0, y: 0, size } }))).toBe(isTooSmall)
})

test.each([
    [599, 299],
    [1400, 300],
])("a %i px crop prints at %i dpi", (size, dpi) => {
    expect(getPrintDpi(buildPhotoDraft({ crop: { x: 0, y: 0, size } }))).toBe(dpi)
})
