import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Touchable } from "../button/Touchable"
import { Stack } from "../layout/Stack"
import { Text } from "../typography/Text"

interface SwitchRowProps {
    label: string
    /** On a disabled row, the reason. */
    detail: string
    value: boolean
    onChange: (value: boolean) => void
    isDisabled?: boolean
}

/** The whole row is the control, because a native Switch alone is under 48 dp tall. */
export function SwitchRow({
    label,
    detail,
    value,
    onChange,
    isDisabled = false,
}: SwitchRowProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={detail}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <Stack gap="xxs" fill>
                <Text variant="bodyStrong" color={isDisabled ? "secondaryText" : "text"}>
                    {label}
                </Text>
                <Text variant="detail" color="secondaryText">
                    {detail}
                </Text>
            </Stack>
            <View
                style={[
                    styles.track,
                    value && styles.trackOn,
                    isDisabled && styles.trackDisabled,
                    { backgroundColor: value ? colors.primary : colors.inputBorder },
                ]}
            >
                <View style={[styles.thumb, { backgroundColor: colors.background }]} />
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.md,
        minHeight: 56,
        paddingVertical: SPACING.sm,
    },
    track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
    trackOn: { alignItems: "flex-end" },
    trackDisabled: { opacity: 0.4 },
    thumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
})
