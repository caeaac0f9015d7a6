import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PassportShape } from "../../../components/feedback/PassportShape"
import { useTheme } from "../../../context/ThemeContext"

export function SignpostIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration label="A passport beside a signpost" viewBoxWidth={180} viewBoxHeight={160}>
            <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
            <Rect x={107} y={26} width={6} height={106} rx={3} fill={colors.inputBorder} />
            <Path d="M88 36h48l14 13-14 13H88z" fill={colors.success} />
            <Path d="M134 70H92L80 81l12 11h42z" fill={colors.background} />
            <Path
                d="M106 49l5 5 10-10"
                fill="none"
                stroke={colors.background}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <PassportShape
                transform="translate(60 98) rotate(-10) scale(.8)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
        </Illustration>
    )
}
