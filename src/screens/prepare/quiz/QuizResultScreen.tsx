import { useRef, useState, type ReactElement } from "react"
import { AccessibilityInfo, type ScrollView } from "react-native"
import { Button } from "../../../components/button/Button"
import { Card } from "../../../components/cards/Card"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { useStores } from "../../../context/StoresContext"
import { useToast } from "../../../context/ToastContext"
import contacts from "../../../data/contacts.json"
import { getFirstName, type Profile } from "../../../domain/profile"
import type { AnswerValue, QuestionId, QuizAnswers } from "../../../domain/quizAnswers"
import { listMissingDetails } from "../../../domain/quizFlow"
import { createQuizResult, listOfferedRoutes } from "../../../domain/quizSession"
import { useReducedMotion } from "../../../hooks/useReducedMotion"
import { useSave } from "../../../hooks/useSave"
import { useProfile } from "../../../hooks/useStoredData"
import type { RootScreenProps } from "../../../navigation/routes"
import { saveQuizResult } from "../../../store/saveQuizResult"
import { AnswerList } from "./AnswerList"
import { DetailControl } from "./DetailControl"
import { isRedirected, isRedirectionFinal, splitNotices } from "./noticeLayout"
import { ReasonList } from "./ReasonList"
import { RequirementList } from "./RequirementList"
import { ResultHeadline } from "./ResultHeadline"
import { ResultNotices } from "./ResultNotices"
import { RouteChoice } from "./RouteChoice"
import { SaveToProfile } from "./SaveToProfile"
import { useQuizResult } from "./useQuizResult"
import { WaitTimes } from "./WaitTimes"

export function QuizResultScreen({
    navigation,
    route: { params },
}: RootScreenProps<"QuizResult">): ReactElement {
    const { profileId } = params
    const stores = useStores()
    const save = useSave()
    const showToast = useToast()
    const isReducedMotion = useReducedMotion()
    const profile = useProfile(profileId)
    const { initialAnswers, result, setResult, saveResult } = useQuizResult(
        profile,
        params.answers,
        params.tripChoices,
    )
    const [isErrorShown, setIsErrorShown] = useState(false)
    const scrollRef = useRef<ScrollView>(null)
    const detailsOffset = useRef(0)
    const { answers, route } = result
    const detailIds = listMissingDetails(initialAnswers)
    const { leadingNotices, addedNotices } = splitNotices(initialAnswers, result)

    function scrollTo(y: number): void {
        scrollRef.current?.scrollTo({ y, animated: !isReducedMotion })
    }

    function selectDetail(id: QuestionId, value: AnswerValue): void {
        const nextResult = createQuizResult({ ...answers, [id]: value })
        setResult(nextResult)
        if (isRedirectionFinal(nextResult)) scrollTo(0)
    }

    async function openFees(): Promise<void> {
        if (listMissingDetails(answers).length > 0) {
            setIsErrorShown(true)
            scrollTo(detailsOffset.current)
            AccessibilityInfo.announceForAccessibility("Answer the last details to continue.")
        } else if (await saveResult()) {
            navigation.navigate("Fees", { profileId })
        }
    }

    async function saveToProfile(owner: Profile, ownerAnswers: QuizAnswers): Promise<void> {
        const write = saveQuizResult(stores, owner, { answers: ownerAnswers, route }).then(() =>
            stores.settings.save({ preparingProfileId: owner.id }),
        )
        if (!(await save(write))) return
        showToast(`Saved to ${getFirstName(owner.name)}’s profile`)
        navigation.replace("QuizResult", { profileId: owner.id, answers: ownerAnswers })
    }

    return (
        <Screen
            scrollRef={scrollRef}
            header={
                <ScreenHeader
                    title={profile ? `${getFirstName(profile.name)}’s route` : "Your route"}
                />
            }
            footer={<Button label="Continue to fees" onPress={() => void openFees()} />}
        >
            <ResultHeadline result={result} />
            {listOfferedRoutes(answers).length > 1 && (
                <RouteChoice route={route} onChange={(route) => setResult({ answers, route })} />
            )}
            <ResultNotices notices={leadingNotices} result={result} />
            <ReasonList answers={answers} />
            {detailIds.length > 0 && (
                <Stack
                    onLayout={({ nativeEvent }) => (detailsOffset.current = nativeEvent.layout.y)}
                >
                    <Stack gap="xxs">
                        <Text variant="subheading" role="heading">
                            Last details
                        </Text>
                        <Text variant="detail" color="secondaryText">
                            These can change the fee and where you apply.
                        </Text>
                    </Stack>
                    {detailIds.map((id) => (
                        <DetailControl
                            key={id}
                            questionId={id}
                            answers={answers}
                            isErrorShown={isErrorShown}
                            onSelect={(value) => selectDetail(id, value)}
                        />
                    ))}
                    <ResultNotices notices={addedNotices} result={result} />
                </Stack>
            )}
            <RequirementList result={result} profileId={profileId} />
            {!isRedirected(result) && <WaitTimes result={result} />}
            <Section title="Based on">
                <Card>
                    <AnswerList answers={answers} />
                </Card>
            </Section>
            <Stack gap="sm">
                {!profile && (
                    <SaveToProfile
                        answers={answers}
                        onSave={(owner, ownerAnswers) => void saveToProfile(owner, ownerAnswers)}
                        onRetake={({ id }) => navigation.replace("Quiz", { profileId: id })}
                    />
                )}
                <Button
                    label="Retake the quiz"
                    icon="rotate-left"
                    variant="text"
                    onPress={() => navigation.replace("Quiz", { profileId })}
                />
                <Text variant="caption" color="secondaryText" align="center">
                    {`Rules change. Confirm your route with the State Department at ${contacts.officialSite} before you apply.`}
                </Text>
            </Stack>
        </Screen>
    )
}
