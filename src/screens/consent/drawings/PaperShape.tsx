import type { ReactElement } from "react"
import { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg"
import { LETTER_COLORS } from "../../../config/theme/letter"
import { FONT_FAMILY, TYPOGRAPHY } from "../../../config/theme/typography"

interface PaperShapeProps {
    title: string
    hasSeal: boolean
    /** An SVG transform. The untransformed shape is 80 x 104 units, centered on the origin. */
    transform: string
}

export function PaperShape({ title, hasSeal, transform }: PaperShapeProps): ReactElement {
    return (
        <G transform={transform}>
            <Rect
                x={-40}
                y={-52}
                width={80}
                height={104}
                rx={5}
                fill={LETTER_COLORS.paper}
                stroke={LETTER_COLORS.edge}
            />
            <SvgText
                y={-30}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.bold}
                fontSize={TYPOGRAPHY.caption.fontSize}
                fill={LETTER_COLORS.ink}
            >
                {title}
            </SvgText>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path
                    d="M-28 -17H28M-28 -7H28M-28 3H10"
                    stroke={LETTER_COLORS.edge}
                    strokeWidth={3.5}
                />
                <Path d="M-28 39H4" stroke={LETTER_COLORS.faintInk} />
                <G stroke={LETTER_COLORS.valueInk} strokeWidth={1.6}>
                    <Path d="M-27 34c7 -9 9 -17 6 -16s-3 17 0 16s5 -9 7 -7s0 8 3 6s4 -6 5 -4s2 5 8 1" />
                    {hasSeal && <Circle cx={21} cy={30} r={11} strokeDasharray={[1, 2.8]} />}
                    {hasSeal && <Circle cx={21} cy={30} r={7.5} />}
                    {hasSeal && <Path d="M18 30l2.2 2.4l4 -4.6" />}
                </G>
            </G>
        </G>
    )
}
