import { screen } from "@testing-library/react-native"
import { buildProfile } from "../builders/buildProfile"
import { launchApp, openTab, press } from "../support/renderApp"
import { openPrepareStep, openPrepareTab, withQuizResult } from "../support/prepare"

const OWNER = { profileId: "ana", passportRevision: 0 }
const SAVED_PROGRESS = {
    ...withQuizResult("ds82", { dataChange: "none" }),
    feeCalculations: [{ ...OWNER, expedited: true, isReviewed: true }],
    checklistRuns: [{ ...OWNER, doneKeys: ["form_ds82"] }],
}

function getButton(name: string | RegExp) {
    return screen.getByRole("button", { name })
}

function expectNoProgress() {
    expect(getButton(/^Route, next, Online, by mail or in person\?/)).toBeOnTheScreen()
    expect(getButton(/^Fee, to do/)).toBeOnTheScreen()
    expect(getButton(/^Checklist, to do, What to gather/)).toBeOnTheScreen()
}

test("a person without a saved route is shown no route", async () => {
    await openPrepareTab({ profiles: [buildProfile()], settings: { preparingProfileId: "ana" } })
    expectNoProgress()
})

test("finished steps show their results, and the first open step is next", async () => {
    await openPrepareTab(SAVED_PROGRESS)
    expect(getButton("Route, done, Renew by mail (DS-82)")).toBeOnTheScreen()
    expect(getButton("Fee, done, $190.00, expedited")).toBeOnTheScreen()
    expect(getButton(/^Photo, next/)).toBeOnTheScreen()
    expect(getButton("Checklist, to do, 1 of 4 ready")).toBeOnTheScreen()
})

test("the main button opens the next step", async () => {
    await openPrepareTab(withQuizResult("ds82"))
    await press("Work out the fee")
    expect(screen.getByRole("heading", { name: "Ana’s fees" })).toBeOnTheScreen()
})

test("a fee for a default route is stated as conditional", async () => {
    await openPrepareStep("Fee")
    await press("Continue to checklist")
    await press("Finish later")
    expect(getButton(/^Route, next/)).toBeOnTheScreen()
    expect(getButton("Fee, done, $130.00 if you renew by mail")).toBeOnTheScreen()
})

test("each person has their own progress", async () => {
    await openPrepareTab(SAVED_PROGRESS)
    await press(/^Whose passport\?/)
    await press("No one in particular", "radio")
    expectNoProgress()
})

test("the chosen person survives a restart", async () => {
    const services = await openPrepareTab({ profiles: [buildProfile()] })
    await press(/^Whose passport\?/)
    await press("Ana Lopez", "radio")
    await launchApp(services)
    await openTab("Prepare")
    expect(getButton("Whose passport? Ana Lopez")).toBeOnTheScreen()
})

test("progress saved before the passport's dates were edited is not shown", async () => {
    await openPrepareTab({ ...SAVED_PROGRESS, profiles: [buildProfile({ passportRevision: 1 })] })
    expectNoProgress()
})

test("Start over clears the progress after a confirmation", async () => {
    await openPrepareTab(SAVED_PROGRESS)
    await press(/^Start over/)
    await press("Clear and start over")
    expectNoProgress()
})
