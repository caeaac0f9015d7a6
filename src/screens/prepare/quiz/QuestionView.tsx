import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, Animated, StyleSheet } from "react-native"
import { ChoiceTile } from "../../../components/form/ChoiceTile"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import type { AnswerValue, QuestionId, QuizAnswers } from "../../../domain/quizAnswers"
import { useEntranceProgress } from "../../../hooks/useEntranceProgress"
import { PhotoPageIllustration } from "./PhotoPageIllustration"
import { listOptions, QUESTIONS } from "./questions"

interface QuestionViewProps {
    questionId: QuestionId
    stepLabel: string
    earlierAnswers: QuizAnswers
    selectedValue: AnswerValue | undefined
    onSelect: (value: AnswerValue) => void
}

export function QuestionView({
    questionId,
    stepLabel,
    earlierAnswers,
    selectedValue,
    onSelect,
}: QuestionViewProps): ReactElement {
    const { title, help } = QUESTIONS[questionId]
    const opacity = useEntranceProgress()

    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

    return (
        <Animated.View style={[styles.container, { opacity }]}>
            <Stack gap="xs">
                <Text variant="caption" color="secondaryText">
                    {stepLabel}
                </Text>
                <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
                    {title}
                </Text>
                <Text color="secondaryText">{help}</Text>
            </Stack>
            <Stack gap="sm" role="radiogroup" aria-label={title}>
                {listOptions(questionId, earlierAnswers).map(({ value, icon, title, detail }) => (
                    <ChoiceTile
                        key={value}
                        icon={icon}
                        title={title}
                        detail={detail}
                        isSelected={value === selectedValue}
                        onPress={() => onSelect(value)}
                    />
                ))}
            </Stack>
            <PhotoPageIllustration questionId={questionId} />
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    container: { gap: SPACING.md },
})
