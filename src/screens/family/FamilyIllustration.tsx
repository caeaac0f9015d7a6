import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { PassportShape } from "../../components/feedback/PassportShape"
import { useTheme } from "../../context/ThemeContext"

export function FamilyIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration label="Three passports, fanned out" viewBoxWidth={240} viewBoxHeight={200}>
            <Circle cx={120} cy={100} r={96} fill={colors.primaryContainer} />
            <PassportShape
                transform="translate(66 110) rotate(-18) scale(1.05)"
                coverColor={colors.inputBorder}
                detailColor={colors.background}
            />
            <PassportShape
                transform="translate(174 110) rotate(18) scale(1.05)"
                coverColor={colors.inputBorder}
                detailColor={colors.background}
            />
            <PassportShape
                transform="translate(120 98) scale(1.4)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
            <Circle
                cx={162}
                cy={44}
                r={20}
                fill={colors.success}
                stroke={colors.background}
                strokeWidth={4}
            />
            <Path
                d="M153 44l6.5 6.5L171 38"
                fill="none"
                stroke={colors.background}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Illustration>
    )
}
