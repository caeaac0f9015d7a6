import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet } from "react-native"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { CaptureSettings } from "./captureSettings"

interface CaptureHintProps {
    settings: CaptureSettings
    hasFailed: boolean
}

const HINTS = {
    standard: { title: "Fit the head in the oval", detail: "Hold the phone at eye level" },
    baby: { title: "Shoot straight down", detail: "White sheet, no hands or pacifier" },
    front: { title: "Selfies aren’t accepted", detail: "Ask someone to take it" },
    failed: { title: "That photo didn’t work", detail: "Try again, or import one" },
}

export function CaptureHint({ settings, hasFailed }: CaptureHintProps): ReactElement {
    const { colors } = useTheme()
    const isFront = settings.facing === "front"
    const isWarning = isFront || hasFailed
    const settingsHint = HINTS[isFront ? "front" : settings.mode]
    const { title, detail } = hasFailed ? HINTS.failed : settingsHint

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`)
    }, [title, detail])

    return (
        <Stack
            gap="xxs"
            style={isWarning && [styles.warning, { backgroundColor: colors.warningContainer }]}
        >
            <Text
                variant="subheading"
                color={isWarning ? "warning" : "text"}
                align="center"
                maxFontSizeMultiplier={1.3}
            >
                {title}
            </Text>
            <Text variant="detail" align="center" maxFontSizeMultiplier={1.3}>
                {detail}
            </Text>
        </Stack>
    )
}

const styles = StyleSheet.create({
    warning: {
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.tile,
    },
})
