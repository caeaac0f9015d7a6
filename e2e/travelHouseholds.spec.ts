import type { Page } from "@playwright/test"
import { enterTripDates, openCountry } from "./support/directory"
import { expect, openPreview, pickDate, press, test } from "./support/fixtures"
import { answerQuestions } from "./support/quiz"

interface Traveller {
    name: string
    relationship: "Self" | "Spouse" | "Child" | "Other"
    dob: string
    expiryDate: string
}

const ANA: Traveller = {
    name: "Ana Lopez",
    relationship: "Self",
    dob: "1986-04-18",
    expiryDate: "2027-05-22",
}
const BEN: Traveller = {
    name: "Ben Lopez",
    relationship: "Spouse",
    dob: "1984-11-02",
    expiryDate: "2031-03-04",
}
const LEO: Traveller = {
    name: "Leo Lopez",
    relationship: "Child",
    dob: "2016-09-02",
    expiryDate: "2027-06-01",
}
const MIA: Traveller = {
    name: "Mia Lopez",
    relationship: "Child",
    dob: "2020-05-06",
    expiryDate: "2029-08-15",
}
const ROSA: Traveller = {
    name: "Rosa Diaz",
    relationship: "Other",
    dob: "1955-03-04",
    expiryDate: "2027-07-20",
}

/** Onboards, adds `travellers`, and checks a trip to Italy that starts in exactly ten weeks. */
async function planTripFromFreshInstall(page: Page, travellers: Traveller[]) {
    await openPreview(page)
    await press(page, "Get started")
    await press(page, "Continue")
    await press(page, "Turn on reminders")
    for (const { name, relationship, dob, expiryDate } of travellers) {
        await press(page, /^Add (your first|a) traveller/)
        await page.getByLabel("Full name").fill(name)
        await press(page, relationship, "radio")
        await pickDate(page, "Date of birth", dob)
        await pickDate(page, "Expiry date", expiryDate)
        await press(page, "Save")
        await page.getByRole("button", { name: new RegExp(`^${name}`) }).waitFor()
    }
    await openCountry(page, "Italy")
    await enterTripDates(page, "2027-03-21", "2027-04-02")
}

test("five people with a trip in ten weeks go from the trip check to a child’s fee", async ({
    page,
}) => {
    await planTripFromFreshInstall(page, [ANA, BEN, LEO, MIA, ROSA])
    await expect(page.getByRole("group", { name: /Meets rule/ })).toHaveCount(3)
    await expect(page.getByRole("button", { name: /Renew first.*Expedited service/ })).toHaveCount(
        2,
    )

    await press(page, /^Leo Lopez, Renew first/)
    await answerQuestions(page, /^I have it/, /^No, it’s all correct/)
    await press(page, "In the U.S.", "radio")
    await press(page, "Continue to fees")

    await expect(page.getByRole("switch", { name: /^Expedited/ })).toBeChecked()
    await expect(page.getByText("$160.00").first()).toBeVisible()
})

test("returning to a traveller from the trip check does not repeat the quiz", async ({ page }) => {
    await planTripFromFreshInstall(page, [ANA])
    await press(page, /^Ana Lopez, Renew first/)
    await answerQuestions(page, /^I have it/, /^No, it’s all correct/, /^In the U.S./)
    await press(page, "Go back")
    await press(page, /^Ana Lopez, Renew first/)
    await expect(page.getByRole("button", { name: "Continue to fees" })).toBeVisible()
})

test("one parent flying with a child goes from the trip check to a complete letter", async ({
    page,
}) => {
    await planTripFromFreshInstall(page, [{ ...ANA, expiryDate: "2032-05-22" }, MIA])
    await press(page, /^Write a consent letter/)
    await press(page, /^With one parent/)
    await page.getByLabel("Traveling parent’s phone").fill("(512) 555-0142")
    await page.getByLabel("Signing parent’s full name").fill("Ben Lopez")
    await page.getByLabel("Signing parent’s phone").fill("(512) 555-0178")
    await page.getByLabel("Purpose").fill("vacation")
    await press(page, "Copy")

    await expect(page.getByText("Letter copied")).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
        /I, Ben Lopez.*Mia Lopez, born May 6, 2020.*Ana Lopez.*Italy, leaving on March 21, 2027 and returning on April 2, 2027/s,
    )
})
