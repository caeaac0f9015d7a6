import { expect, openPreview, press, test } from "./support/fixtures"
import { answerQuestions, startQuiz } from "./support/quiz"

test("the last detail brings an agency appointment into view", async ({ page }) => {
    await openPreview(page, ["onboarded"])
    await startQuiz(page)
    await answerQuestions(page, /^It was lost/)
    for (const label of ["25+", "In the U.S.", "Under 3 weeks", "None"]) {
        await press(page, label, "radio")
    }
    await expect(page.getByRole("heading", { name: "Go to a passport agency" })).toBeInViewport()
    await expect(page.getByText("Book an agency appointment")).toBeInViewport()
})

test("continuing with a detail missing scrolls it into view", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openPreview(page, ["onboarded"])
    await startQuiz(page)
    await answerQuestions(page, /^It was lost/)
    await press(page, "Continue to fees")
    await expect(page.getByText("Choose one to continue.").first()).toBeInViewport()
})
