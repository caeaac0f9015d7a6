import { defineConfig } from "@playwright/test"
import type { SceneOptions } from "./e2e/support/fixtures"
import { LAUNCH_OPTIONS } from "./e2e/support/launchOptions"

const port = process.env.PREVIEW_PORT ?? "8199"
const baseURL = `http://localhost:${port}`
const SCENES = "**/*.scenes.ts"

export default defineConfig<SceneOptions>({
    testDir: "e2e",
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: "dot",
    use: {
        baseURL,
        launchOptions: LAUNCH_OPTIONS,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/New_York",
        permissions: ["camera", "clipboard-read", "clipboard-write"],
        actionTimeout: 30_000,
    },
    projects: [
        { name: "browser", testMatch: "**/*.spec.ts" },
        { name: "bench", testDir: "bench", testMatch: "*.bench.ts" },
        { name: "accessibility", testMatch: SCENES, use: { sceneAction: "audit" } },
        { name: "light", testMatch: SCENES, use: { deviceScaleFactor: 2 } },
        { name: "dark", testMatch: SCENES, use: { deviceScaleFactor: 2, colorScheme: "dark" } },
        {
            name: "small",
            testMatch: SCENES,
            use: { viewport: { width: 320, height: 568 }, extraScenarios: ["long-name"] },
        },
        { name: "large-text", testMatch: SCENES, use: { textScale: 2 } },
    ],
    webServer: {
        // A production build of the preview loads several times faster than the dev server's bundle.
        command: `expo export dev --platform web && expo serve dev/dist --port ${port}`,
        url: baseURL,
        reuseExistingServer: !process.env.CI,
        timeout: 300_000,
        env: { EXPO_OFFLINE: "1" },
    },
})
