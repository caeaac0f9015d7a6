import { useEffect, useEffectEvent, useState } from "react"
import { useStores } from "../../../context/StoresContext"
import type { FeeChoices } from "../../../domain/feeCalculation"
import type { Profile } from "../../../domain/profile"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { createQuizResult, refreshQuizResult, type QuizResult } from "../../../domain/quizSession"
import { useToday } from "../../../hooks/useClock"
import { useSave } from "../../../hooks/useSave"
import { usePersonRecord } from "../../../hooks/useStoredData"
import { saveQuizResult } from "../../../store/saveQuizResult"

interface QuizResultState {
    /** The answers at mount, before any detail is added. */
    initialAnswers: QuizAnswers
    result: QuizResult
    setResult: (result: QuizResult) => void
    /** Resolves to false, after showing the failure, when the result could not be stored. */
    saveResult: () => Promise<boolean>
}

/** Holds the displayed result, and saves it for `profile` at mount and after each change. */
export function useQuizResult(
    profile: Profile | undefined,
    quizAnswers: QuizAnswers,
    tripChoices: FeeChoices | undefined,
): QuizResultState {
    const stores = useStores()
    const save = useSave()
    const savedSession = usePersonRecord(stores.quizSessions, profile)
    const today = useToday()
    const [initialResult] = useState(() => {
        const { answers, route } = createQuizResult(quizAnswers, savedSession)
        // Online renewal can be neither expedited nor turn a card into a book.
        const isMailRequired = route === "opr" && (tripChoices?.expedited || tripChoices?.product)
        return refreshQuizResult(
            { answers, route: isMailRequired ? "ds82" : route },
            profile,
            today,
        )
    })
    const [result, setResult] = useState(initialResult)

    function saveResult(): Promise<boolean> {
        return save(saveQuizResult(stores, profile, result, tripChoices))
    }

    // An edit of the profile must not trigger a save: its new dates invalidate this result.
    const onResultChange = useEffectEvent(saveResult)
    useEffect(() => void onResultChange(), [result])

    return { initialAnswers: initialResult.answers, result, setResult, saveResult }
}
