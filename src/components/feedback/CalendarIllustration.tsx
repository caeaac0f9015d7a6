import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"
import { useTheme } from "../../context/ThemeContext"
import { Illustration } from "./Illustration"
import { PassportShape } from "./PassportShape"

const DAY_CENTERS = [62, 80, 98].flatMap((y) => [140, 160, 180, 200, 220].map((x) => ({ x, y })))
const MARKED_DAY_INDEXES = [1, 8]

export function CalendarIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label="A passport’s dates marked on a calendar"
            viewBoxWidth={256}
            viewBoxHeight={124}
        >
            <Circle cx={52} cy={66} r={50} fill={colors.primaryContainer} />
            <PassportShape
                transform="translate(52 66) rotate(-8) scale(0.82)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
            <Rect x={120} y={16} width={120} height={100} rx={14} fill={colors.primaryContainer} />
            <Path d="M120 44V30a14 14 0 0 1 14-14h92a14 14 0 0 1 14 14v14z" fill={colors.primary} />
            <Path
                d="M150 8v16M210 8v16"
                stroke={colors.text}
                strokeWidth={6}
                strokeLinecap="round"
            />
            {DAY_CENTERS.map(({ x, y }, index) => (
                <Circle
                    key={index}
                    cx={x}
                    cy={y}
                    r={MARKED_DAY_INDEXES.includes(index) ? 7 : 2.5}
                    fill={MARKED_DAY_INDEXES.includes(index) ? colors.primary : colors.inputBorder}
                />
            ))}
            <Circle cx={220} cy={98} r={7} fill={colors.warning} />
            <G fill="none" stroke={colors.primary} strokeWidth={3} strokeLinecap="round">
                <Path d="M90 66h22m-7-7 7 7-7 7" strokeLinejoin="round" />
            </G>
        </Illustration>
    )
}
