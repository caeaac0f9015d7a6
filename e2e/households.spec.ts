import type { Page } from "@playwright/test"
import { expect, openPreview, pickDate, press, test } from "./support/fixtures"
import { answerQuestions } from "./support/quiz"

test.beforeEach(async ({ page }) => {
    await openPreview(page)
    await press(page, "Get started")
    await press(page, "Continue")
    await press(page, "Turn on reminders")
})

async function addProfileAndStartQuiz(page: Page, issueDate: string) {
    await press(page, "Add your first traveller")
    await page.getByLabel("Full name").fill("Ana Lopez")
    await pickDate(page, "Date of birth", "1985-06-15")
    await pickDate(page, "Issue date", issueDate)
    await press(page, "Save")
    await press(page, /^Ana Lopez/)
    await press(page, /^Take quiz/)
}

async function selectDetails(page: Page, ...labels: string[]) {
    for (const label of labels) await press(page, label, "radio")
}

async function expectRoute(page: Page, title: string, formName: string) {
    await expect(page.getByRole("heading", { name: title })).toBeVisible()
    await expect(page.getByText(`Form ${formName}`, { exact: true })).toBeVisible()
}

async function expectChecklist(page: Page, labels: RegExp[]) {
    await press(page, "Continue to checklist")
    await expect(page.getByRole("checkbox")).toHaveText(labels, { useInnerText: true })
}

test("a name change after marriage renews by mail for $130", async ({ page }) => {
    await addProfileAndStartQuiz(page, "2021-04-01")
    await answerQuestions(page, /^I have it/, /^New name, with a document/)
    await expectRoute(page, "Renew by mail", "DS-82")
    await selectDetails(page, "In the U.S.", "Later or none")
    await press(page, "Continue to fees")

    await expect(page.getByLabel("Your check, $130.00")).toBeVisible()
    await expectChecklist(page, [
        /^Form DS-82/,
        /^Most recent passport/,
        /^Name-change document/,
        /^Photo, stapled/,
        /^Check for \$130\.00/,
    ])
})

test("a name change in the passport’s first year is free", async ({ page }) => {
    await addProfileAndStartQuiz(page, "2026-06-01")
    await answerQuestions(page, /^I have it/, /^New name, with a document/)
    await expectRoute(page, "Correct by mail", "DS-5504")
    await selectDetails(page, "In the U.S.", "Later or none")
    await press(page, "Continue to fees")

    await expect(page.getByLabel("Total, $0.00")).toBeVisible()
    await expectChecklist(page, [
        /^Form DS-5504/,
        /^Current passport/,
        /^Name-change document/,
        /^Photo, stapled/,
    ])
})

test("a baby’s first passport is applied for in person, for $100 and $35", async ({ page }) => {
    await press(page, "Get a first passport")
    await expectRoute(page, "Apply in person", "DS-11")
    await selectDetails(page, "Under 16", "In the U.S.", "Later or none")
    await press(page, "Continue to fees")

    await expect(page.getByLabel("Your check, $100.00")).toBeVisible()
    await expectChecklist(page, [
        /^Form DS-11/,
        /^Proof of citizenship/,
        /^Proof that you are the parents/,
        /^Parents’ photo IDs/,
        /^Both parents’ consent/,
        /^Photo, loose/,
        /^Check for \$100\.00/,
        /^Separate payment of \$35\.00/,
    ])
})

test("a book that expired seven years ago is replaced in person, for $130 and $35", async ({
    page,
}) => {
    await addProfileAndStartQuiz(page, "2010-01-02")
    await press(page, "See the result")
    await expectRoute(page, "Apply in person", "DS-11")
    await selectDetails(page, "In the U.S.", "Later or none", "In good shape", "None")
    await press(page, "Continue to fees")

    await expect(page.getByLabel("Your check, $130.00")).toBeVisible()
    await expectChecklist(page, [
        /^Form DS-11/,
        /^Last passport/,
        /^Photo ID/,
        /^Photo, loose/,
        /^Check for \$130\.00/,
        /^Separate payment of \$35\.00/,
    ])
})
