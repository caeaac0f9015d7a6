import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Touchable } from "../../../components/button/Touchable"
import { Field } from "../../../components/form/Field"
import { Row } from "../../../components/layout/Row"
import { Text } from "../../../components/typography/Text"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { AnswerValue, QuestionId, QuizAnswers } from "../../../domain/quizAnswers"
import { listOptions, QUESTIONS } from "./questions"

interface DetailControlProps {
    questionId: QuestionId
    answers: QuizAnswers
    isErrorShown: boolean
    onSelect: (value: AnswerValue) => void
}

/** A question as a grid of short options. Unlike a segmented control, it can be unanswered. */
export function DetailControl({
    questionId,
    answers,
    isErrorShown,
    onSelect,
}: DetailControlProps): ReactElement {
    const { colors } = useTheme()
    const label = QUESTIONS[questionId].shortTitle
    const isMissing = isErrorShown && answers[questionId] === undefined
    const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary }
    const unselectedStyle = { borderColor: isMissing ? colors.error : colors.divider }
    // The age options are short enough to share one line.
    const widthStyle = questionId !== "currentAge" && styles.halfWidth

    return (
        <Field label={label} error={isMissing ? "Choose one to continue." : undefined}>
            <Row role="radiogroup" aria-label={label} align="stretch" wrap>
                {listOptions(questionId, answers).map(({ value, title, shortTitle = title }) => {
                    const isSelected = value === answers[questionId]
                    return (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-label={shortTitle}
                            aria-checked={isSelected}
                            onPress={() => onSelect(value)}
                            style={[
                                styles.option,
                                widthStyle,
                                isSelected ? selectedStyle : unselectedStyle,
                            ]}
                        >
                            <Text
                                variant="detailStrong"
                                color={isSelected ? "onPrimary" : "text"}
                                align="center"
                            >
                                {shortTitle}
                            </Text>
                        </Touchable>
                    )
                })}
            </Row>
        </Field>
    )
}

const styles = StyleSheet.create({
    option: {
        flexGrow: 1,
        justifyContent: "center",
        maxWidth: "100%",
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderWidth: 1.5,
        borderRadius: RADIUS.field,
    },
    halfWidth: { flexBasis: "45%" },
})
