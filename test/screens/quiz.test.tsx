import { act, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"
import { buildProfile } from "../builders/buildProfile"
import { openCountry } from "../support/directory"
import { answerQuestions, startQuiz } from "../support/quiz"
import { openTab, pickDate, press, renderApp, settle } from "../support/renderApp"

const ADULT = buildProfile({ issueDate: "2017-05-23", expiryDate: "2027-05-22" })
const CHILD = buildProfile({ dob: "2018-09-02", issueDate: "2022-09-23", expiryDate: "2027-09-22" })
const INTACT = /^I have it/
const UNCHANGED = /^No, it’s/

function expectHeading(name: string) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
}

afterEach(() => jest.restoreAllMocks())

test("Acceptance check 5: answering “issued under 16” gives DS-11 with that reason", async () => {
    await startQuiz()
    await answerQuestions(INTACT, UNCHANGED, /^Issued under 16/)
    expectHeading("Apply in person")
    expect(screen.getAllByText("Form DS-11")).not.toEqual([])
    expect(screen.getByText(/issued under age 16/)).toBeOnTheScreen()
})

test("meeting every condition leads to online renewal", async () => {
    await startQuiz()
    await answerQuestions(
        INTACT,
        UNCHANGED,
        /^Issued at 16/,
        /^1 to 14/,
        /^25 or older/,
        /^Within a year/,
        /^In the U\.S\./,
        /^Later/,
    )
    expectHeading("Renew online")
})

test("Next waits for an answer", async () => {
    await startQuiz()
    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled()
})

test("the step indicator names the current question", async () => {
    await startQuiz()
    await answerQuestions(INTACT)
    expect(screen.getByRole("progressbar", { name: "Question 2 of up to 8" })).toBeOnTheScreen()
})

test("Back shows the previous question with its answer", async () => {
    await startQuiz()
    await answerQuestions(INTACT)
    await press("Back")
    expect(screen.getByRole("radio", { name: INTACT })).toBeChecked()
})

test("Android’s back button steps back one question", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener")
    await startQuiz()
    await answerQuestions(INTACT, UNCHANGED)
    const [, handleBackPress] = addListener.mock.calls.at(-1) ?? []
    act(() => void handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 }))
    await settle()
    expectHeading("Does anything in it need to change?")
})

test("changing an earlier answer discards the answers that depended on it", async () => {
    await startQuiz()
    await answerQuestions(INTACT, UNCHANGED)
    await press("Back")
    await press("Back")
    await press(/^It’s damaged/, "radio")
    await answerQuestions(INTACT)
    expect(screen.getByRole("radio", { name: UNCHANGED })).not.toBeChecked()
})

test("Close keeps the quiz when the user chooses to keep going", async () => {
    await startQuiz()
    await answerQuestions(INTACT)
    await press("Close")
    await press("Keep going")
    expectHeading("Does anything in it need to change?")
})

test("Close leaves the quiz after confirmation", async () => {
    await startQuiz()
    await answerQuestions(INTACT)
    await press("Close")
    await press("Leave")
    expectHeading("Prepare")
})

describe("from a profile", () => {
    test("four questions reach the result", async () => {
        await startQuiz(ADULT)
        await answerQuestions(INTACT, UNCHANGED, /^In the U\.S\./, /^Later/)
        expectHeading("Renew online")
    })

    test("the assumptions are shown", async () => {
        await startQuiz(ADULT)
        expect(screen.getByText("Assumed from Ana’s dates")).toBeOnTheScreen()
        expect(screen.getByText("Within a year")).toBeOnTheScreen()
    })

    test("a child’s printing error gives DS-5504", async () => {
        await startQuiz(CHILD)
        await answerQuestions(INTACT, /^It has a printing error/)
        expectHeading("Correct by mail")
    })

    test("a book that expired seven years ago needs no question", async () => {
        await startQuiz(buildProfile({ issueDate: "2010-01-02", expiryDate: "2020-01-01" }))
        await press("See the result")
        expect(screen.getByText(/issued 15 or more years ago/)).toBeOnTheScreen()
    })

    test("a missing issue date is asked for when the name changed", async () => {
        await startQuiz(buildProfile({ issueDate: null, expiryDate: "2036-06-01" }))
        await answerQuestions(INTACT, /^New name, with/)
        expectHeading("When was it issued?")
    })

    test("the travel window of a trip check is not asked again", async () => {
        const services = await renderApp({ profiles: [ADULT] })
        await openTab("Directory")
        await openCountry("Thailand")
        await pickDate(services, "Arrive", "2027-03-10")
        await pickDate(services, "Leave", "2027-03-20")
        await press(/^Ana Lopez, Renew first/)
        await answerQuestions(INTACT, UNCHANGED, /^In the U\.S\./)
        expect(screen.getByText("Routine service may miss the trip")).toBeOnTheScreen()
    })
})
