import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { getHeadline } from "../../../domain/pathwayText"
import type { QuizResult } from "../../../domain/quizSession"
import { ROUTE_LABELS } from "../../../domain/route"
import { getSubmissionMethod } from "../../../domain/submission"
import { SubmissionIllustration } from "./SubmissionIllustration"

interface ResultHeadlineProps {
    result: QuizResult
}

export function ResultHeadline({ result }: ResultHeadlineProps): ReactElement {
    const { title, summary } = getHeadline(result)
    const { formName } = ROUTE_LABELS[result.route]
    return (
        <Card tone="primary" style={styles.card}>
            <SubmissionIllustration
                submission={getSubmissionMethod(result.route, result.answers)}
            />
            <Stack gap="xs" aria-live="polite" style={styles.text}>
                <Text variant="title" role="heading" align="center" maxFontSizeMultiplier={1.5}>
                    {title}
                </Text>
                {formName !== null && (
                    <Text variant="subheading" color="primary" align="center">
                        {`Form ${formName}`}
                    </Text>
                )}
                <Text variant="detail" align="center">
                    {summary}
                </Text>
            </Stack>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.lg },
    text: { alignSelf: "stretch" },
})
