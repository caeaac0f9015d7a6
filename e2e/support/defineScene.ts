import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import { expect, openPreview, test } from "./fixtures"
import { scaleText } from "./scaleText"

const ANIMATION_TIMEOUT_MS = 400
const MAX_SCREENSHOT_HEIGHT = 3200

function measureScrollOverflow(page: Page) {
    return page.evaluate(() =>
        Math.max(
            0,
            ...[...document.querySelectorAll("div")]
                .filter((element) => !element.closest("[aria-hidden=true]"))
                .filter((element) => getComputedStyle(element).overflowY === "auto")
                .map((element) => element.scrollHeight - element.clientHeight),
        ),
    )
}

/** Saves the viewport, and a second, taller picture when the screen scrolls. */
async function saveScreenshots(page: Page, basePath: string) {
    await page.screenshot({ path: `${basePath}.png` })
    const overflow = await measureScrollOverflow(page)
    const viewport = page.viewportSize()
    if (overflow === 0 || !viewport) return
    await page.setViewportSize({
        ...viewport,
        height: Math.min(viewport.height + overflow, MAX_SCREENSHOT_HEIGHT),
    })
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
    await page.screenshot({ path: `${basePath}.full.png` })
}

async function expectAccessible(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze()
    const severeViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))
    expect(severeViolations).toEqual([])
}

/** Declares one state of one screen. `npm test` audits it and `npm run screenshots` captures it. */
export function defineScene(
    name: string,
    scenarios: string[],
    reachState?: (page: Page) => Promise<unknown>,
) {
    test(name, async ({ page, sceneAction, extraScenarios, textScale }, { project }) => {
        await openPreview(page, [...scenarios, ...extraScenarios])
        await reachState?.(page)
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
        if (sceneAction === "audit") return expectAccessible(page)
        if (textScale !== 1) await scaleText(page, textScale)
        await saveScreenshots(page, `screenshots/${project.name}/${name}`)
    })
}
