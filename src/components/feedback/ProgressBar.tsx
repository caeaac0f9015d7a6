import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Tone } from "../../config/theme/colors"
import { RADIUS } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number
    tone?: Tone
}

/** Hidden from screen readers: adjacent text must state the value. */
export function ProgressBar({ fraction, tone = "primary" }: ProgressBarProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
            <View
                style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADIUS.pill },
})
