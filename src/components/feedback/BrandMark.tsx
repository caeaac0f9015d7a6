import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"
import { useTheme } from "../../context/ThemeContext"
import { Illustration } from "./Illustration"
import { PassportShape } from "./PassportShape"

interface BrandMarkProps {
    size: number
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label="A passport inside a countdown ring"
            viewBoxWidth={200}
            viewBoxHeight={200}
            maxWidth={size}
        >
            <Circle
                cx={100}
                cy={100}
                r={91}
                fill="none"
                stroke={colors.primaryContainer}
                strokeWidth={15}
            />
            <Path
                d="M100 9A91 91 0 1 1 9 100"
                fill="none"
                stroke={colors.primary}
                strokeWidth={15}
                strokeLinecap="round"
            />
            <PassportShape
                transform="translate(100 100) scale(1.25)"
                coverColor={colors.primary}
                detailColor={colors.background}
            />
        </Illustration>
    )
}
