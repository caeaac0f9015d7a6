import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Text } from "../../../components/typography/Text"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"

interface TimelineRowProps {
    title: string
    detail: string
    isActive: boolean
    isFirst: boolean
    isLast: boolean
}

export function TimelineRow({
    title,
    detail,
    isActive,
    isFirst,
    isLast,
}: TimelineRowProps): ReactElement {
    const { colors } = useTheme()
    const lineColor = { backgroundColor: colors.divider }
    const dotColors = isActive
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { backgroundColor: colors.background, borderColor: colors.inputBorder }
    return (
        <Row accessible gap="ms" align="stretch">
            <View style={styles.rail}>
                <View style={[styles.line, !isFirst && lineColor]} />
                <View style={[styles.dot, dotColors]} />
                <View style={[styles.line, !isLast && lineColor]} />
            </View>
            <Row gap="xxs" justify="space-between" wrap style={styles.text}>
                <Text color={isActive ? "text" : "secondaryText"}>{title}</Text>
                <Text variant="caption" color="secondaryText">
                    {detail}
                </Text>
            </Row>
        </Row>
    )
}

const styles = StyleSheet.create({
    rail: { alignItems: "center" },
    line: { flex: 1, width: 2 },
    dot: { width: 12, height: 12, borderWidth: 2, borderRadius: RADIUS.pill },
    text: { flex: 1, paddingVertical: SPACING.xs + SPACING.xxs },
})
