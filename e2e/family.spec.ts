import { expect, openPreview, pickDate, press, test } from "./support/fixtures"

test.use({ timezoneId: "America/Los_Angeles" })

test("a new user adds a traveller and sees five reminders after a restart", async ({ page }) => {
    await openPreview(page)
    await press(page, "Get started")
    await press(page, "Continue")
    await press(page, "Turn on reminders")
    await press(page, "Add your first traveller")
    await page.getByLabel("Full name").fill("Ana Lopez")
    await pickDate(page, "Date of birth", "1955-03-04")
    await pickDate(page, "Issue date", "2018-04-01")
    await press(page, "Save")
    await page.getByRole("button", { name: /^Ana Lopez/ }).waitFor()

    await page.reload()
    await press(page, /^Ana Lopez/)

    for (const date of [
        "Mar 31, 2027",
        "Jun 30, 2027",
        "Sep 30, 2027",
        "Dec 31, 2027",
        "Feb 29, 2028",
    ]) {
        await expect(page.getByText(date, { exact: true })).toBeVisible()
    }
})
