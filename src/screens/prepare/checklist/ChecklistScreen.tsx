import { useRef, type ReactElement } from "react"
import { View, type LayoutChangeEvent, type ScrollView } from "react-native"
import { Button } from "../../../components/button/Button"
import { SwitchRow } from "../../../components/form/SwitchRow"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Stack } from "../../../components/layout/Stack"
import { useStores } from "../../../context/StoresContext"
import { isNameChangeUnknown } from "../../../domain/checklist/checklist"
import { PHOTO_ITEMS, type ChecklistLink } from "../../../domain/checklist/items"
import { toggleKey, type ChecklistRun } from "../../../domain/checklistRun"
import type { FeeChoices } from "../../../domain/feeCalculation"
import { isOpenToChildren } from "../../../domain/fees"
import { getRecordOwner } from "../../../domain/personRecord"
import { getFirstName } from "../../../domain/profile"
import { useReducedMotion } from "../../../hooks/useReducedMotion"
import { useSave } from "../../../hooks/useSave"
import type { RootScreenProps } from "../../../navigation/routes"
import { AgePicker } from "../AgePicker"
import { RoutePicker } from "../RoutePicker"
import { useApplication } from "../../../hooks/useApplication"
import { useOpenStep } from "../useOpenStep"
import { ChecklistHeading } from "./ChecklistHeading"
import { ChecklistRow } from "./ChecklistRow"
import { ReadyCard } from "./ReadyCard"
import { StapleCard } from "./StapleCard"
import { SubmissionSection } from "./SubmissionSection"

export function ChecklistScreen({ route, navigation }: RootScreenProps<"Checklist">): ReactElement {
    const { checklistRuns, feeCalculations, settings } = useStores()
    const save = useSave()
    const application = useApplication(route.params.profileId)
    const openStep = useOpenStep(application)
    const { profile, checklistRun, plan, checklist } = application
    const isReducedMotion = useReducedMotion()
    const scrollRef = useRef<ScrollView>(null)
    const owner = getRecordOwner(profile)

    function updateRun(getChanges: (run: ChecklistRun) => Partial<ChecklistRun>): void {
        void save(
            checklistRuns.save(profile, (run = { ...owner, doneKeys: [] }) => ({
                ...run,
                ...getChanges(run),
            })),
        )
    }

    function changeChoices(changes: FeeChoices): void {
        void save(
            feeCalculations.save(profile, (previous) => ({ ...previous, ...owner, ...changes })),
        )
    }

    function openLink(link: ChecklistLink): void {
        if (link === "consent") navigation.navigate("Consent", { profileId: profile?.id })
        else openStep(link)
    }

    function scrollToReadyCard({ nativeEvent }: LayoutChangeEvent): void {
        scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isReducedMotion })
    }

    function showSteps(): void {
        void save(settings.save({ preparingProfileId: owner.profileId }))
        navigation.popTo("Tabs", { screen: "Prepare" })
    }

    return (
        <Screen
            scrollRef={scrollRef}
            header={
                <ScreenHeader
                    title={profile ? `${getFirstName(profile.name)}’s checklist` : "Checklist"}
                />
            }
            footer={
                <Button
                    label={checklist.isReady ? "Done" : "Finish later"}
                    variant={checklist.isReady ? "filled" : "outline"}
                    onPress={showSteps}
                />
            }
        >
            <Stack gap="ms">
                <ChecklistHeading plan={plan} checklist={checklist} />
                {plan.routeSource !== "quiz" && (
                    <RoutePicker
                        plan={plan}
                        onChange={(selectedRoute) => changeChoices({ route: selectedRoute })}
                        onOpenQuiz={() => openStep("route")}
                    />
                )}
                {isOpenToChildren(plan.route) && (
                    <AgePicker plan={plan} onChange={(ageGroup) => changeChoices({ ageGroup })} />
                )}
                {isNameChangeUnknown(plan) && (
                    <SwitchRow
                        label="Name changed"
                        detail="Since the last passport"
                        value={checklistRun?.hasNameChanged ?? false}
                        onChange={(hasNameChanged) => updateRun(() => ({ hasNameChanged }))}
                    />
                )}
                <View>
                    {checklist.items.map((item) => (
                        <ChecklistRow
                            key={item.key}
                            item={item}
                            isDone={item.isDone}
                            onToggle={() =>
                                updateRun(({ doneKeys }) => ({
                                    doneKeys: toggleKey(doneKeys, item.key),
                                }))
                            }
                            onOpenLink={openLink}
                        >
                            {item.key === PHOTO_ITEMS.stapled.key && (
                                <StapleCard route={plan.route} />
                            )}
                        </ChecklistRow>
                    ))}
                </View>
            </Stack>
            {checklist.isReady && (
                <View onLayout={scrollToReadyCard}>
                    <ReadyCard plan={plan} />
                </View>
            )}
            <SubmissionSection plan={plan} />
        </Screen>
    )
}
