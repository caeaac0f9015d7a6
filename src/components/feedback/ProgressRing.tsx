import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import type { Tone } from "../../config/theme/colors"
import { useTheme } from "../../context/ThemeContext"

interface ProgressRingProps {
    /** From 0 to 1. */
    fraction: number
    size: number
    tone?: Tone
    /** Centered in the ring. Its text must not scale. */
    children: ReactNode
}

const STROKE_RATIO = 0.08

/** Hidden from screen readers: adjacent text must state the value. */
export function ProgressRing({
    fraction,
    size,
    tone = "primary",
    children,
}: ProgressRingProps): ReactElement {
    const { colors } = useTheme()
    const strokeWidth = size * STROKE_RATIO
    const center = size / 2
    const circle = {
        cx: center,
        cy: center,
        r: center - strokeWidth / 2,
        strokeWidth,
        fill: "none",
    }
    const circumference = 2 * Math.PI * circle.r
    return (
        <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
            <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
                <Circle {...circle} stroke={colors.divider} />
                {fraction > 0 && (
                    <Circle
                        {...circle}
                        stroke={colors[tone]}
                        strokeLinecap="round"
                        strokeDasharray={[circumference * fraction, circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    ring: { alignItems: "center", justifyContent: "center" },
})
