import type { Page } from "@playwright/test"
import { defineScene } from "../support/defineScene"
import { openTab, press } from "../support/fixtures"
import { answerQuestions, startQuiz } from "../support/quiz"

async function openSavedResult(page: Page) {
    await openTab(page, "Prepare")
    await press(page, /^Route,/)
}

async function reportLostPassport(page: Page) {
    await startQuiz(page)
    await answerQuestions(page, /^It was lost/)
}

async function answerTwoQuestions(page: Page) {
    await startQuiz(page)
    await answerQuestions(page, /^I have it/, /^No, it’s/)
}

defineScene("quiz-first-question", ["onboarded"], startQuiz)
defineScene("quiz-answer-selected", ["onboarded"], async (page) => {
    await answerTwoQuestions(page)
    await press(page, /^Issued at 16/, "radio")
})
defineScene("quiz-data-change", ["onboarded"], async (page) => {
    await startQuiz(page)
    await answerQuestions(page, /^I have it/)
})
defineScene("quiz-leave", ["onboarded"], async (page) => {
    await answerTwoQuestions(page)
    await press(page, "Close")
})
defineScene("quiz-from-profile", ["family"], (page) => startQuiz(page, /Maya/))
defineScene("quiz-decided-by-dates", ["relatives"], (page) => startQuiz(page, /Rosa/))

for (const route of ["online", "mail", "correction", "child", "urgent", "abroad"]) {
    defineScene(`quiz-result-${route}`, ["family", `route-${route}`], openSavedResult)
}
defineScene("quiz-result-details", ["family"], reportLostPassport)
defineScene("quiz-result-details-missing", ["family"], async (page) => {
    await reportLostPassport(page)
    await press(page, "16 or 17", "radio")
    await press(page, "3 to 6 weeks", "radio")
    await press(page, "Continue to fees")
})
defineScene("quiz-result-save-to-profile", ["family"], async (page) => {
    await reportLostPassport(page)
    await press(page, "25+", "radio")
    await press(page, "Save to a profile")
})
defineScene("quiz-result-save-failed", ["family", "write-fails"], reportLostPassport)
