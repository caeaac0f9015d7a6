import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { Button } from "../../../components/button/Button"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Stack } from "../../../components/layout/Stack"
import { useStores } from "../../../context/StoresContext"
import { getApplicationPlan } from "../../../domain/applicationPlan"
import type { FeeChoices } from "../../../domain/feeCalculation"
import { getRecordOwner } from "../../../domain/personRecord"
import { getFirstName } from "../../../domain/profile"
import { useToday } from "../../../hooks/useClock"
import { useSave } from "../../../hooks/useSave"
import { usePersonRecord } from "../../../hooks/useStoredData"
import type { RootScreenProps } from "../../../navigation/routes"
import { RoutePicker } from "../RoutePicker"
import { useApplication } from "../../../hooks/useApplication"
import { useOpenStep } from "../useOpenStep"
import { CheckGuide } from "./CheckGuide"
import { FeeOptionFields } from "./FeeOptionFields"
import { FeeSummary } from "./FeeSummary"
import { PaymentGuide } from "./PaymentGuide"

export function FeesScreen({ route }: RootScreenProps<"Fees">): ReactElement {
    const { feeCalculations } = useStores()
    const save = useSave()
    const today = useToday()
    const isFocused = useIsFocused()
    const application = useApplication(route.params.profileId)
    const openStep = useOpenStep(application)
    const { profile, quizSession } = application

    const savedChoices: FeeChoices = usePersonRecord(feeCalculations, profile) ?? {}
    const { control, getValues, setValues } = useForm<FeeChoices>({
        defaultValues: savedChoices,
        // While this screen is covered, the quiz or the checklist can change the saved choices.
        values: isFocused ? undefined : savedChoices,
    })
    const choices = useWatch({ control })
    const plan = getApplicationPlan({ profile, quizSession, choices, today })

    function saveChoices(): Promise<boolean> {
        const record = { ...getValues(), ...getRecordOwner(profile), isReviewed: true }
        return save(feeCalculations.save(profile, () => record))
    }

    function changeChoices(changes: FeeChoices): void {
        setValues(changes)
        void saveChoices()
    }

    async function continueToChecklist(): Promise<void> {
        if (await saveChoices()) openStep("checklist")
    }

    return (
        <Screen
            header={
                <ScreenHeader
                    title={profile ? `${getFirstName(profile.name)}’s fees` : "Fees and check"}
                />
            }
            footer={
                <Button label="Continue to checklist" onPress={() => void continueToChecklist()} />
            }
        >
            <Stack gap="ms">
                <RoutePicker
                    plan={plan}
                    onChange={(selectedRoute) => changeChoices({ route: selectedRoute })}
                    onOpenQuiz={() => openStep("route")}
                />
                <FeeOptionFields plan={plan} onChange={changeChoices} />
                <FeeSummary plan={plan} />
            </Stack>
            {plan.payment === "check" ? (
                <CheckGuide
                    plan={plan}
                    memoName={choices.memoName ?? profile?.name ?? ""}
                    memoDob={choices.memoDob ?? profile?.dob ?? null}
                    onChange={changeChoices}
                />
            ) : (
                <PaymentGuide plan={plan} />
            )}
        </Screen>
    )
}
