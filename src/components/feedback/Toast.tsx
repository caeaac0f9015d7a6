import type { ReactElement } from "react"
import { Animated, StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import type { ToastKind } from "../../context/ToastContext"
import { useEntranceProgress } from "../../hooks/useEntranceProgress"
import { Icon } from "../typography/Icon"
import { Text } from "../typography/Text"
import { TONE_ICONS } from "./Notice"

interface ToastProps {
    message: string
    kind: ToastKind
}

/** Appears at the top, where neither the keyboard nor a footer covers it. */
export function Toast({ message, kind }: ToastProps): ReactElement {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const opacity = useEntranceProgress()
    const backgroundColor = kind === "error" ? colors.error : colors.text
    return (
        <Animated.View
            style={[styles.toast, { top: insets.top + SPACING.sm, backgroundColor, opacity }]}
        >
            <Icon name={TONE_ICONS[kind]} color="background" />
            <Text variant="detailStrong" color="background" style={styles.message}>
                {message}
            </Text>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    toast: {
        position: "absolute",
        left: SPACING.md,
        right: SPACING.md,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        padding: SPACING.md,
        borderRadius: RADIUS.tile,
        pointerEvents: "none",
    },
    message: { flex: 1 },
})
