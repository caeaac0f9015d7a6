import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { getContainerColor, type Tone } from "../../config/theme/colors"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"

interface CardProps extends ViewProps {
    tone?: Tone
}

export function Card({ tone, style, ...props }: CardProps): ReactElement {
    const { colors } = useTheme()
    const backgroundColor = tone ? getContainerColor(colors, tone) : colors.surface
    return <View style={[styles.card, { backgroundColor }, style]} {...props} />
}

const styles = StyleSheet.create({
    card: { gap: SPACING.ms, padding: SPACING.md, borderRadius: RADIUS.card },
})
