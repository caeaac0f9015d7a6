import { CAMERA_COLORS } from "../../src/config/theme/camera"
import { COLORS } from "../../src/config/theme/colors"
import { getContrastRatio } from "../support/contrast"

function compositeOverWhite(rgbaColor: string) {
    const alpha = parseInt(rgbaColor.slice(7), 16) / 255
    const channels = [1, 3, 5].map((index) => {
        const value = parseInt(rgbaColor.slice(index, index + 2), 16) * alpha + 255 * (1 - alpha)
        return Math.round(value).toString(16).padStart(2, "0")
    })
    return `#${channels.join("")}`
}

test.each([
    ["text", "dim"],
    ["text", "label"],
    ["success", "label"],
    ["caution", "label"],
] as const)("%s on %s keeps 4.5:1 over a white wall", (foreground, background) => {
    const backgroundColor = compositeOverWhite(CAMERA_COLORS[background])
    expect(getContrastRatio(COLORS.dark[foreground], backgroundColor)).toBeGreaterThanOrEqual(4.5)
})
