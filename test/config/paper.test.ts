import { PAPER_COLORS } from "../../src/config/theme/paper"
import { getContrastRatio } from "../support/contrast"

describe.each(["light", "dark"] as const)("%s paper", (colorScheme) => {
    test.each([
        ["ink", "check"],
        ["ink", "checkPattern"],
        ["ink", "highlight"],
        ["ink", "envelope"],
        ["print", "check"],
        ["print", "checkPattern"],
        ["print", "highlight"],
        ["print", "envelope"],
        ["marker", "envelope"],
    ] as const)("%s on %s has a contrast of at least 4.5", (foreground, background) => {
        const paper = PAPER_COLORS[colorScheme]
        expect(getContrastRatio(paper[foreground], paper[background])).toBeGreaterThanOrEqual(4.5)
    })
})
