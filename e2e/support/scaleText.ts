import type { Page } from "@playwright/test"

/** Imitates the phone's text size setting, which react-native-web lacks. */
export async function scaleText(page: Page, textScale: number) {
    await page.evaluate((requestedScale) => {
        // The scaling props never reach the DOM, so they are read from the React element tree.
        function getScale(element: HTMLElement) {
            const [, elementFiber] =
                Object.entries(element).find(([key]) => key.startsWith("__reactFiber")) ?? []
            for (let fiber = elementFiber; fiber; fiber = fiber.return) {
                const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
                if (allowFontScaling === false) return 1
                if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier)
            }
            return requestedScale
        }

        const texts = [
            ...document.querySelectorAll<HTMLElement>(
                "[dir=auto], [dir=auto] span, input, textarea",
            ),
        ].map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element)
            return { element, fontSize, lineHeight, scale: getScale(element) }
        })
        for (const { element, fontSize, lineHeight, scale } of texts) {
            element.style.fontSize = `calc(${fontSize} * ${scale})`
            element.style.lineHeight = `calc(${lineHeight} * ${scale})`
        }
    }, textScale)
}
