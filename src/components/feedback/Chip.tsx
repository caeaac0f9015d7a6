import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { getContainerColor, type Tone } from "../../config/theme/colors"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { selectNamedStyles } from "../selectNamedStyles"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"

interface ChipProps {
    label: string
    tone?: Tone
    icon?: IconName
}

export function Chip({ label, tone = "primary", icon }: ChipProps): ReactElement {
    const { colors } = useTheme()
    const chipStyles = selectNamedStyles({ chip: styles.chip, withIcon: styles.withIcon }, "chip", {
        withIcon: icon,
    })
    return (
        <View style={[chipStyles, { backgroundColor: getContainerColor(colors, tone) }]}>
            {icon && <Icon name={icon} size={12} color={tone} />}
            <Text variant="captionStrong" color={tone} style={styles.label}>
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xs,
        maxWidth: "100%",
        paddingHorizontal: SPACING.ms,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.tile,
    },
    withIcon: { paddingLeft: SPACING.sm },
    label: { flexShrink: 1 },
})
