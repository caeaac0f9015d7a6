import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import type { ColorName } from "../../config/theme/colors"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"
import { Touchable } from "./Touchable"

interface ButtonProps {
    label: string
    onPress: () => void
    variant?: "filled" | "outline" | "text"
    tone?: "primary" | "error"
    icon?: IconName
    /** Replaces `label` for screen readers when the label alone is ambiguous. */
    accessibilityLabel?: string
    isDisabled?: boolean
    isBusy?: boolean
    style?: StyleProp<ViewStyle>
}

export function Button({
    label,
    onPress,
    variant = "filled",
    tone = "primary",
    icon,
    accessibilityLabel = label,
    isDisabled = false,
    isBusy = false,
    style,
}: ButtonProps): ReactElement {
    const { colors } = useTheme()
    const enabledColor: ColorName = variant === "filled" ? "onPrimary" : tone
    const contentColor = isDisabled ? "secondaryText" : enabledColor
    const accentColor = isDisabled ? colors.divider : colors[tone]
    const variantStyles = {
        filled: [styles.pill, { backgroundColor: accentColor, borderColor: accentColor }],
        outline: [styles.pill, { borderColor: accentColor }],
        text: styles.text,
    }

    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.button, variantStyles[variant], style]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
            {icon && !isBusy && <Icon name={icon} size={16} color={contentColor} />}
            <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.sm,
        paddingVertical: SPACING.sm,
    },
    pill: {
        minHeight: 52,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.pill,
        borderWidth: 1.5,
    },
    text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
    label: { flexShrink: 1 },
})
