import type { ReactElement } from "react"
import { Circle, G, Path, Text as SvgText } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { FONT_FAMILY, TYPOGRAPHY } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"
import { REMINDER_OFFSET_MONTHS } from "../../domain/reminders"

const FIRST_MARKER_X = 36
const MARKER_SPACING = 52
const MARKER_Y = 164

export function ReminderIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label="A bell above reminders at 12, 9, 6, 3 and 1 month before expiry"
            viewBoxWidth={280}
            viewBoxHeight={210}
        >
            <Circle cx={140} cy={66} r={64} fill={colors.primaryContainer} />
            <G transform="translate(140 66) rotate(10)" fill={colors.primary}>
                <Path d="M-24 -6a24 24 0 0 1 48 0c0 16 4 20 8 25a3 3 0 0 1 -2 5h-60a3 3 0 0 1 -2 -5c4 -5 8 -9 8 -25zM-10 29h20a10 10 0 0 1 -20 0z" />
                <Circle cy={-32} r={5} />
                <Path
                    d="M-33 -27a42 42 0 0 0 -8 21M33 -27a42 42 0 0 1 8 21"
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={4}
                    strokeLinecap="round"
                />
            </G>
            <Path
                d={`M${FIRST_MARKER_X} ${MARKER_Y}h${MARKER_SPACING * (REMINDER_OFFSET_MONTHS.length - 1)}`}
                stroke={colors.divider}
                strokeWidth={3}
            />
            {REMINDER_OFFSET_MONTHS.map((offsetMonths, index) => (
                <G
                    key={offsetMonths}
                    transform={`translate(${FIRST_MARKER_X + index * MARKER_SPACING} ${MARKER_Y})`}
                >
                    <Circle r={17} fill={colors.primary} />
                    <SvgText
                        y={5}
                        textAnchor="middle"
                        fontFamily={FONT_FAMILY.semibold}
                        fontSize={TYPOGRAPHY.detail.fontSize}
                        fill={colors.onPrimary}
                    >
                        {String(offsetMonths)}
                    </SvgText>
                </G>
            ))}
            <SvgText
                x={140}
                y={204}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.regular}
                fontSize={TYPOGRAPHY.caption.fontSize}
                fill={colors.secondaryText}
            >
                months before expiry
            </SvgText>
        </Illustration>
    )
}
