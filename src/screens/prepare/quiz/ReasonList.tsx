import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { selectPathway } from "../../../domain/pathway"
import { REASON_TEXT } from "../../../domain/pathwayText"
import type { QuizAnswers } from "../../../domain/quizAnswers"

interface ReasonListProps {
    answers: QuizAnswers
}

export function ReasonList({ answers }: ReasonListProps): ReactElement {
    return (
        <Section title="Why this route">
            <Stack gap="sm">
                {selectPathway(answers).reasons.map((reason) => (
                    <Row key={reason} align="flex-start">
                        <Icon name="circle-right" />
                        <Text style={styles.reason}>{REASON_TEXT[reason]}</Text>
                    </Row>
                ))}
            </Stack>
        </Section>
    )
}

const styles = StyleSheet.create({
    reason: { flex: 1 },
})
