import { screen } from "@testing-library/react-native"
import { buildProfile } from "../builders/buildProfile"
import type { FakeServices } from "../fakes/createFakeServices"
import { enterText, openTab, pickDate, press, renderApp } from "../support/renderApp"

const FAMILY = [
    buildProfile({ id: "ana", name: "Ana Lopez", relationship: "self" }),
    buildProfile({ id: "ben", name: "Ben Lopez", relationship: "spouse" }),
    buildProfile({ id: "leo", name: "Leo Lopez", relationship: "child", dob: "2018-09-02" }),
    buildProfile({ id: "mia", name: "Mia Lopez", relationship: "child", dob: "2020-05-06" }),
]
const DATE_ORDER_MESSAGE = "This can’t be before the date above."

async function openLetter(templateTitle = "With one parent") {
    const services = await renderApp({ profiles: FAMILY })
    await openTab("More")
    await press(/^Minor consent/)
    await press(/^To travel with a child/)
    await press(new RegExp(`^${templateTitle}`))
    return services
}

async function enterTrip(services: FakeServices) {
    await enterText("Destination", "Portugal")
    await enterText("Purpose", "vacation")
    await pickDate(services, "Departure date", "2027-03-10")
    await pickDate(services, "Return date", "2027-03-20")
}

async function completeLetter() {
    const services = await openLetter()
    await enterText("Traveling parent’s phone", "512-555-0142")
    await enterText("Signing parent’s phone", "512-555-0178")
    await enterTrip(services)
    return services
}

async function exportByEveryMethod({ system, sharing }: FakeServices) {
    for (const label of ["Copy", "Share", "Print"]) await press(label)
    return [system.clipboardText, ...sharing.sharedTexts, ...sharing.printedDocuments].join("")
}

test("Acceptance check 11: the copied letter has no remaining placeholders", async () => {
    const { system } = await completeLetter()
    await press("Copy")
    expect(system.clipboardText).toContain(
        [
            "I, Ben Lopez, am a parent or legal guardian of Leo Lopez, born September 2, 2018.",
            "I know that my child is leaving the United States with the other parent, Ana Lopez, and I give my permission for this trip.",
            "They will travel to Portugal, leaving on March 10, 2027 and returning on March 20, 2027. The purpose of the trip is: vacation.",
            "The traveling parent can be reached at 512-555-0142.",
        ].join("\n\n"),
    )
    expect(system.clipboardText).not.toMatch(/[{}[\]]/)
})

test("Share sends the same text as Copy", async () => {
    const services = await completeLetter()
    await exportByEveryMethod(services)
    expect(services.sharing.sharedTexts).toEqual([services.system.clipboardText])
})

test("Print sends the letter as a page", async () => {
    const { sharing } = await completeLetter()
    await press("Print")
    expect(sharing.printedDocuments).toEqual([expect.stringMatching(/^<!DOCTYPE[^]*Leo Lopez/)])
})

test("a failed print is shown", async () => {
    const { sharing } = await completeLetter()
    sharing.shouldFail = true
    await press("Print")
    expect(screen.getByText(/^Couldn’t print/)).toBeOnTheScreen()
})

test("the preview follows typing", async () => {
    await openLetter()
    await enterText("Destination", "Japan")
    expect(screen.getByText(/They will travel to Japan, leaving on \[/)).toBeOnTheScreen()
})

describe("validation", () => {
    test("nothing is exported while a field is empty", async () => {
        const services = await completeLetter()
        await enterText("Destination", " ")
        expect(await exportByEveryMethod(services)).toBe("")
    })

    test("nothing is exported while the return precedes the departure", async () => {
        const services = await completeLetter()
        await pickDate(services, "Departure date", "2027-03-21")
        expect(await exportByEveryMethod(services)).toBe("")
    })

    test("a return before the departure is marked while other fields are empty", async () => {
        const services = await openLetter()
        await pickDate(services, "Return date", "2027-03-20")
        await pickDate(services, "Departure date", "2027-03-21")
        expect(screen.getByText(DATE_ORDER_MESSAGE)).toBeOnTheScreen()
    })

    test("correcting the departure clears the error on the return", async () => {
        const services = await completeLetter()
        await pickDate(services, "Departure date", "2027-03-21")
        await pickDate(services, "Departure date", "2027-03-11")
        expect(screen.queryByText(DATE_ORDER_MESSAGE)).toBeNull()
    })

    test("an export attempt marks each empty field", async () => {
        await openLetter()
        await press("Copy")
        expect(screen.getAllByText("Enter a phone number.")).toHaveLength(2)
    })

    test("a sole parent can sign for another adult", async () => {
        const services = await openLetter("With another adult")
        await enterText("Traveling adult’s full name", "Rosa Diaz")
        await enterText("Relationship to the child", "aunt")
        await enterText("Signing parent’s phone", "512-555-0178")
        await enterTrip(services)
        await press("A second parent signs", "switch")
        await press("Copy")
        expect(services.system.clipboardText.match(/^Signature:/gm)).toHaveLength(1)
    })
})

describe("choosing people", () => {
    test("choosing a child fills the name and the date of birth", async () => {
        await openLetter()
        await press("Choose the child")
        await press("Mia Lopez", "radio")
        expect(screen.getByText(/of Mia Lopez, born May 6, 2020/)).toBeOnTheScreen()
    })

    test("swapping parents changes who signs", async () => {
        const { system } = await completeLetter()
        await press("Swap which parent travels")
        await press("Copy")
        expect(system.clipboardText).toContain("Ana Lopez\nParent or legal guardian\n512-555-0142")
    })

    test("choosing a signer fills the name field", async () => {
        await openLetter()
        await enterText("Signing parent’s full name", "")
        await press("Choose who signs")
        await press("Ben Lopez", "radio")
        expect(screen.getByLabelText("Signing parent’s full name")).toHaveDisplayValue("Ben Lopez")
    })
})

describe("leaving", () => {
    function queryTemplateListHeading() {
        return screen.queryByRole("heading", { name: "How is the child traveling?" })
    }

    test("an unedited letter closes without a question", async () => {
        await openLetter()
        await press("Go back")
        expect(queryTemplateListHeading()).toBeOnTheScreen()
    })

    test("typed text is not discarded without a question", async () => {
        await openLetter()
        await enterText("Destination", "Japan")
        await press("Go back")
        expect(screen.getByText("Discard this letter?")).toBeOnTheScreen()
    })

    test("a copied letter closes without a question", async () => {
        await completeLetter()
        await press("Copy")
        await press("Go back")
        expect(queryTemplateListHeading()).toBeOnTheScreen()
    })

    test("an edit after Copy is not discarded without a question", async () => {
        await completeLetter()
        await press("Copy")
        await enterText("Destination", "Spain")
        await press("Go back")
        expect(screen.getByText("Discard this letter?")).toBeOnTheScreen()
    })

    test("after the print dialog, which may have been cancelled, leaving is confirmed", async () => {
        await completeLetter()
        await press("Print")
        await press("Go back")
        expect(screen.getByText("Done with this letter?")).toBeOnTheScreen()
    })
})
