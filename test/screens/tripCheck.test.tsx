import { screen } from "@testing-library/react-native"
import type { Profile } from "../../src/domain/profile"
import { ProfileEditorScreen } from "../../src/screens/family/editor/ProfileEditorScreen"
import { QuizScreen } from "../../src/screens/prepare/quiz/QuizScreen"
import { buildProfile } from "../builders/buildProfile"
import { setAppState } from "../support/appState"
import { openCountry } from "../support/directory"
import { answerQuestions } from "../support/quiz"
import { launchApp, openTab, pickDate, press, renderApp } from "../support/renderApp"

const EXPIRING_PROFILE = buildProfile({ expiryDate: "2027-05-22" })

/** Today is 2027-01-10. */
async function planTrip(
    countryName: string,
    profiles: Profile[],
    arrivalDate = "2027-03-10",
    departureDate = "2027-03-20",
) {
    const services = await renderApp({ profiles })
    await openTab("Directory")
    await openCountry(countryName)
    await pickDate(services, "Arrive", arrivalDate)
    await pickDate(services, "Leave", departureDate)
    return services
}

describe("each traveller's line", () => {
    test("gives every family member a status", async () => {
        const leo = buildProfile({ id: "leo", name: "Leo", expiryDate: "2027-09-22" })
        await planTrip("Thailand", [EXPIRING_PROFILE, leo])
        expect(screen.getByLabelText(/^Ana Lopez, Renew first/)).toBeOnTheScreen()
        expect(screen.getByLabelText("Leo, Meets rule. 12 days to spare.")).toBeOnTheScreen()
    })

    test("warns when counting in days could change the result", async () => {
        await planTrip("South Africa", [buildProfile({ expiryDate: "2027-04-20" })])
        expect(screen.getByText(/No days to spare.*counts in days/)).toBeOnTheScreen()
    })

    test.each([
        ["2027-04-01", "Routine service still fits"],
        ["2027-03-10", "Expedited service still fits"],
        ["2027-02-20", "Expedited with 1-3 day delivery still fits"],
        ["2027-01-20", "Ask for an agency appointment"],
    ])("an arrival on %s gives: %s", async (arrivalDate, expectedText) => {
        await planTrip("Thailand", [EXPIRING_PROFILE], arrivalDate, arrivalDate)
        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    test("a passport issued under 16 is applied for in person", async () => {
        const child = buildProfile({
            dob: "2018-09-02",
            issueDate: "2022-05-23",
            expiryDate: "2027-05-22",
        })
        await planTrip("Thailand", [child])
        expect(screen.getByText("Apply in person by Jan 19, 2027")).toBeOnTheScreen()
    })

    test("a card holder is told about land and sea entry where the card is valid", async () => {
        await planTrip("Mexico", [buildProfile({ passportType: "card" })])
        expect(screen.getByLabelText(/Book needed.*land and sea/)).toBeOnTheScreen()
    })

    test("a card holder is told that the card is not valid elsewhere", async () => {
        await planTrip("France", [buildProfile({ passportType: "card" })])
        expect(screen.getByLabelText(/Book needed.*isn’t valid for this trip/)).toBeOnTheScreen()
    })

    test("a card holder is told to apply for a book", async () => {
        await planTrip("France", [buildProfile({ passportType: "card" })])
        expect(screen.getByText("Apply for a book by Jan 19, 2027")).toBeOnTheScreen()
    })

    test("a rule without a number asks the user to read it", async () => {
        await planTrip("Saudi Arabia", [buildProfile()])
        expect(screen.getByLabelText(/^Ana Lopez, Read the rule/)).toBeOnTheScreen()
    })

    test("Renew first opens that person's quiz with the travel window", async () => {
        await planTrip("Thailand", [EXPIRING_PROFILE])
        await press(/^Ana Lopez, Renew first/)
        expect(screen.UNSAFE_getByType(QuizScreen).props.route.params).toEqual({
            profileId: "ana",
            travelWindow: "6_to_10_weeks",
            tripChoices: { expedited: true, fastReturn: false },
        })
    })
})

test.each([
    [
        "Thailand",
        [EXPIRING_PROFILE, buildProfile({ id: "sam", passportType: "card" })],
        "2 new passports needed",
    ],
    ["Japan", [EXPIRING_PROFILE], "Everyone meets the rule"],
    ["Saudi Arabia", [EXPIRING_PROFILE], "Read the rule first"],
])("the family's outcome for %s is summarized", async (countryName, profiles, expectedText) => {
    await planTrip(countryName, profiles)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe("with no family members", () => {
    test("the required expiry date is shown", async () => {
        await planTrip("Thailand", [])
        expect(screen.getByText("Sep 10, 2027")).toBeOnTheScreen()
    })

    test("Add a traveller opens an empty profile editor", async () => {
        await planTrip("Thailand", [])
        await press(/^Add a traveller/)
        expect(screen.UNSAFE_getByType(ProfileEditorScreen).props.route.params).toEqual({})
    })
})

describe("the trip dates", () => {
    test("apply to the next country", async () => {
        await planTrip("Thailand", [])
        await press("Go back")
        await openCountry("France")
        expect(screen.getByText("Jun 20, 2027")).toBeOnTheScreen()
    })

    test("can be cleared", async () => {
        await planTrip("Thailand", [])
        await press("Clear dates")
        expect(screen.getAllByText("Choose date")).toHaveLength(2)
    })

    test("are not kept after a restart", async () => {
        await launchApp(await planTrip("Thailand", []))
        await openTab("Directory")
        await openCountry("Thailand")
        expect(screen.getAllByText("Choose date")).toHaveLength(2)
    })

    test("are cleared by Delete all data", async () => {
        await planTrip("Thailand", [])
        await openTab("More")
        await press("Delete all data")
        await press("Delete everything")
        await openTab("Directory")
        await openCountry("Thailand")
        expect(screen.getAllByText("Choose date")).toHaveLength(2)
    })

    test("an arrival after the departure replaces the results with an error", async () => {
        const services = await planTrip("Thailand", [buildProfile()])
        await pickDate(services, "Arrive", "2027-03-21")
        expect(screen.getByText(/before you arrive/)).toBeOnTheScreen()
        expect(screen.queryByText("Meets rule")).toBeNull()
    })

    test("an arrival that passes while the app is open gets an error", async () => {
        const services = await planTrip("Thailand", [], "2027-01-10")
        await setAppState("background")
        services.clock.setTime("2027-01-11T08:00")
        await setAppState("active")
        expect(screen.getByText(/That day has passed/)).toBeOnTheScreen()
    })
})

describe("the consent letter", () => {
    const child = buildProfile({ relationship: "child", dob: "2018-09-02" })

    test("is not offered to a family of adults", async () => {
        await planTrip("Thailand", [buildProfile()])
        expect(screen.queryByText("Write a consent letter")).toBeNull()
    })

    test("names the country that it was opened from", async () => {
        await planTrip("Thailand", [child])
        await press("Go back")
        await openCountry("France")
        await press(/^Write a consent letter/)
        await press(/^With one parent/)
        expect(screen.getByLabelText("Destination")).toHaveDisplayValue("France")
    })

    test("for repeated land crossings is not prefilled with the trip", async () => {
        await planTrip("Thailand", [child])
        await press(/^Write a consent letter/)
        await press(/^Repeated land crossings/)
        expect(screen.getByLabelText("Destination")).toHaveDisplayValue("")
    })
})

test("the trip check says that it does not cover visas", async () => {
    await planTrip("Thailand", [])
    expect(screen.getByText(/passport validity only, not visas/)).toBeOnTheScreen()
})

describe("the fee that follows the trip check", () => {
    async function openFees(profile: Profile, arrivalDate: string) {
        await planTrip("Thailand", [profile], arrivalDate, arrivalDate)
        await press(/^Ana Lopez/)
        await answerQuestions(/^I have it/, /^No, it’s all correct/, /^In the U.S./)
        await press("Continue to fees")
    }

    test.each([
        ["2027-02-24", "expedited service and 1-3 day delivery", "$216.87"],
        ["2027-03-05", "expedited service", "$190.00"],
    ])("an arrival on %s is priced by mail with %s", async (arrivalDate, _service, total) => {
        await openFees(EXPIRING_PROFILE, arrivalDate)
        expect(screen.getByLabelText(`Your check, ${total}`)).toBeOnTheScreen()
    })

    test("a card holder is priced for a book", async () => {
        await openFees({ ...EXPIRING_PROFILE, passportType: "card" }, "2027-05-01")
        expect(screen.getByLabelText("Your check, $130.00")).toBeOnTheScreen()
    })
})
