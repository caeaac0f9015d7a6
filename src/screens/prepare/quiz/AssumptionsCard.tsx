import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Row } from "../../../components/layout/Row"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { getFirstName, type Profile } from "../../../domain/profile"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { AnswerList } from "./AnswerList"

interface AssumptionsCardProps {
    profile: Profile | undefined
    answers: QuizAnswers
}

export function AssumptionsCard({ profile, answers }: AssumptionsCardProps): ReactElement {
    const source = profile ? `${getFirstName(profile.name)}’s dates` : "your trip"
    return (
        <Card>
            <Row>
                <Icon name="calendar-check" size={15} />
                <Text variant="detailStrong" style={styles.title}>
                    {`Assumed from ${source}`}
                </Text>
            </Row>
            <AnswerList answers={answers} />
        </Card>
    )
}

const styles = StyleSheet.create({
    title: { flex: 1 },
})
