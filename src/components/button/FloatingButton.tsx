import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Icon } from "../typography/Icon"
import { Touchable } from "./Touchable"

interface FloatingButtonProps {
    label: string
    onPress: () => void
}

const BUTTON_SIZE = 60
/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + SPACING.lg

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Touchable
            role="button"
            aria-label={label}
            onPress={onPress}
            style={[
                styles.button,
                { backgroundColor: colors.primary, boxShadow: `0 6px 14px -6px ${colors.scrim}` },
            ]}
        >
            <Icon name="plus" size={22} color="onPrimary" />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        position: "absolute",
        right: SPACING.md,
        bottom: SPACING.md,
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        borderRadius: RADIUS.pill,
        alignItems: "center",
        justifyContent: "center",
    },
})
