import { expect, openPreview, openTab, press, test } from "./support/fixtures"
import { answerQuestions } from "./support/quiz"

const CHECK_PART_HEIGHT_LIMIT = 64

test("a profile leads through the quiz, fee and checklist to a copied address", async ({
    page,
}) => {
    await openPreview(page, ["family", "texas"])
    await press(page, /^Maya Rivera/)
    await press(page, /^Take quiz/)
    await answerQuestions(page, /^I have it/, /^New name, with a document/)
    await press(page, "In the U.S.", "radio")
    await press(page, "Later or none", "radio")
    await press(page, "Continue to fees")

    await expect(page.getByRole("radio", { name: "Memo, Maya Rivera 04/18/1988" })).toBeVisible()
    await press(page, "1-3 day delivery", "switch")
    await press(page, "Continue to checklist")

    for (const item of [
        /^Form DS-82/,
        /^Most recent/,
        /^Name-change/,
        /^Photo/,
        /^Check for \$156\.87/,
    ]) {
        await press(page, item, "checkbox")
    }
    await expect(page.getByRole("heading", { name: "Ready to mail" })).toBeInViewport()
    await press(page, "Copy address")

    await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toBe("National Passport Processing Center\nPO Box 640155\nIrving, TX 75064-0155")
})

test("the longest amount and a 60-character name fit the check at 320 pt", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openPreview(page, ["family", "long-name", "route-mail"])
    await openTab(page, "Prepare")
    await press(page, /^Fee,/)
    await press(page, "Both", "radio")
    await press(page, "Expedited service", "switch")
    await press(page, "1-3 day delivery", "switch")

    const parts = page.getByRole("radiogroup", { name: "Sample check" }).getByRole("radio")
    await expect(parts).toHaveCount(6)
    await expect
        .poll(() =>
            parts.evaluateAll(
                (elements, heightLimit) =>
                    elements
                        .filter(
                            (part) =>
                                part.scrollWidth > part.clientWidth ||
                                part.clientHeight > heightLimit,
                        )
                        .map((part) => part.ariaLabel),
                CHECK_PART_HEIGHT_LIMIT,
            ),
        )
        .toEqual([])
})
