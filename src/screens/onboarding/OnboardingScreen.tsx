import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "../../components/button/Button"
import { IconButton } from "../../components/button/IconButton"
import { Row } from "../../components/layout/Row"
import { Screen } from "../../components/layout/Screen"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/theme/metrics"
import { useServices } from "../../context/ServicesContext"
import { useStores } from "../../context/StoresContext"
import { useTheme } from "../../context/ThemeContext"
import { useHardwareBack } from "../../hooks/useHardwareBack"
import { useSave } from "../../hooks/useSave"
import { PrivacyStep } from "./PrivacyStep"
import { RemindersStep } from "./RemindersStep"
import { WelcomeStep } from "./WelcomeStep"

const STEPS = [WelcomeStep, PrivacyStep, RemindersStep]

export function OnboardingScreen(): ReactElement {
    const { colors } = useTheme()
    const { notifications } = useServices()
    const { settings, reminders } = useStores()
    const save = useSave()
    const [stepIndex, setStepIndex] = useState(0)
    const Step = STEPS[stepIndex] ?? WelcomeStep

    function showPreviousStep(): void {
        setStepIndex(stepIndex - 1)
    }

    async function finishOnboarding(): Promise<void> {
        await save(settings.save({ onboardingDone: true }))
    }

    async function allowReminders(): Promise<void> {
        await notifications.requestPermission()
        void reminders.reconcile()
        await finishOnboarding()
    }

    useHardwareBack(stepIndex > 0, showPreviousStep)

    const header = (
        <View style={styles.header}>
            <Row accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}>
                {STEPS.map((_step, index) => (
                    <View
                        key={index}
                        style={[
                            styles.dot,
                            {
                                backgroundColor:
                                    index <= stepIndex ? colors.primary : colors.divider,
                            },
                        ]}
                    />
                ))}
            </Row>
            {stepIndex > 0 && (
                <View style={styles.backButton}>
                    <IconButton icon="chevron-left" label="Go back" onPress={showPreviousStep} />
                </View>
            )}
        </View>
    )
    const footer =
        stepIndex < STEPS.length - 1 ? (
            <>
                {stepIndex === 0 && (
                    <Text
                        variant="caption"
                        color="secondaryText"
                        align="center"
                        maxFontSizeMultiplier={1.5}
                    >
                        RenewBy is not affiliated with any government. The official source is the
                        U.S. Department of State, at travel.state.gov.
                    </Text>
                )}
                <Button
                    label={stepIndex === 0 ? "Get started" : "Continue"}
                    onPress={() => setStepIndex(stepIndex + 1)}
                />
            </>
        ) : (
            <>
                <Button
                    label="Turn on reminders"
                    icon="bell"
                    onPress={() => void allowReminders()}
                />
                <Button
                    label="Skip for now"
                    variant="text"
                    onPress={() => void finishOnboarding()}
                />
            </>
        )

    // The key resets the scroll position for each step.
    return (
        <Screen key={stepIndex} header={header} footer={footer}>
            <Stack gap="lg" style={styles.step}>
                <Step />
            </Stack>
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: { alignItems: "center", justifyContent: "center", height: MIN_TOUCH_SIZE + SPACING.sm },
    backButton: { position: "absolute", left: 0 },
    dot: { width: SPACING.lg, height: SPACING.xs, borderRadius: RADIUS.pill },
    step: { flexGrow: 1, justifyContent: "center" },
})
