import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { Touchable } from "../../../components/button/Touchable"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"

export type ShutterState = "starting" | "ready" | "counting" | "capturing"

interface ShutterButtonProps {
    state: ShutterState
    onPress: () => void
}

const SIZE = 76
const STOP_SIZE = 28

export function ShutterButton({ state, onPress }: ShutterButtonProps): ReactElement {
    const { colors } = useTheme()
    const isCounting = state === "counting"
    const isBusy = state === "starting" || state === "capturing"
    const color = isBusy ? colors.inputBorder : colors.text
    return (
        <Touchable
            role="button"
            aria-label={isCounting ? "Cancel timer" : "Shutter"}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={onPress}
            style={[styles.ring, { borderColor: color }]}
        >
            {isCounting ? (
                <View style={[styles.stop, { backgroundColor: colors.error }]} />
            ) : (
                <View style={[styles.disc, { backgroundColor: color }]}>
                    {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
                </View>
            )}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    ring: {
        width: SIZE,
        height: SIZE,
        justifyContent: "center",
        padding: SPACING.xs,
        borderRadius: RADIUS.pill,
        borderWidth: 3,
    },
    disc: { flex: 1, justifyContent: "center", borderRadius: RADIUS.pill },
    stop: { alignSelf: "center", width: STOP_SIZE, height: STOP_SIZE, borderRadius: SPACING.xs },
})
