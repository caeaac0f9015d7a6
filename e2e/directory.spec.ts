import { enterTripDates, openCountry, searchDirectory } from "./support/directory"
import { expect, openPreview, openTab, press, test } from "./support/fixtures"

test("Acceptance check 10: Japan opens with its rule and emergency phone while offline", async ({
    page,
    context,
}) => {
    await openPreview(page, ["onboarded"])
    await context.setOffline(true)
    await openCountry(page, "Japan")
    await expect(page.getByText("your passport cannot expire before you leave")).toBeVisible()
    await expect(page.getByRole("button", { name: "Call +81 3 3224 5000" })).toBeVisible()
})

test("a search from far down the list shows its best match", async ({ page }) => {
    await openPreview(page, ["onboarded"])
    await openTab(page, "Directory")
    await page.getByRole("button", { name: /^Albania,/ }).hover()
    await page.mouse.wheel(0, 9000)
    await expect(page.getByRole("button", { name: /^Albania,/ })).toBeHidden()
    await page.getByRole("searchbox").fill("a")
    await expect(page.getByRole("button", { name: /^Afghanistan,/ })).toBeInViewport()
})

test("clearing a search without results restores the list", async ({ page }) => {
    await openPreview(page, ["onboarded"])
    await searchDirectory(page, "Atlantis")
    await press(page, "Show all countries")
    await expect(page.getByRole("button", { name: /^Afghanistan,/ })).toBeInViewport()
})

test("choosing both dates scrolls the outcome into view", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openPreview(page, ["family"])
    await openCountry(page, "Thailand")
    await enterTripDates(page, "2027-03-10", "2027-03-20")
    await expect(page.getByText("1 new passport needed")).toBeInViewport()
})

test("Emergency scrolls past the trip check to the phone number", async ({ page }) => {
    await openPreview(page, ["family", "relatives"])
    await openCountry(page, "Thailand")
    await enterTripDates(page, "2027-03-10", "2027-03-20")
    await press(page, "Show emergency contacts")
    await expect(page.getByRole("button", { name: /^Call / })).toBeInViewport()
})
