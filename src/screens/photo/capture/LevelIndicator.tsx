import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { useEffect, useState, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Text } from "../../../components/typography/Text"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useServices } from "../../../context/ServicesContext"
import { useTheme } from "../../../context/ThemeContext"
import { updateLevel, type LevelCorrection, type LevelReading } from "../../../domain/photo/level"
import type { PhotoMode } from "../../../domain/photo/source"
import { LevelGauge } from "./LevelGauge"

interface LevelIndicatorProps {
    mode: PhotoMode
}

const LEVEL_MESSAGE = "Phone is level"
const CORRECTION_MESSAGES: Record<LevelCorrection, string> = {
    rotate_left: "Tilt left",
    rotate_right: "Tilt right",
    tilt_toward: "Tilt the top toward you",
    tilt_away: "Tilt the top away",
    raise_right: "Raise the right edge",
    raise_left: "Raise the left edge",
    raise_top: "Raise the top edge",
    lower_top: "Lower the top edge",
}

/** Holds the readings, so that a sample re-renders nothing else. It is hidden until the first one. */
export function LevelIndicator({ mode }: LevelIndicatorProps): ReactElement | null {
    const { camera } = useServices()
    const { colors } = useTheme()
    const [reading, setReading] = useState<LevelReading | null>(null)
    const isLevel = reading?.correction === null

    useEffect(
        () =>
            camera.watchGravity((sample) =>
                setReading((previous) => updateLevel(previous, sample, mode)),
            ),
        [camera, mode],
    )

    useEffect(() => {
        if (!isLevel) return
        void notificationAsync(NotificationFeedbackType.Success)
        AccessibilityInfo.announceForAccessibility(LEVEL_MESSAGE)
    }, [isLevel])

    if (!reading) return null
    const tone = isLevel ? "success" : "caution"
    return (
        <View style={[styles.pill, { borderColor: colors[tone] }]}>
            <LevelGauge reading={reading} mode={mode} color={colors[tone]} />
            <Text
                variant="detailStrong"
                color={tone}
                maxFontSizeMultiplier={1.5}
                style={styles.message}
            >
                {reading.correction ? CORRECTION_MESSAGES[reading.correction] : LEVEL_MESSAGE}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        maxWidth: "100%",
        padding: SPACING.xs,
        paddingRight: SPACING.md,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        backgroundColor: CAMERA_COLORS.label,
    },
    message: { flexShrink: 1 },
})
