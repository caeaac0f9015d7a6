import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Touchable } from "../button/Touchable"
import { Icon } from "../typography/Icon"
import { Text } from "../typography/Text"

interface OptionRowProps {
    label: string
    leading?: ReactNode
    isSelected: boolean
    onPress: () => void
}

/** One option of a long list in a sheet. */
export function OptionRow({ label, leading, isSelected, onPress }: OptionRowProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.row, { borderColor: colors.divider }]}
        >
            {leading}
            <Text variant={isSelected ? "bodyStrong" : "body"} style={styles.label}>
                {label}
            </Text>
            {isSelected && <Icon name="circle-check" />}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        minHeight: 52,
        paddingVertical: SPACING.sm,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    label: { flex: 1 },
})
