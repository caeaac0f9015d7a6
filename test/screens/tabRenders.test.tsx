import { PageTitle } from "../../src/components/layout/PageTitle"
import { withQuizResult } from "../support/prepare"
import { enterText, openTab, press, renderApp } from "../support/renderApp"

// Every tab renders a PageTitle, so its calls identify the tabs that rendered.
jest.mock("../../src/components/layout/PageTitle", () => ({ PageTitle: jest.fn(() => null) }))

async function openStepWithAllTabsMounted(stepName: RegExp) {
    const feeCalculations = [{ profileId: "ana", passportRevision: 0, isReviewed: true }]
    await renderApp({ ...withQuizResult("ds82"), feeCalculations })
    for (const tab of ["Photo", "Directory", "More", "Prepare"]) await openTab(tab)
    await press(stepName)
    jest.mocked(PageTitle).mockClear()
}

function listRenderedTabs() {
    return [...new Set(jest.mocked(PageTitle).mock.calls.map(([{ title }]) => title))]
}

test("a tick in a checklist re-renders only the Prepare tab", async () => {
    await openStepWithAllTabsMounted(/^Checklist,/)
    await press(/^Form DS-82/, "checkbox")
    expect(listRenderedTabs()).toEqual(["Prepare"])
})

test("a keystroke in the check's memo re-renders no tab", async () => {
    await openStepWithAllTabsMounted(/^Fee,/)
    await enterText("Applicant’s full name", "A")
    expect(listRenderedTabs()).toEqual([])
})
