import { readFile } from "node:fs/promises"
import type { Page } from "@playwright/test"
import { completeOneParentLetter, completeOtherAdultLetter, openLetter } from "./support/consent"
import { expect, openPreview, press, test } from "./support/fixtures"

/** Presses Print and replaces the page with the document that a phone would print. */
async function openPrintout(page: Page) {
    const download = page.waitForEvent("download")
    await press(page, "Print")
    const html = await readFile(await (await download).path(), "utf8")
    await page.goto("about:blank")
    await page.setContent(html)
}

test.beforeEach(({ page }) => openPreview(page, ["family"]))

test.describe("on a German phone", () => {
    test.use({ locale: "de-DE" })

    test("the copied letter has English dates", async ({ page }) => {
        await completeOneParentLetter(page)
        await press(page, "Copy")
        await expect(page.getByText("Letter copied")).toBeVisible()
        const text = await page.evaluate(() => navigator.clipboard.readText())
        expect(text).toContain("leaving on March 10, 2027 and returning on March 20, 2027")
    })
})

test("the printout shows a name with markup literally", async ({ page }) => {
    const childName = "<b>$& {{child}}</b> A; B, C"
    await completeOneParentLetter(page)
    await page.getByRole("textbox", { name: "Child’s full name" }).fill(childName)
    await openPrintout(page)
    await expect(page.getByText(childName, { exact: true })).toBeVisible()
})

test("a letter with two signers prints on one page", async ({ page }) => {
    await completeOtherAdultLetter(page)
    await openPrintout(page)
    const pdf = await page.pdf({ format: "Letter" })
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1)
})

test("a refused export scrolls to the first invalid field", async ({ page }) => {
    await openLetter(page, "With one parent")
    await press(page, "Preview")
    const phoneField = page.getByRole("textbox", { name: "Traveling parent’s phone" })
    await expect(phoneField).not.toBeInViewport()
    await press(page, "Print")
    await expect(phoneField).toBeInViewport()
})
