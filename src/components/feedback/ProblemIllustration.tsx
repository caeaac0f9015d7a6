import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"
import { useTheme } from "../../context/ThemeContext"
import { Illustration } from "./Illustration"
import { PassportShape } from "./PassportShape"

export function ProblemIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration label="A passport with a warning sign" viewBoxWidth={180} viewBoxHeight={160}>
            <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
            <PassportShape
                transform="translate(86 78) rotate(-8) scale(1.15)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
            <Circle
                cx={128}
                cy={116}
                r={25}
                fill={colors.warning}
                stroke={colors.background}
                strokeWidth={5}
            />
            <Path
                d="M128 105v13M128 127v.1"
                stroke={colors.background}
                strokeWidth={5}
                strokeLinecap="round"
            />
        </Illustration>
    )
}
