import { getPhotoHints } from "../../../src/domain/photo/quality"
import {
    applyGains,
    blurImage,
    drawImage,
    drawPortrait,
    type Rgb,
} from "../../builders/drawPortrait"

describe("getPhotoHints", () => {
    test("gives no hint for a well-lit portrait", () => {
        expect(getPhotoHints(drawPortrait()).hints).toEqual([])
    })

    test("gives no hint for well-lit dark skin with dark hair and clothes", () => {
        const portrait = drawPortrait({
            skin: [62, 40, 30],
            hair: [12, 10, 10],
            shirt: [20, 20, 24],
        })
        expect(getPhotoHints(portrait).hints).toEqual([])
    })

    test.each<[string, Rgb]>([
        ["white", [255, 255, 255]],
        ["ivory", [255, 255, 240]],
        ["linen", [250, 240, 230]],
        ["light gray", [205, 205, 205]],
    ])("accepts a %s background", (_name, background) => {
        expect(getPhotoHints(drawPortrait({ background })).hints).toEqual([])
    })

    test("weights the mean luma as BT.601 does", () => {
        const image = drawImage(600, 600, () => [200, 100, 50])
        expect(getPhotoHints(image).meanLuma).toBeCloseTo(124.2)
    })

    test.each([
        [89, ["too_dark"]],
        [91, []],
        [229, []],
        [231, ["too_bright"]],
    ])("at a mean luma of %i, the exposure hints are %j", (luma, expectedHints) => {
        const { hints } = getPhotoHints(drawImage(600, 600, () => [luma, luma, luma]))
        expect(hints.filter((hint) => hint.startsWith("too_"))).toEqual(expectedHints)
    })

    test("flags a gray background as dark", () => {
        const portrait = drawPortrait({ background: [160, 160, 160] })
        expect(getPhotoHints(portrait).hints).toEqual(["dark_background"])
    })

    test.each<[string, Rgb]>([
        ["pale blue", [205, 225, 250]],
        ["yellow", [250, 240, 190]],
        ["pink", [250, 215, 220]],
    ])("flags a %s background as colored", (_name, background) => {
        expect(getPhotoHints(drawPortrait({ background })).hints).toEqual(["colored_background"])
    })

    test.each([
        ["left_side_darker", 180],
        ["right_side_darker", 300],
    ])("reports %s for a shadow that starts at x = %i", (hint, shadowX) => {
        const portrait = applyGains(drawPortrait(), (x) =>
            x >= shadowX && x < shadowX + 120 ? [0.7, 0.7, 0.7] : [1, 1, 1],
        )
        expect(getPhotoHints(portrait).hints).toEqual([hint])
    })

    test("flags a blurred face", () => {
        expect(getPhotoHints(blurImage(drawPortrait(), 2)).hints).toEqual(["blurry"])
    })

    test("does not report uneven light for a black image", () => {
        const { hints } = getPhotoHints(drawImage(600, 600, () => [0, 0, 0]))
        expect(hints).toEqual(["too_dark", "dark_background", "blurry"])
    })
})
