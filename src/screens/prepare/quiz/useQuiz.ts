import { useState } from "react"
import type { AnswerValue, QuestionId, QuizAnswers } from "../../../domain/quizAnswers"
import { getQuizProgress } from "../../../domain/quizFlow"

interface Quiz {
    /** Undefined when the known answers alone decide the route. */
    questionId: QuestionId | undefined
    stepIndex: number
    /** The most steps that the quiz can have, given the answers before this step. */
    stepCount: number
    answers: QuizAnswers
    earlierAnswers: QuizAnswers
    isLastStep: boolean
    selectAnswer: (id: QuestionId, value: AnswerValue) => void
    setStepIndex: (stepIndex: number) => void
}

export function useQuiz(knownAnswers: QuizAnswers): Quiz {
    const [responses, setResponses] = useState<QuizAnswers>({})
    const [stepIndex, setStepIndex] = useState(0)
    const { questionIds, answers, isComplete } = getQuizProgress(knownAnswers, responses)
    const earlierResponses = Object.fromEntries(
        questionIds.slice(0, stepIndex).map((id) => [id, answers[id]]),
    )
    const earlierProgress = getQuizProgress(knownAnswers, earlierResponses)

    return {
        questionId: questionIds[stepIndex],
        stepIndex,
        stepCount: earlierProgress.questionIds.length,
        answers,
        earlierAnswers: earlierProgress.answers,
        isLastStep: isComplete && stepIndex >= questionIds.length - 1,
        selectAnswer: (id, value) =>
            setResponses(getQuizProgress(knownAnswers, { ...answers, [id]: value }).answers),
        setStepIndex,
    }
}
