import { screen } from "@testing-library/react-native"
import { useLocales } from "expo-localization"
import { SAVE_FAILURE_MESSAGE } from "../../src/hooks/useSave"
import { enterText, launchApp, openTab, pickDate, press } from "../support/renderApp"
import { CHILD_PROFILE, openPrepareStep, withQuizResult } from "../support/prepare"

jest.mock("expo-localization", () => ({ useLocales: jest.fn() }))

function setLocale(languageTag: string) {
    ;(useLocales as jest.Mock).mockReturnValue([{ languageTag }])
}

function getRadio(name: string | RegExp) {
    return screen.getByRole("radio", { name })
}

function getSwitch(name: string) {
    return screen.getByRole("switch", { name })
}

beforeEach(() => setLocale("en-US"))

test("Acceptance check 6: an expedited adult DS-82 book totals its two items, also in words", async () => {
    await openPrepareStep("Fee")
    await press("Adult (16+)", "radio")
    await press("By mail", "radio")
    await press("Book", "radio")
    await press("Expedited service", "switch")
    expect(screen.getByLabelText("Adult passport book, $130.00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Expedited service, $60.00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Your check, $190.00")).toBeOnTheScreen()
    expect(getRadio("Amount in words, One hundred ninety and 00/100")).toBeOnTheScreen()
})

test("Acceptance check 7: DS-11 shows a separate facility line with its own payee", async () => {
    await openPrepareStep("Fee")
    await press("In person", "radio")
    expect(screen.getByLabelText("Your check, $130.00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Acceptance facility fee, $35.00")).toBeOnTheScreen()
    expect(screen.getByText(/Payment 2 of 2 · To the acceptance facility/)).toBeOnTheScreen()
})

test("the fee table's date is shown with the total", async () => {
    await openPrepareStep("Fee")
    expect(
        screen.getByText(/Fees as of Oct 29, 2026.*before you write the check/),
    ).toBeOnTheScreen()
})

describe("unavailable options", () => {
    test("a card alone turns delivery off and says why", async () => {
        await openPrepareStep("Fee")
        await press("1-3 day delivery", "switch")
        await press("Card", "radio")
        expect(getSwitch("1-3 day delivery")).toBeDisabled()
        expect(screen.getByText(/For books only/)).toBeOnTheScreen()
        expect(screen.getByLabelText("Your check, $30.00")).toBeOnTheScreen()
    })

    test("Under 16 is disabled by mail, with the reason", async () => {
        await openPrepareStep("Fee")
        expect(getRadio("Under 16")).toBeDisabled()
        expect(screen.getByText(/Children under 16 can’t renew/)).toBeOnTheScreen()
    })

    test("Under 16 is priced in person", async () => {
        await openPrepareStep("Fee")
        await press("In person", "radio")
        await press("Under 16", "radio")
        expect(screen.getByLabelText("Your check, $100.00")).toBeOnTheScreen()
    })

    test("a child's renewal routes are disabled", async () => {
        await openPrepareStep("Fee", withQuizResult("ds11", {}, CHILD_PROFILE))
        expect(getRadio("By mail")).toBeDisabled()
        expect(getRadio("Online")).toBeDisabled()
    })

    test("a route that the quiz ruled out is disabled, with the reason", async () => {
        await openPrepareStep("Fee", withQuizResult("ds11", { passportCondition: "damaged" }))
        expect(getRadio("By mail")).toBeDisabled()
        expect(screen.getByText("A damaged passport can’t be renewed.")).toBeOnTheScreen()
    })

    test("the free correction is omitted when nothing needs to change", async () => {
        await openPrepareStep("Fee", withQuizResult("ds82"))
        expect(screen.queryByRole("radio", { name: "Correct" })).toBeNull()
    })
})

describe("payment by route", () => {
    test("online offers the official site in place of the check", async () => {
        const { system } = await openPrepareStep("Fee", withQuizResult("opr"))
        await press("Copy opr.travel.state.gov")
        expect(system.clipboardText).toBe("opr.travel.state.gov")
        expect(screen.queryByLabelText("Sample check")).toBeNull()
    })

    test("a printing error has nothing due and no paid option", async () => {
        await openPrepareStep("Fee", withQuizResult("ds5504", { dataChange: "printing_error" }))
        expect(screen.getByText("Nothing is due")).toBeOnTheScreen()
        expect(getSwitch("Expedited service")).toBeDisabled()
        expect(getSwitch("1-3 day delivery")).toBeDisabled()
    })

    test("an agency takes the expedited amount by card", async () => {
        await openPrepareStep("Fee", withQuizResult("ds82", { travelWindow: "under_3_weeks" }))
        expect(screen.getByLabelText("Pay by card, $190.00")).toBeOnTheScreen()
        expect(screen.queryByLabelText("Sample check")).toBeNull()
    })

    test("a resident abroad follows the embassy's procedure", async () => {
        await openPrepareStep("Fee", withQuizResult("ds82", { residence: "abroad" }))
        expect(screen.getByText("Pay the way your embassy asks")).toBeOnTheScreen()
        expect(screen.queryByLabelText("Sample check")).toBeNull()
    })

    test("a route that differs from the quiz's result is flagged", async () => {
        await openPrepareStep("Fee", withQuizResult("ds82"))
        await press("In person", "radio")
        expect(screen.getByText("Your quiz result: Renew by mail (DS\u201182)")).toBeOnTheScreen()
    })
})

describe("the drawn check", () => {
    test("a child's memo has the child's details", async () => {
        await openPrepareStep("Fee", withQuizResult("ds11", {}, CHILD_PROFILE))
        expect(getRadio("Memo, Leo Lopez 09/02/2018")).toBeOnTheScreen()
    })

    test("the memo follows the entered name and date of birth", async () => {
        const services = await openPrepareStep("Fee")
        await enterText("Applicant’s full name", "Zoë O’Neil")
        await pickDate(services, "Applicant’s date of birth", "1955-03-04")
        expect(getRadio("Memo, Zoë O’Neil 03/04/1955")).toBeChecked()
    })

    test("the date follows the picked date", async () => {
        const services = await openPrepareStep("Fee")
        await pickDate(services, "Date of check", "2027-02-03")
        expect(getRadio("Date, 02/03/2027")).toBeOnTheScreen()
    })

    test("pressing a part highlights it and shows its tip", async () => {
        await openPrepareStep("Fee")
        await press("Signature", "radio")
        expect(getRadio("Signature")).toBeChecked()
        expect(screen.getByText("Whoever holds the bank account signs here.")).toBeOnTheScreen()
    })

    test("the amount in words can be copied", async () => {
        const { system } = await openPrepareStep("Fee")
        await press("Copy amount in words")
        expect(system.clipboardText).toBe("One hundred thirty and 00/100")
    })

    test("it keeps U.S. formats on a de-DE phone", async () => {
        setLocale("de-DE")
        await openPrepareStep("Fee")
        expect(screen.getByLabelText(/^Your check, 130,00/)).toBeOnTheScreen()
        expect(getRadio("Amount in figures, 130.00")).toBeOnTheScreen()
        expect(getRadio("Date, 01/10/2027")).toBeOnTheScreen()
    })
})

describe("saving", () => {
    test("options and the memo survive a restart", async () => {
        const services = await openPrepareStep("Fee", withQuizResult("ds82"))
        await press("Expedited service", "switch")
        await enterText("Applicant’s full name", "Ana Maria Lopez")
        await launchApp(services)
        await openTab("Prepare")
        await press(/^Fee, done, \$190\.00/)
        expect(getRadio("Memo, Ana Maria Lopez 06/15/1985")).toBeOnTheScreen()
    })

    test("a failed write is shown and the input is kept", async () => {
        const { storage } = await openPrepareStep("Fee")
        storage.shouldFail = (operation) => operation === "write"
        await press("Expedited service", "switch")
        await press("Continue to checklist")
        expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
        expect(getSwitch("Expedited service")).toBeChecked()
    })

    test("a route chosen on the checklist is shown after going back", async () => {
        await openPrepareStep("Fee")
        await press("Continue to checklist")
        await press("In person", "radio")
        await press("Go back")
        expect(screen.getByLabelText("Acceptance facility fee, $35.00")).toBeOnTheScreen()
    })
})
