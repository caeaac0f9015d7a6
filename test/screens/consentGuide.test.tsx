import { screen } from "@testing-library/react-native"
import { openTab, press, renderApp } from "../support/renderApp"

async function openGuide(answer: RegExp) {
    const services = await renderApp()
    await openTab("More")
    await press(/^Minor consent/)
    await press(/^To get a child’s passport/)
    await press(answer)
    return services
}

test.each([
    [/^We can both attend/, "No extra form"],
    [/^The other parent agrees/, "Consent form DS-3053"],
    [/^I have sole custody/, "Proof of sole authority"],
    [/^I can’t reach/, "Your statement, DS-5525"],
])("the answer %s opens the guide %s", async (answer, expectedTitle) => {
    await openGuide(answer)
    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen()
})

test("the DS-3053 guide states the 90-day limit", async () => {
    await openGuide(/^The other parent agrees/)
    expect(screen.getByText(/within 90 days of the notary’s date/)).toBeOnTheScreen()
})

test("the DS-5525 guide excludes a parent who refuses", async () => {
    await openGuide(/^I can’t reach/)
    expect(screen.getByText("Not for a parent who says no")).toBeOnTheScreen()
})

test("a refusal leads to a court order instead of a form", async () => {
    await openGuide(/^The other parent says no/)
    expect(screen.getByText(/You need their consent, or a court order/)).toBeOnTheScreen()
})

test("going back from a guide returns to the question", async () => {
    await openGuide(/^We can both attend/)
    await press("Go back")
    expect(screen.getByRole("heading", { name: "Which describes you?" })).toBeOnTheScreen()
})

test("the steps are shared as numbered text", async () => {
    const { sharing } = await openGuide(/^The other parent agrees/)
    await press("Share these steps")
    expect(sharing.sharedTexts).toEqual([
        expect.stringContaining("2. They sign in front of a notary"),
    ])
})

test("a failure to share the steps is shown", async () => {
    const { sharing } = await openGuide(/^I have sole custody/)
    sharing.shouldFail = true
    await press("Share these steps")
    expect(screen.getByText("Couldn’t open sharing. Try again.")).toBeOnTheScreen()
})

test.each(["Prepare", "More"])("the %s tab leads to the two kinds of consent", async (tabName) => {
    await renderApp()
    await openTab(tabName)
    await press(/^Minor consent/)
    const kindPattern = /^To (get a child’s passport|travel with a child)/
    expect(screen.getAllByRole("button", { name: kindPattern })).toHaveLength(2)
})
