import type { QuizAnswers } from "../../src/domain/quizAnswers"
import type { Route } from "../../src/domain/route"
import { buildProfile } from "../builders/buildProfile"
import { buildQuizAnswers } from "../builders/buildQuizAnswers"
import { openTab, press, renderApp } from "./renderApp"

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>

/** Expires within a year, so every route is open. */
export const ADULT_PROFILE = buildProfile({ issueDate: "2017-05-23", expiryDate: "2027-05-22" })

export const CHILD_PROFILE = buildProfile({
    name: "Leo Lopez",
    dob: "2018-09-02",
    issueDate: "2023-04-01",
})

/** The answers that differ from those of an online renewal. */
const ROUTE_ANSWERS: Record<Route, QuizAnswers> = {
    opr: {},
    ds82: {},
    ds11: { passportCondition: "damaged" },
    ds5504: { dataChange: "printing_error" },
}

/** Returns app options in which `profile` is selected on the Prepare tab and has a quiz result. */
export function withQuizResult(
    route: Route,
    overrides: QuizAnswers = {},
    profile = ADULT_PROFILE,
): AppOptions {
    const answers = buildQuizAnswers({ ...ROUTE_ANSWERS[route], ...overrides })
    const completedAt = "2027-01-05T00:00:00.000Z"
    return {
        profiles: [profile],
        quizSessions: [{ profileId: profile.id, passportRevision: 0, route, answers, completedAt }],
        settings: { preparingProfileId: profile.id },
    }
}

export async function openPrepareTab(options?: AppOptions) {
    const services = await renderApp(options)
    await openTab("Prepare")
    return services
}

export async function openPrepareStep(title: string, options?: AppOptions) {
    const services = await openPrepareTab(options)
    await press(new RegExp(`^${title},`))
    return services
}
