import ICAL from "ical.js"
import { readFile } from "node:fs/promises"
import { expect, openPreview, openTab, press, test } from "./support/fixtures"

test("the calendar file has the family's future dates", async ({ page }) => {
    await openPreview(page, ["family"])
    await openTab(page, "More")
    await press(page, /^Notifications/)
    await press(page, "Add to my calendar")
    const download = page.waitForEvent("download")
    await press(page, "Share calendar file")
    const text = await readFile(await (await download).path(), "utf8")
    expect(new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent")).toHaveLength(13)
})

test("deleted data stays deleted after a reload", async ({ page }) => {
    await openPreview(page, ["family", "texas"])
    await openTab(page, "More")
    await press(page, "Delete all data")
    await press(page, "Delete everything")
    await expect(page.getByRole("tab", { name: "Family", selected: true })).toBeVisible()
    await page.reload()
    await openTab(page, "More")
    await expect(page.getByRole("button", { name: "State of residence, Not set" })).toBeVisible()
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Rivera|maya/)
})
