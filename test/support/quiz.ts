import type { Profile } from "../../src/domain/profile"
import { openTab, press, renderApp } from "./renderApp"

type AppOptions = Parameters<typeof renderApp>[0]

/** Starts the quiz from the Prepare tab, for nobody when `profile` is omitted. */
export async function startQuiz(profile?: Profile, options?: AppOptions) {
    const services = await renderApp({
        profiles: profile ? [profile] : [],
        settings: { preparingProfileId: profile?.id ?? null },
        ...options,
    })
    await openTab("Prepare")
    await press("Find your route")
    return services
}

/** Selects each option in turn and moves on. */
export async function answerQuestions(...options: RegExp[]) {
    for (const option of options) {
        await press(option, "radio")
        await press(/^(Next|See the result)$/)
    }
}
