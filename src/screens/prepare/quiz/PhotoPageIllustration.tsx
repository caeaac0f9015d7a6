import type { ReactElement } from "react"
import { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { Stack } from "../../../components/layout/Stack"
import { TYPOGRAPHY } from "../../../config/theme/typography"
import { useTheme } from "../../../context/ThemeContext"
import type { QuestionId } from "../../../domain/quizAnswers"

interface PhotoPageIllustrationProps {
    questionId: QuestionId
}

const FIELDS = ["Name", "Date of birth", "Date of issue", "Date of expiration"] as const
const FIELD_HEIGHT = 32

const HIGHLIGHTED_FIELDS: Partial<Record<QuestionId, (typeof FIELDS)[number][]>> = {
    dataChange: ["Name", "Date of birth"],
    ageAtIssue: ["Date of birth", "Date of issue"],
    issuePeriod: ["Date of issue"],
    expiryPeriod: ["Date of expiration"],
}

/** Shows where the passport answers the question. Renders nothing when it does not. */
export function PhotoPageIllustration({
    questionId,
}: PhotoPageIllustrationProps): ReactElement | null {
    const { colors } = useTheme()
    const highlightedFields = HIGHLIGHTED_FIELDS[questionId]
    if (!highlightedFields) return null

    function renderField(field: string, index: number, isHighlighted: boolean): ReactElement {
        return (
            <G key={field} transform={`translate(112 ${12 + index * FIELD_HEIGHT})`}>
                {isHighlighted && (
                    <Rect width={144} height={30} rx={7} fill={colors.cautionContainer} />
                )}
                <SvgText
                    x={8}
                    y={14}
                    fontFamily={TYPOGRAPHY.tab.fontFamily}
                    fontSize={TYPOGRAPHY.tab.fontSize}
                    fill={isHighlighted ? colors.caution : colors.secondaryText}
                >
                    {field}
                </SvgText>
                <Rect
                    x={8}
                    y={19}
                    width={index === 0 ? 112 : 76}
                    height={5}
                    rx={2.5}
                    fill={isHighlighted ? colors.caution : colors.divider}
                />
            </G>
        )
    }

    return (
        <Stack align="center">
            <Illustration
                label={`A passport’s photo page. Look for: ${highlightedFields.join(", ")}.`}
                viewBoxWidth={270}
                viewBoxHeight={178}
            >
                <Rect
                    x={1}
                    y={1}
                    width={268}
                    height={176}
                    rx={14}
                    fill={colors.surface}
                    stroke={colors.divider}
                    strokeWidth={2}
                />
                <Rect x={16} y={18} width={86} height={114} rx={8} fill={colors.primaryContainer} />
                <Circle cx={59} cy={64} r={20} fill={colors.primary} />
                <Path d="M24 132v-6a35 35 0 0 1 70 0v6z" fill={colors.primary} />
                {FIELDS.map((field, index) =>
                    renderField(field, index, highlightedFields.includes(field)),
                )}
                <Path
                    d="M16 151h238M16 162h238"
                    stroke={colors.divider}
                    strokeWidth={5}
                    strokeDasharray="5 3"
                />
            </Illustration>
        </Stack>
    )
}
