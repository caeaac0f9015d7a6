import type { ReactElement } from "react"
import { G, Path } from "react-native-svg"
import { useTheme } from "../../../context/ThemeContext"

/** Who stands beside the child. An absent parent is a dashed outline. */
export type FamilyVariant = "two_parents" | "absent_parent" | "one_parent" | "other_adult"

interface FamilyShapeProps {
    variant: FamilyVariant
    /** An SVG transform. The untransformed shape is 56 x 42 units and stands on the origin. */
    transform: string
}

const PERSON_PATH = "M-12 0V-11a12 12 0 0 1 24 0V0ZM-8 -34a8 8 0 1 0 16 0a8 8 0 1 0 -16 0Z"

export function FamilyShape({ variant, transform }: FamilyShapeProps): ReactElement {
    const { colors } = useTheme()
    const hasOneAdult = variant === "one_parent" || variant === "other_adult"
    return (
        <G transform={`${transform} translate(${hasOneAdult ? 9 : 0} 0)`}>
            <Path
                d={PERSON_PATH}
                transform="translate(-16 0)"
                fill={variant === "other_adult" ? colors.inputBorder : colors.primary}
            />
            {variant === "two_parents" && (
                <Path d={PERSON_PATH} transform="translate(16 0)" fill={colors.primary} />
            )}
            {variant === "absent_parent" && (
                <Path
                    d={PERSON_PATH}
                    transform="translate(16 -0.5) scale(0.97)"
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={1.2}
                    strokeDasharray={[2.5, 2.5]}
                    strokeLinecap="round"
                />
            )}
            <G transform="scale(0.66)">
                <Path d={PERSON_PATH} stroke={colors.primaryContainer} strokeWidth={5} />
                <Path d={PERSON_PATH} fill={colors.text} />
            </G>
        </G>
    )
}
