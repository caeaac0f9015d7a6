import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"

interface LineLabelProps {
    label: string
    icon?: IconName
    isSelected?: boolean
}

/** Part of a drawing, so its text keeps its size. The parent carries the accessible name. */
export function LineLabel({ label, icon, isSelected = false }: LineLabelProps): ReactElement {
    const { colors } = useTheme()
    const contentColor = isSelected ? "onPrimary" : "text"
    const backgroundColor = isSelected ? colors.primary : CAMERA_COLORS.label
    return (
        <View
            aria-hidden
            style={[styles.pill, { backgroundColor, borderColor: colors.inputBorder }]}
        >
            {icon && <Icon name={icon} size={11} color={contentColor} />}
            <Text variant="tab" color={contentColor} allowFontScaling={false} selectable={false}>
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xxs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.pill,
        borderWidth: StyleSheet.hairlineWidth,
    },
})
