import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ProgressRing } from "../../../components/feedback/ProgressRing"
import { Text } from "../../../components/typography/Text"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { RADIUS } from "../../../config/theme/metrics"
import { formatCount } from "../../../domain/text"

interface CountdownBadgeProps {
    remainingSeconds: number
    durationSeconds: number
}

const SIZE = 76

export function CountdownBadge({
    remainingSeconds,
    durationSeconds,
}: CountdownBadgeProps): ReactElement {
    return (
        <View
            accessible
            role="timer"
            aria-label={`Photo in ${formatCount(remainingSeconds, "second")}`}
            style={styles.badge}
        >
            <ProgressRing fraction={remainingSeconds / durationSeconds} size={SIZE}>
                <Text variant="display" allowFontScaling={false}>
                    {remainingSeconds}
                </Text>
            </ProgressRing>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: { borderRadius: RADIUS.pill, backgroundColor: CAMERA_COLORS.label },
})
