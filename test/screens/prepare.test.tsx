import { screen } from "@testing-library/react-native"
import { buildProfile } from "../builders/buildProfile"
import { launchApp, openTab, pickDate, press, renderApp } from "../support/renderApp"
import { openPrepareStep, openPrepareTab, withQuizResult } from "../support/prepare"
import { renderDraftList } from "./photo/draftSupport"

const OWNER = { profileId: "ana", passportRevision: 0 }
const SAVED_PROGRESS = {
    ...withQuizResult("ds82"),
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
    expect(getButton("Route, done, Renew by mail (DS\u201182)")).toBeOnTheScreen()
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

test("the photo step opens the guide when there is no draft", async () => {
    await openPrepareStep("Photo", SAVED_PROGRESS)
    expect(screen.getByRole("heading", { name: "Set up the shot" })).toBeOnTheScreen()
})

test("the photo step opens the person's draft", async () => {
    await renderDraftList()
    await openTab("Prepare")
    await press(/^Whose passport\?/)
    await press("Ana Lopez", "radio")
    await press(/^Photo,/)
    expect(screen.getByRole("heading", { name: "Check the photo" })).toBeOnTheScreen()
})

test("the route step opens the saved result", async () => {
    await openPrepareStep("Route", SAVED_PROGRESS)
    expect(screen.getByRole("heading", { name: "Renew by mail" })).toBeOnTheScreen()
})

test("the route step stays open while the result lacks a detail", async () => {
    await openPrepareTab(withQuizResult("ds11", { travelWindow: undefined }))
    expect(getButton("Route, next, A few details are left")).toBeOnTheScreen()
})

test("editing the passport's dates clears the progress", async () => {
    const services = await renderApp(SAVED_PROGRESS)
    await press(/^Ana Lopez/)
    await press("Edit")
    await pickDate(services, "Expiry date", "2027-05-21")
    await press("Save")
    await launchApp(services)
    await openTab("Prepare")
    expectNoProgress()
})

test("Start over clears the progress after a confirmation", async () => {
    await openPrepareTab(SAVED_PROGRESS)
    await press(/^Start over/)
    await press("Clear and start over")
    expectNoProgress()
})
