import { useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import StepIndicator from "react-native-step-indicator"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { useReducedMotion } from "../../../hooks/useReducedMotion"

interface QuizStepsProps {
    stepIndex: number
    stepCount: number
    label: string
}

const STEP_SIZE = 28

export function QuizSteps({ stepIndex, stepCount, label }: QuizStepsProps): ReactElement {
    const { colors } = useTheme()
    const isReducedMotion = useReducedMotion()
    // StepIndicator sets state whenever the identity of customStyles changes.
    const customStyles = useMemo(
        () => ({
            stepIndicatorSize: STEP_SIZE,
            currentStepIndicatorSize: STEP_SIZE,
            separatorStrokeWidth: 2,
            currentStepStrokeWidth: 2,
            stepStrokeCurrentColor: colors.primary,
            // The library always animates this line. In the track’s color, no motion is visible.
            separatorFinishedColor: isReducedMotion ? colors.divider : colors.primary,
            separatorUnFinishedColor: colors.divider,
            stepIndicatorFinishedColor: colors.primary,
            stepIndicatorCurrentColor: colors.background,
            stepIndicatorUnFinishedColor: colors.surface,
        }),
        [colors, isReducedMotion],
    )

    function renderStep({ position }: { position: number }): ReactElement {
        if (position < stepIndex) return <Icon name="check" size={12} color="onPrimary" />
        return (
            <Text
                aria-hidden
                variant="captionStrong"
                color={position === stepIndex ? "primary" : "secondaryText"}
                allowFontScaling={false}
            >
                {position + 1}
            </Text>
        )
    }

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={stepCount}
            aria-valuenow={stepIndex}
            style={styles.container}
        >
            {/* The library makes each step a touch target, although none has an action here. */}
            <View pointerEvents="none" importantForAccessibility="no-hide-descendants">
                <StepIndicator
                    stepCount={stepCount}
                    currentPosition={stepIndex}
                    customStyles={customStyles}
                    renderStepIndicator={renderStep}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.ms },
})
