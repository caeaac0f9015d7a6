import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Touchable } from "../../components/button/Touchable"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Icon } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { PREPARE_STEPS, type PrepareStep } from "../../domain/prepareSteps"
import { STEP_COPY } from "./stepCopy"

interface StepRowProps {
    step: PrepareStep
    detail: string
    state: "done" | "next" | "pending"
    onPress: () => void
}

const STATE_STYLES = {
    done: { label: "done", background: "successContainer", foreground: "success" },
    next: { label: "next", background: "primary", foreground: "onPrimary" },
    pending: { label: "to do", background: "surface", foreground: "secondaryText" },
} as const

/** One stop on the timeline of steps. */
export function StepRow({ step, detail, state, onPress }: StepRowProps): ReactElement {
    const { colors } = useTheme()
    const { title, icon } = STEP_COPY[step]
    const { label, background, foreground } = STATE_STYLES[state]
    const connectorStyle = { backgroundColor: colors.divider }
    return (
        <Touchable
            role="button"
            aria-label={`${title}, ${label}, ${detail}`}
            onPress={onPress}
            style={[styles.row, state === "next" && { backgroundColor: colors.primaryContainer }]}
        >
            <View style={styles.rail}>
                <View
                    style={[
                        styles.connector,
                        state !== "next" && step !== PREPARE_STEPS[0] && connectorStyle,
                    ]}
                />
                <View style={[styles.marker, { backgroundColor: colors[background] }]}>
                    <Icon name={state === "done" ? "check" : icon} color={foreground} />
                </View>
                <View
                    style={[
                        styles.connector,
                        state !== "next" && step !== PREPARE_STEPS.at(-1) && connectorStyle,
                    ]}
                />
            </View>
            <Stack gap="xxs" fill style={styles.text}>
                <Row wrap>
                    <Text variant="subheading">{title}</Text>
                    {state === "next" && (
                        <Text variant="captionStrong" color="primary">
                            Up next
                        </Text>
                    )}
                </Row>
                <Text variant="detail" color="secondaryText">
                    {detail}
                </Text>
            </Stack>
            <Icon name="chevron-right" size={14} color="secondaryText" />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.card,
    },
    rail: { alignSelf: "stretch", alignItems: "center" },
    connector: { flex: 1, width: 2 },
    marker: {
        width: 44,
        height: 44,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
    text: { paddingVertical: SPACING.md },
})
