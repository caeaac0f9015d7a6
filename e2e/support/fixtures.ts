import { test as base, expect, type Page } from "@playwright/test"

export interface SceneOptions {
    sceneAction: "screenshot" | "audit"
    extraScenarios: string[]
    textScale: number
}

const FIXED_DATE = "2027-01-10"

/** Every test fails on an uncaught error, and on a request that leaves the preview's origin. */
export const test = base.extend<SceneOptions>({
    sceneAction: ["screenshot", { option: true }],
    extraScenarios: [[], { option: true }],
    textScale: [1, { option: true }],
    page: async ({ page, context, baseURL }, runTest) => {
        const problems: string[] = []
        const previewHost = new URL(String(baseURL)).host
        const isForeign = (url: URL) => url.host !== "" && url.host !== previewHost
        page.on("pageerror", (error) => problems.push(`Uncaught error: ${error.message}`))
        page.on("websocket", (socket) => {
            if (isForeign(new URL(socket.url()))) problems.push(`WebSocket to ${socket.url()}`)
        })
        await context.route(isForeign, (route) => {
            problems.push(`Request to ${route.request().url()}`)
            return route.abort()
        })
        await runTest(page)
        expect(problems).toEqual([])
    },
})

export async function openPreview(page: Page, scenarios: string[] = []) {
    const parameters = new URLSearchParams([
        ["today", FIXED_DATE],
        ...scenarios.map((name) => ["scenario", name]),
    ])
    await page.goto(`/?${parameters}`)
    await page.getByRole("heading").first().waitFor({ timeout: 90_000 })
}

export async function press(
    page: Page,
    name: string | RegExp,
    role: Parameters<Page["getByRole"]>[0] = "button",
) {
    await page.getByRole(role, { name, exact: true }).click()
}

export async function openTab(page: Page, name: string) {
    await press(page, name, "tab")
}

/** Opens the date field whose label starts with `label` and selects `date`. */
export async function pickDate(page: Page, label: string, date: string) {
    await press(page, new RegExp(`^${label}`))
    await page.getByLabel("Date picker").fill(date)
    await press(page, "Done")
}

export { expect }
