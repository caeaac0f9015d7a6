import type { Page } from "@playwright/test"
import { openTab, press } from "./fixtures"

/** Starts the quiz from the Prepare tab, for nobody when `name` is omitted. */
export async function startQuiz(page: Page, name?: RegExp) {
    await openTab(page, "Prepare")
    if (name) {
        await press(page, /^Whose passport/)
        await press(page, name, "radio")
        await page
            .getByRole("button", { name: new RegExp(`^Whose passport\\? ${name.source}`) })
            .waitFor()
    }
    await press(page, "Find your route")
}

/** Selects each option in turn and moves on. */
export async function answerQuestions(page: Page, ...options: RegExp[]) {
    for (const option of options) {
        await press(page, option, "radio")
        await press(page, /^(Next|See the result)$/)
    }
}
