import { Mutex } from "async-mutex"
import { toIsoDate } from "../domain/dates"
import type { FeeChoices } from "../domain/feeCalculation"
import { getRecordOwner, isOwnedBy } from "../domain/personRecord"
import type { Profile } from "../domain/profile"
import { areAnswersEqual } from "../domain/quizAnswers"
import { refreshQuizResult, type QuizResult } from "../domain/quizSession"
import type { Stores } from "./createStores"

// A save spans two collections, and must compare against the outcome of the save before it.
const mutex = new Mutex()

/** Writes nothing when `result` is already saved. Otherwise the fee inputs are also removed. */
async function replaceQuizResult(
    { quizSessions, feeCalculations, clock }: Stores,
    profile: Profile | undefined,
    { answers, route }: QuizResult,
): Promise<void> {
    const { now } = clock.getState()
    const session = quizSessions.getData().find((record) => isOwnedBy(record, profile))
    const previous = session && refreshQuizResult(session, profile, toIsoDate(now))
    if (previous?.route === route && areAnswersEqual(previous.answers, answers)) return
    // Removing first ensures that an interruption cannot pair the new route with old inputs.
    await feeCalculations.remove(profile)
    await quizSessions.save(profile, () => ({
        ...getRecordOwner(profile),
        answers,
        route,
        completedAt: now.toISOString(),
    }))
}

/** `tripChoices` prefills the fee inputs, unless the user has already saved the calculator. */
export function saveQuizResult(
    stores: Stores,
    profile: Profile | undefined,
    result: QuizResult,
    tripChoices?: FeeChoices,
): Promise<void> {
    return mutex.runExclusive(async () => {
        await replaceQuizResult(stores, profile, result)
        if (!tripChoices) return
        await stores.feeCalculations.save(profile, (previous) =>
            previous?.isReviewed
                ? previous
                : { ...previous, ...getRecordOwner(profile), ...tripChoices },
        )
    })
}
