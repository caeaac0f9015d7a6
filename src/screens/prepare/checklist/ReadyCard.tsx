import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { RADIUS } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import contacts from "../../../data/contacts.json"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { getNextStages } from "../../../domain/checklist/nextStages"
import { formatWorstCase } from "../../../domain/processingTime"
import { useEntranceProgress } from "../../../hooks/useEntranceProgress"
import { SUBMISSION_COPY } from "./submissionCopy"

interface ReadyCardProps {
    plan: ApplicationPlan
}

export function ReadyCard({ plan }: ReadyCardProps): ReactElement {
    const { colors } = useTheme()
    const opacity = useEntranceProgress()
    const { readyTitle } = SUBMISSION_COPY[plan.submission]
    const stages = getNextStages(plan)
    const hasStages = stages.length > 0

    useEffect(() => AccessibilityInfo.announceForAccessibility(readyTitle), [readyTitle])

    return (
        <Animated.View style={{ opacity }}>
            <Card tone="success">
                <Row gap="ms">
                    <Icon name="circle-check" size={32} color="success" />
                    <Stack gap="xxs" fill>
                        <Text variant="subheading" role="heading">
                            {readyTitle}
                        </Text>
                        <Text variant="detail">
                            {hasStages
                                ? `Allow up to ${formatWorstCase(plan)} in all.`
                                : "Ask them when the new passport will be ready."}
                        </Text>
                    </Stack>
                </Row>
                {hasStages && (
                    <>
                        <Stack gap="sm">
                            {stages.map(({ label, duration }) => (
                                <Row key={label} wrap>
                                    <View
                                        style={[styles.dot, { backgroundColor: colors.success }]}
                                    />
                                    <Text variant="detail" style={styles.label}>
                                        {label}
                                    </Text>
                                    <Text variant="detailStrong" style={styles.duration}>
                                        {duration}
                                    </Text>
                                </Row>
                            ))}
                        </Stack>
                        <Text variant="caption" selectable>
                            Your status can take 2 weeks to show at {contacts.statusSite}.
                            {plan.submission !== "online" &&
                                " Your originals come back separately."}
                        </Text>
                    </>
                )}
            </Card>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
    label: { flexShrink: 1 },
    duration: { marginLeft: "auto" },
})
