import type { ReactElement } from "react"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { QUESTION_IDS, type QuizAnswers } from "../../../domain/quizAnswers"
import { formatAnswer, QUESTIONS } from "./questions"

interface AnswerListProps {
    answers: QuizAnswers
}

export function AnswerList({ answers }: AnswerListProps): ReactElement {
    return (
        <Stack gap="sm">
            {QUESTION_IDS.filter((id) => answers[id] !== undefined).map((id) => (
                <Row key={id} accessible justify="space-between" gap="xxs" wrap>
                    <Text variant="detail" color="secondaryText">
                        {`${QUESTIONS[id].shortTitle} `}
                    </Text>
                    <Text variant="detailStrong">{formatAnswer(id, answers)}</Text>
                </Row>
            ))}
        </Stack>
    )
}
