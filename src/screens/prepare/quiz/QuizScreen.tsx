import { usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { useRef, useState, type ReactElement } from "react"
import { StyleSheet, type ScrollView } from "react-native"
import { Button } from "../../../components/button/Button"
import { IconButton } from "../../../components/button/IconButton"
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet"
import { EmptyState } from "../../../components/feedback/EmptyState"
import { Row } from "../../../components/layout/Row"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { deriveAnswers } from "../../../domain/profileAnswers"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { useToday } from "../../../hooks/useClock"
import { useProfile } from "../../../hooks/useStoredData"
import type { RootScreenProps } from "../../../navigation/routes"
import { AssumptionsCard } from "./AssumptionsCard"
import { QuestionView } from "./QuestionView"
import { QuizSteps } from "./QuizSteps"
import { SignpostIllustration } from "./SignpostIllustration"
import { useQuiz } from "./useQuiz"

export function QuizScreen({ navigation, route }: RootScreenProps<"Quiz">): ReactElement {
    const { profileId, travelWindow, tripChoices } = route.params
    const profile = useProfile(profileId)
    const today = useToday()
    // Fixed at mount, so that the list of questions cannot shift under the current step.
    const [knownAnswers] = useState<QuizAnswers>(() => ({
        ...(profile && deriveAnswers(profile, today)),
        ...(travelWindow && { travelWindow }),
    }))
    const quiz = useQuiz(knownAnswers)
    const { questionId, stepIndex, stepCount, answers, isLastStep } = quiz
    const [exitAction, setExitAction] = useState<NavigationAction | null>(null)
    const scrollRef = useRef<ScrollView>(null)
    const stepLabel = `Question ${stepIndex + 1} of ${stepIndex + 1 < stepCount ? "up to " : ""}${stepCount}`

    function showStep(index: number): void {
        quiz.setStepIndex(index)
        scrollRef.current?.scrollTo({ y: 0, animated: false })
    }

    function handleNext(): void {
        if (isLastStep) navigation.replace("QuizResult", { profileId, answers, tripChoices })
        else showStep(stepIndex + 1)
    }

    // Android's back button and the header arrow send GO_BACK; Close and the iOS swipe send POP.
    usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
        if (action.type === "GO_BACK") showStep(stepIndex - 1)
        else if (action.type === "POP") setExitAction(action)
        else navigation.dispatch(action)
    })

    const closeButton = <IconButton icon="xmark" label="Close" onPress={() => navigation.pop()} />
    return (
        <Screen
            scrollRef={scrollRef}
            header={
                <>
                    <ScreenHeader title="Find your route" action={closeButton} />
                    {questionId && (
                        <QuizSteps stepIndex={stepIndex} stepCount={stepCount} label={stepLabel} />
                    )}
                </>
            }
            footer={
                <Row align="stretch">
                    {stepIndex > 0 && (
                        <Button
                            label="Back"
                            variant="outline"
                            onPress={() => showStep(stepIndex - 1)}
                            style={styles.backButton}
                        />
                    )}
                    <Button
                        label={isLastStep ? "See the result" : "Next"}
                        isDisabled={questionId !== undefined && answers[questionId] === undefined}
                        onPress={handleNext}
                        style={styles.nextButton}
                    />
                </Row>
            }
        >
            {questionId ? (
                <QuestionView
                    key={questionId}
                    questionId={questionId}
                    stepLabel={stepLabel}
                    earlierAnswers={quiz.earlierAnswers}
                    selectedValue={answers[questionId]}
                    onSelect={(value) => quiz.selectAnswer(questionId, value)}
                />
            ) : (
                <EmptyState
                    illustration={<SignpostIllustration />}
                    title="The dates decide it"
                    message="This passport’s dates leave only one route."
                />
            )}
            {stepIndex === 0 && Object.keys(knownAnswers).length > 0 && (
                <AssumptionsCard profile={profile} answers={knownAnswers} />
            )}
            {exitAction && (
                <ConfirmSheet
                    title="Leave the quiz?"
                    message="Your answers so far won’t be saved."
                    confirmLabel="Leave"
                    cancelLabel="Keep going"
                    onConfirm={() => {
                        setExitAction(null)
                        navigation.dispatch(exitAction)
                    }}
                    onCancel={() => setExitAction(null)}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    backButton: { minWidth: "32%" },
    nextButton: { flex: 1 },
})
