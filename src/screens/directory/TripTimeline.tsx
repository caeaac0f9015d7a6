import type { ReactElement } from "react"
import { Circle, G, Path, Text as SvgText } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { PassportShape } from "../../components/feedback/PassportShape"
import { TYPOGRAPHY } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"
import { formatCount } from "../../domain/text"

interface TripTimelineProps {
    /** 0 when the passport only has to last until departure. */
    monthCount: number
    isFromArrival: boolean
}

const TRACK_Y = 48
const BRACKET_Y = 18
const LABEL_Y = 76
const ARRIVAL_X = 22
const END_X = 310

/** A schematic of the rule. It is not to scale. */
export function TripTimeline({ monthCount, isFromArrival }: TripTimelineProps): ReactElement {
    const { colors } = useTheme()
    const hasMargin = monthCount > 0
    const departureX = hasMargin ? 110 : 300
    const bracketStartX = hasMargin && !isFromArrival ? departureX : ARRIVAL_X
    const bracketEndX = hasMargin ? END_X : departureX
    const spanText = hasMargin ? formatCount(monthCount, "month") : "Your whole stay"
    const label = hasMargin
        ? `Timeline: the passport must last ${spanText} from the day you ${isFromArrival ? "arrive" : "leave"}`
        : "Timeline: the passport must last your whole stay"
    const { fontFamily, fontSize } = TYPOGRAPHY.captionStrong
    const textProps = { fontFamily, fontSize, textAnchor: "middle" } as const

    return (
        <Illustration label={label} viewBoxWidth={326} viewBoxHeight={80}>
            <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
                <Path
                    d={`M${bracketStartX} ${BRACKET_Y + 8}v-6H${bracketEndX}v6`}
                    strokeWidth={1.5}
                />
                <Path d={`M${ARRIVAL_X} ${TRACK_Y}H${departureX}`} strokeWidth={6} />
                {hasMargin && (
                    <Path
                        d={`M${departureX} ${TRACK_Y}H${END_X}`}
                        strokeWidth={3}
                        strokeDasharray="0.1 8"
                    />
                )}
            </G>
            <SvgText
                x={(bracketStartX + bracketEndX) / 2}
                y={BRACKET_Y - 5}
                fill={colors.primary}
                {...textProps}
            >
                {spanText}
            </SvgText>
            {[
                { x: ARRIVAL_X, text: "Arrive" },
                { x: departureX, text: "Leave" },
            ].map(({ x, text }) => (
                <G key={text}>
                    <Circle
                        cx={x}
                        cy={TRACK_Y}
                        r={7}
                        fill={colors.background}
                        stroke={colors.primary}
                        strokeWidth={4}
                    />
                    <SvgText x={x} y={LABEL_Y} fill={colors.text} {...textProps}>
                        {text}
                    </SvgText>
                </G>
            ))}
            {hasMargin && (
                <PassportShape
                    transform={`translate(${END_X} ${TRACK_Y + 2}) scale(0.44)`}
                    coverColor={colors.primary}
                    detailColor={colors.onPrimary}
                />
            )}
        </Illustration>
    )
}
