import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { GuideStep } from "../../../domain/consent/guides"

interface GuideStepsProps {
    steps: GuideStep[]
}

export function GuideSteps({ steps }: GuideStepsProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={styles.list}>
            {steps.map(({ title, detail }, index) => {
                const isLast = index === steps.length - 1
                return (
                    <Row key={title} gap="ms" align="stretch">
                        <View aria-hidden style={styles.rail}>
                            <View style={[styles.marker, { backgroundColor: colors.primary }]}>
                                <Text
                                    variant="detailStrong"
                                    color="onPrimary"
                                    allowFontScaling={false}
                                >
                                    {index + 1}
                                </Text>
                            </View>
                            {!isLast && (
                                <View
                                    style={[styles.connector, { backgroundColor: colors.divider }]}
                                />
                            )}
                        </View>
                        <Stack gap="xxs" fill style={[styles.text, !isLast && styles.spaced]}>
                            <Text variant="bodyStrong">{title}</Text>
                            <Text variant="detail" color="secondaryText">
                                {detail}
                            </Text>
                        </Stack>
                    </Row>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    list: { paddingTop: SPACING.xs },
    rail: { alignItems: "center" },
    marker: {
        width: 28,
        height: 28,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
    connector: { flex: 1, width: 2 },
    text: { paddingTop: SPACING.xxs },
    spaced: { paddingBottom: SPACING.md },
})
