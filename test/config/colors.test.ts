import { COLORS } from "../../src/config/theme/colors"
import { getContrastRatio } from "../support/contrast"

const TONES = ["primary", "success", "caution", "warning", "error"]
const BACKGROUNDS = ["background", "surface", ...TONES.map((tone) => `${tone}Container`)]
const TEXT_PAIRS = [
    ...["text", "secondaryText", ...TONES].flatMap((foreground) =>
        BACKGROUNDS.map((background) => [foreground, background]),
    ),
    ...TONES.map((tone) => ["onPrimary", tone]),
    ["secondaryText", "divider"],
]

describe.each(Object.entries(COLORS))("the %s theme", (_scheme, colors) => {
    test.each(TEXT_PAIRS)("%s on %s reaches 4.5:1", (foreground, background) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
    })

    test.each(["background", "surface"])("inputBorder on %s reaches 3:1", (background) => {
        expect(getContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3)
    })
})
