import { useEffect, useEffectEvent, useState } from "react"
import { useStores } from "../../../context/StoresContext"
import type { Profile } from "../../../domain/profile"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { createQuizResult, type QuizResult } from "../../../domain/quizSession"
import { useSave } from "../../../hooks/useSave"
import { usePersonRecord } from "../../../hooks/useStoredData"
import { saveQuizResult } from "../../../store/saveQuizResult"

interface QuizResultState {
    result: QuizResult
    setResult: (result: QuizResult) => void
    /** Resolves to false, after showing the failure, when the result could not be stored. */
    saveResult: () => Promise<boolean>
}

/** Holds the displayed result, and saves it for `profile` at mount and after each change. */
export function useQuizResult(
    profile: Profile | undefined,
    initialAnswers: QuizAnswers,
): QuizResultState {
    const stores = useStores()
    const save = useSave()
    const savedSession = usePersonRecord(stores.quizSessions, profile)
    const [result, setResult] = useState(() => createQuizResult(initialAnswers, savedSession))

    function saveResult(): Promise<boolean> {
        return save(saveQuizResult(stores, profile, result))
    }

    // An edit of the profile must not trigger a save: its new dates invalidate this result.
    const onResultChange = useEffectEvent(saveResult)
    useEffect(() => void onResultChange(), [result])

    return { result, setResult, saveResult }
}
