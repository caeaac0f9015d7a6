import { screen } from "@testing-library/react-native"
import { SAVE_FAILURE_MESSAGE } from "../../src/hooks/useSave"
import { buildProfile } from "../builders/buildProfile"
import { ADULT_PROFILE, openPrepareStep, withQuizResult } from "../support/prepare"
import { answerQuestions, startQuiz } from "../support/quiz"
import { press } from "../support/renderApp"

const CANCELLATION_WARNING = "Submitting cancels the old passport"

function expectHeading(name: string | RegExp) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
}

function openSavedResult(...parameters: Parameters<typeof withQuizResult>) {
    return openPrepareStep("Route", withQuizResult(...parameters))
}

async function selectDetails(...labels: string[]) {
    for (const label of labels) await press(label, "radio")
}

async function openFirstPassportResult() {
    const services = await startQuiz()
    await answerQuestions(/^This is a first passport/)
    return services
}

describe("after a quiz that stopped early", () => {
    test("the result is saved without another tap", async () => {
        const { storage } = await openFirstPassportResult()
        expect(storage.readCollection("quizSessions")).toMatchObject([
            { profileId: null, route: "ds11", answers: { passportCondition: "none" } },
        ])
    })

    test("the fees wait for the missing details", async () => {
        await openFirstPassportResult()
        await selectDetails("Under 16")
        await press("Continue to fees")
        expect(screen.getAllByText("Choose one to continue.")).toHaveLength(2)
    })

    test("a child’s age leads to the child fee", async () => {
        await openFirstPassportResult()
        await selectDetails("Under 16", "In the U.S.", "Later or none")
        await press("Continue to fees")
        expect(screen.getAllByText("$100.00")).not.toEqual([])
    })

    test("urgent travel turns the result into an agency appointment", async () => {
        await openFirstPassportResult()
        await selectDetails("Under 3 weeks")
        expectHeading("Go to a passport agency")
        expect(screen.getByText("Book an agency appointment")).toBeOnTheScreen()
    })

    test("residence abroad turns the result into the embassy", async () => {
        await openFirstPassportResult()
        await selectDetails("Abroad")
        expectHeading("Apply through your embassy")
    })

    test("age 16 or 17 adds the notice about a parent", async () => {
        await openFirstPassportResult()
        await selectDetails("16 or 17")
        expect(screen.getByText("One parent must know")).toBeOnTheScreen()
    })

    test("a child’s result links to minor consent", async () => {
        await openFirstPassportResult()
        await selectDetails("Under 16")
        await press(/^Minor consent/)
        expectHeading("Minor consent")
    })

    test("a failed save is shown and keeps the user on the result", async () => {
        const { storage } = await openFirstPassportResult()
        storage.shouldFail = (operation) => operation === "write"
        await selectDetails("25+", "In the U.S.", "Later or none")
        await press("Continue to fees")
        expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
        expectHeading("Apply in person")
    })

    test("continuing retries a failed save", async () => {
        const { storage } = await openFirstPassportResult()
        storage.shouldFail = (operation) => operation === "write"
        await selectDetails("Under 16", "In the U.S.", "Later or none")
        storage.shouldFail = () => false
        await press("Continue to fees")
        expect(storage.readCollection("quizSessions")).toMatchObject([
            { answers: { currentAge: "under_16" } },
        ])
    })
})

describe("a quiz taken for nobody", () => {
    async function saveDamagedResult(ageLabel: string) {
        const services = await startQuiz(undefined, { profiles: [ADULT_PROFILE] })
        await answerQuestions(/^It’s damaged/)
        await selectDetails(ageLabel)
        await press("Save to a profile")
        await press(/^Ana Lopez/)
        return services
    }

    test("can be saved to a profile", async () => {
        const { storage } = await saveDamagedResult("25+")
        expectHeading("Ana’s route")
        expect(storage.readCollection("quizSessions")).toContainEqual(
            expect.objectContaining({ profileId: "ana", route: "ds11" }),
        )
    })

    test("starts that person’s quiz when their dates contradict it", async () => {
        await saveDamagedResult("Under 16")
        expect(screen.getByText("Assumed from Ana’s dates")).toBeOnTheScreen()
    })
})

describe("a saved result", () => {
    test("warns that online renewal cancels the old passport", async () => {
        await openSavedResult("opr")
        expect(screen.getByText(CANCELLATION_WARNING)).toBeOnTheScreen()
    })

    test("advises confirming with the official source", async () => {
        await openSavedResult("opr")
        expect(screen.getByText(/Confirm your route .* travel\.state\.gov/)).toBeOnTheScreen()
    })

    test("saves mail when it is chosen over online", async () => {
        const { storage } = await openSavedResult("opr")
        await press(/^Renew by mail/, "radio")
        expect(storage.readCollection("quizSessions")).toMatchObject([{ route: "ds82" }])
    })

    test("keeps an earlier choice of mail", async () => {
        await openSavedResult("ds82")
        expectHeading("Renew by mail")
    })

    test("shows the wait with and without expediting", async () => {
        await openSavedResult("ds82")
        expect(screen.getAllByText(/^Up to/).map(({ props }) => props.children)).toEqual([
            "Up to 10 weeks",
            "Up to 7 weeks",
        ])
    })

    test("does not tell someone with a printing error to pay for speed", async () => {
        await openSavedResult("ds5504", { travelWindow: "3_to_6_weeks" })
        expect(screen.getByText(/no expedite fee for an error/)).toBeOnTheScreen()
    })

    test("shows no expedited wait for a printing error", async () => {
        await openSavedResult("ds5504")
        expect(screen.queryByText("Expedited")).toBeNull()
    })

    test("warns that expedited service can miss a trip in 3 to 6 weeks", async () => {
        await openSavedResult("ds82", { travelWindow: "3_to_6_weeks" })
        expect(screen.getByText(/can take 5 weeks 3 days.*agency appointment/)).toBeOnTheScreen()
    })

    test("lists the checklist’s documents and the payment method", async () => {
        await openSavedResult("ds82", { dataChange: "name_documented" })
        expect(screen.getByText("Name-change document")).toBeOnTheScreen()
        expect(screen.getByText("A check or money order")).toBeOnTheScreen()
    })

    test("turns into DS-11 on the 15th anniversary of issue", async () => {
        const profile = buildProfile({ issueDate: "2012-01-10", expiryDate: "2022-01-09" })
        await openSavedResult("ds82", {}, profile)
        expectHeading("Apply in person")
    })

    test("never tells an urgent traveller to renew by mail", async () => {
        await openSavedResult("ds82", { travelWindow: "under_3_weeks" })
        expect(screen.queryByText(/by mail|PO Box/)).toBeNull()
    })

    test("leads someone abroad to the directory", async () => {
        await openSavedResult("ds82", { residence: "abroad" })
        await press(/^Find your embassy/)
        expect(screen.getByRole("tab", { name: "Directory" })).toBeSelected()
    })

    test("can be retaken", async () => {
        await openSavedResult("opr")
        await press("Retake the quiz")
        expectHeading("Do you have the last passport?")
    })
})
