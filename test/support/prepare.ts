import type { QuizAnswers } from "../../src/domain/quizAnswers"
import type { Route } from "../../src/domain/route"
import { buildProfile } from "../builders/buildProfile"
import { openTab, press, renderApp } from "./renderApp"

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>

export const CHILD_PROFILE = buildProfile({
    name: "Leo Lopez",
    dob: "2018-09-02",
    issueDate: "2023-04-01",
})

/** Returns app options in which `profile` is selected on the Prepare tab and has a quiz result. */
export function withQuizResult(
    route: Route,
    answers: QuizAnswers = {},
    profile = buildProfile(),
): AppOptions {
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
