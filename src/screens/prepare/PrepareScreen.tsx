import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "../../components/button/Button"
import { ListRow } from "../../components/cards/ListRow"
import { ProgressRing } from "../../components/feedback/ProgressRing"
import { PersonPicker } from "../../components/form/PersonPicker"
import { PageTitle } from "../../components/layout/PageTitle"
import { Row } from "../../components/layout/Row"
import { Screen } from "../../components/layout/Screen"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import { Icon } from "../../components/typography/Icon"
import { useStores } from "../../context/StoresContext"
import { getDoneSteps, PREPARE_STEPS } from "../../domain/prepareSteps"
import { useFormats } from "../../hooks/useFormats"
import { useSave } from "../../hooks/useSave"
import { useSetting } from "../../hooks/useStoredData"
import { StartOverRow } from "./StartOverRow"
import { describeStep, STEP_COPY } from "./stepCopy"
import { StepRow } from "./StepRow"
import { useApplication } from "../../hooks/useApplication"
import { useOpenStep } from "./useOpenStep"

export function PrepareScreen(): ReactElement {
    const navigation = useNavigation()
    const { settings } = useStores()
    const save = useSave()
    const { formatMoney } = useFormats()
    const application = useApplication(useSetting("preparingProfileId"))
    const openStep = useOpenStep(application)
    const { profile, quizSession, feeCalculation, checklistRun } = application
    const doneSteps = getDoneSteps({
        ...application,
        isFeeReviewed: feeCalculation?.isReviewed ?? false,
    })
    const nextStep = PREPARE_STEPS.find((step) => !doneSteps.includes(step))
    const hasSavedProgress = [quizSession, feeCalculation, checklistRun].some(Boolean)

    return (
        <Screen
            footer={
                <Button
                    label={nextStep ? STEP_COPY[nextStep].actionLabel : "See what happens next"}
                    onPress={() => openStep(nextStep ?? "checklist")}
                />
            }
        >
            <Stack>
                <Row>
                    <Stack fill>
                        <PageTitle
                            title="Prepare"
                            subtitle={
                                doneSteps.length === 0
                                    ? "Four steps to a new passport"
                                    : `${doneSteps.length} of ${PREPARE_STEPS.length} steps done`
                            }
                        />
                    </Stack>
                    <ProgressRing
                        fraction={doneSteps.length / PREPARE_STEPS.length}
                        size={60}
                        tone={nextStep ? "primary" : "success"}
                    >
                        <Icon name="passport" size={24} color={nextStep ? "primary" : "success"} />
                    </ProgressRing>
                </Row>
                <PersonPicker
                    label="Whose passport?"
                    profileId={profile?.id ?? null}
                    onChange={(preparingProfileId) =>
                        void save(settings.save({ preparingProfileId }))
                    }
                />
                <View>
                    {PREPARE_STEPS.map((step) => {
                        const isDone = doneSteps.includes(step)
                        const openState = step === nextStep ? "next" : "pending"
                        return (
                            <StepRow
                                key={step}
                                step={step}
                                state={isDone ? "done" : openState}
                                detail={describeStep(step, isDone, application, formatMoney)}
                                onPress={() => openStep(step)}
                            />
                        )
                    })}
                </View>
            </Stack>
            <Section title="More help">
                <ListRow
                    icon="children"
                    title="Minor consent"
                    detail="Forms and travel letters for a child"
                    hasDivider={hasSavedProgress}
                    onPress={() => navigation.navigate("Consent", { profileId: profile?.id })}
                />
                {hasSavedProgress && <StartOverRow profile={profile} />}
            </Section>
        </Screen>
    )
}
