import { LETTER_COLORS } from "../../src/config/theme/letter"
import { getContrastRatio } from "../support/contrast"

test.each([
    ["ink", "paper"],
    ["faintInk", "paper"],
    ["valueInk", "paper"],
    ["blankInk", "blankHighlight"],
])("the letter's %s on %s reaches 4.5:1", (foreground, background) => {
    expect(
        getContrastRatio(LETTER_COLORS[foreground], LETTER_COLORS[background]),
    ).toBeGreaterThanOrEqual(4.5)
})
