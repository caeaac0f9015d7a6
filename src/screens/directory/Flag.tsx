import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Text } from "../../components/typography/Text"
import { RADIUS } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { getFlagEmoji } from "../../domain/country"

interface FlagProps {
    iso2: string
    isLarge?: boolean
}

export function Flag({ iso2, isLarge = false }: FlagProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View
            aria-hidden
            style={[styles.badge, isLarge && styles.large, { backgroundColor: colors.surface }]}
        >
            <Text variant={isLarge ? "display" : "heading"} allowFontScaling={false}>
                {getFlagEmoji(iso2)}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        width: 44,
        height: 44,
        borderRadius: RADIUS.badge,
        alignItems: "center",
        justifyContent: "center",
    },
    large: { width: 68, height: 68, borderRadius: RADIUS.card },
})
