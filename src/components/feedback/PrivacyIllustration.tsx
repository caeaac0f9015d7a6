import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"
import { useTheme } from "../../context/ThemeContext"
import { Illustration } from "./Illustration"
import { PassportShape } from "./PassportShape"

export function PrivacyIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label="A passport locked inside a phone, beside a crossed-out cloud"
            viewBoxWidth={260}
            viewBoxHeight={160}
        >
            <Circle cx={130} cy={80} r={78} fill={colors.primaryContainer} />
            <Rect
                x={92}
                y={14}
                width={76}
                height={132}
                rx={15}
                fill={colors.background}
                stroke={colors.text}
                strokeWidth={4}
            />
            <Path d="M122 25h16" stroke={colors.text} strokeWidth={4} strokeLinecap="round" />
            <PassportShape
                transform="translate(130 78) scale(0.78)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
            <Circle
                cx={170}
                cy={122}
                r={23}
                fill={colors.success}
                stroke={colors.background}
                strokeWidth={4}
            />
            <Rect x={160} y={119} width={20} height={15} rx={3} fill={colors.background} />
            <Path
                d="M164.5 120v-4a5.5 5.5 0 0 1 11 0v4"
                fill="none"
                stroke={colors.background}
                strokeWidth={3}
            />
            <G stroke={colors.inputBorder} strokeWidth={3} strokeLinecap="round">
                <Path
                    d="M208 52a11 11 0 0 1-1-22a16 16 0 0 1 31-1a11.5 11.5 0 0 1 0 23z"
                    fill={colors.background}
                />
                <Path d="M203 14l42 46" />
            </G>
        </Illustration>
    )
}
