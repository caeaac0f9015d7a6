import { fireEvent, screen } from "@testing-library/react-native"
import { SAVE_FAILURE_MESSAGE } from "../../src/hooks/useSave"
import { launchApp, openTab, press, settle } from "../support/renderApp"
import { CHILD_PROFILE, openPrepareStep, withQuizResult } from "../support/prepare"

const IN_TEXAS = { settings: { stateCode: "TX" } }
const ADDRESS_PATTERN = /National Passport Processing Center/

function getItem(name: RegExp) {
    return screen.getByRole("checkbox", { name })
}

async function tickAllItems() {
    for (const item of screen.getAllByRole("checkbox")) fireEvent.press(item)
    await settle()
}

async function addExpediting() {
    await press("Fees and options")
    await press("Expedited service", "switch")
    await press("Continue to checklist")
}

test("Acceptance check 8: a finished routine DS-82 checklist in Texas copies the Irving address", async () => {
    const { system } = await openPrepareStep("Checklist", IN_TEXAS)
    await press("By mail", "radio")
    await tickAllItems()
    await press("Copy address")
    expect(screen.getByText(/PO Box 640155/)).toBeOnTheScreen()
    expect(system.clipboardText).toBe(
        "National Passport Processing Center\nPO Box 640155\nIrving, TX 75064-0155",
    )
})

describe("ticks", () => {
    test("the last tick shows what happens next and how long it takes", async () => {
        await openPrepareStep("Checklist")
        expect(screen.queryByText("Ready to mail")).toBeNull()
        await tickAllItems()
        expect(screen.getByText("Ready to mail")).toBeOnTheScreen()
        expect(screen.getByText("Allow up to 10 weeks in all.")).toBeOnTheScreen()
    })

    test("a second press clears a tick", async () => {
        await openPrepareStep("Checklist")
        await press(/^Form DS-82/, "checkbox")
        await press(/^Form DS-82/, "checkbox")
        expect(getItem(/^Form DS-82/)).not.toBeChecked()
    })

    test("they survive a restart", async () => {
        const services = await openPrepareStep("Checklist")
        await press(/^Form DS-82/, "checkbox")
        await launchApp(services)
        await openTab("Prepare")
        await press(/^Checklist,.*1 of 4 ready/)
        expect(getItem(/^Form DS-82/)).toBeChecked()
    })

    test("changing an option keeps those that still apply", async () => {
        await openPrepareStep("Checklist")
        await tickAllItems()
        await addExpediting()
        expect(getItem(/^Form DS-82/)).toBeChecked()
        expect(getItem(/^Check for \$190\.00/)).not.toBeChecked()
    })

    test("a failed write is shown and leaves the item unticked", async () => {
        const { storage } = await openPrepareStep("Checklist")
        storage.shouldFail = (operation) => operation === "write"
        await press(/^Form DS-82/, "checkbox")
        expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
        expect(getItem(/^Form DS-82/)).not.toBeChecked()
    })
})

describe("items", () => {
    test("a name change can be added when the quiz did not ask", async () => {
        await openPrepareStep("Checklist")
        await press("Name changed", "switch")
        expect(getItem(/^Name-change document/)).toBeOnTheScreen()
    })

    test("a child's items can be chosen without a profile or the quiz", async () => {
        await openPrepareStep("Checklist")
        await press("In person", "radio")
        await press("Under 16", "radio")
        expect(getItem(/^Both parents’ consent/)).toBeOnTheScreen()
    })

    test("nothing that the quiz settled is asked again", async () => {
        await openPrepareStep("Checklist", withQuizResult("ds82", { dataChange: "none" }))
        expect(screen.queryByRole("switch")).toBeNull()
        expect(screen.queryByRole("radio")).toBeNull()
    })

    test.each([
        ["ds82", "DS-82"],
        ["ds5504", "DS-5504"],
    ] as const)("%s has a staple diagram of its own form", async (route, formName) => {
        await openPrepareStep("Checklist", withQuizResult(route))
        expect(
            screen.getByRole("img", { name: new RegExp(`^Page 1 of ${formName}`) }),
        ).toBeOnTheScreen()
    })

    test("DS-11 has a loose photo and no staple diagram", async () => {
        await openPrepareStep("Checklist", withQuizResult("ds11"))
        expect(getItem(/^Photo, loose/)).toBeOnTheScreen()
        expect(screen.queryByRole("img")).toBeNull()
    })

    test("a child's consent item links to Minor consent", async () => {
        await openPrepareStep("Checklist", withQuizResult("ds11", {}, CHILD_PROFILE))
        await press("Minor consent")
        expect(screen.getByRole("heading", { name: /^(Minor )?consent$/i })).toBeOnTheScreen()
    })
})

describe("the destination", () => {
    test("without a state it is asked in place", async () => {
        await openPrepareStep("Checklist")
        expect(screen.queryByText(ADDRESS_PATTERN)).toBeNull()
        await press(/^State of residence/)
        await press("Ohio", "radio")
        expect(screen.getByText(/PO Box 90155/)).toBeOnTheScreen()
    })

    test("a routine envelope does not say EXPEDITE", async () => {
        await openPrepareStep("Checklist", IN_TEXAS)
        expect(screen.queryByText(/EXPEDITE/)).toBeNull()
    })

    test("an expedited envelope says EXPEDITE and has its own address", async () => {
        await openPrepareStep("Checklist", IN_TEXAS)
        await addExpediting()
        expect(screen.getByText("EXPEDITE")).toBeOnTheScreen()
        expect(screen.getByText(/PO Box 90955/)).toBeOnTheScreen()
    })

    test("a free correction does not say EXPEDITE before a trip", async () => {
        const answers = { dataChange: "printing_error", travelWindow: "3_to_6_weeks" } as const
        await openPrepareStep("Checklist", withQuizResult("ds5504", answers))
        expect(screen.getByText(/Post Office Box 90107/)).toBeOnTheScreen()
        expect(screen.queryByText(/EXPEDITE/)).toBeNull()
    })

    test.each([
        ["ds11", {}, "Sign when the agent asks"],
        ["opr", {}, "opr.travel.state.gov"],
        ["ds82", { travelWindow: "under_3_weeks" }, "1-877-487-2778"],
        ["ds82", { residence: "abroad" }, "Find your embassy"],
    ] as const)(
        "%s with %j ends with “%s” and no address",
        async (route, answers, expectedText) => {
            await openPrepareStep("Checklist", withQuizResult(route, answers))
            expect(screen.getByText(expectedText)).toBeOnTheScreen()
            expect(screen.queryByText(/Processing Center|Which state/)).toBeNull()
        },
    )
})
