import { addCalendarDays, addCalendarMonths, toIsoDate, type IsoDate } from "../../src/domain/dates"
import { MAX_PROFILE_COUNT, type ProfileInput } from "../../src/domain/profile"
import type { Services } from "../../src/services/Services"
import { openStores, type Scenario } from "./Scenario"

/** Exactly the 60-character limit. */
const LONG_NAME = "Maya Guadalupe Featherstonehaugh-Rivera de los Santos Ibarra"

interface SamplePerson extends Partial<ProfileInput> {
    name: string
    dob: IsoDate
    monthsLeft: number
    validityYears?: number
}

const MAYA: SamplePerson = {
    name: "Maya Rivera",
    dob: "1988-04-18",
    relationship: "self",
    monthsLeft: 4,
    numberLast4: "0042",
    notes: "Kept in the blue folder in the hall closet.",
}
const LEO: SamplePerson = {
    name: "Leo Rivera",
    dob: "2018-09-02",
    relationship: "child",
    monthsLeft: 8,
    validityYears: 5,
}
const DANIEL: SamplePerson = {
    name: "Daniel Rivera",
    dob: "1986-11-30",
    relationship: "spouse",
    passportType: "both",
    monthsLeft: 49,
    remindersOn: false,
}
const ROSA: SamplePerson = { name: "Rosa Rivera", dob: "1955-03-04", monthsLeft: -85 }
const SAM: SamplePerson = {
    name: "Sam Okafor",
    dob: "1997-07-21",
    passportType: "card",
    monthsLeft: 19,
}

async function seedPeople(
    services: Services,
    peopleById: Record<string, SamplePerson>,
): Promise<void> {
    const { profiles, settings } = await openStores(services)
    const today = toIsoDate(services.getNow())
    await settings.save({ onboardingDone: true })
    for (const [id, { monthsLeft, validityYears = 10, ...person }] of Object.entries(peopleById)) {
        const expiryDate = addCalendarDays(addCalendarMonths(today, monthsLeft), 12)
        const issueDate = addCalendarDays(addCalendarMonths(expiryDate, -12 * validityYears), 1)
        await profiles.save(id, {
            relationship: "other",
            passportType: "book",
            numberLast4: "",
            notes: "",
            remindersOn: true,
            issueDate,
            expiryDate,
            ...person,
        })
    }
}

function createRelatives(count: number): Record<string, SamplePerson> {
    return Object.fromEntries(
        Array.from({ length: count }, (_, index) => [
            `relative-${index}`,
            { name: `Relative ${index + 1}`, dob: "1980-01-01", monthsLeft: 13 + (index % 100) },
        ]),
    )
}

export const FAMILY_SCENARIOS: Record<string, Scenario> = {
    onboarded: {
        description: "Onboarding done, nobody added",
        seed: (services) => seedPeople(services, {}),
    },
    family: {
        description: "Sample family of three",
        seed: (services) => seedPeople(services, { maya: MAYA, leo: LEO, daniel: DANIEL }),
    },
    relatives: {
        description: "An expired book and a card-only holder",
        seed: (services) => seedPeople(services, { rosa: ROSA, sam: SAM }),
    },
    "people-5": {
        description: "5 people",
        seed: (services) => seedPeople(services, createRelatives(5)),
    },
    "people-50": {
        description: "50 people",
        seed: (services) => seedPeople(services, createRelatives(50)),
    },
    "full-list": {
        description: `${MAX_PROFILE_COUNT} people (use alone)`,
        seed: (services) => seedPeople(services, createRelatives(MAX_PROFILE_COUNT)),
    },
    "long-name": {
        description: "Maya has a 60-character name",
        async seed(services) {
            const { profiles } = await openStores(services)
            await profiles.update((people) =>
                people.map((person) =>
                    person.id === "maya" ? { ...person, name: LONG_NAME } : person,
                ),
            )
        },
    },
    texas: {
        description: "State of residence is Texas",
        seed: async (services) => (await openStores(services)).settings.save({ stateCode: "TX" }),
    },
}
