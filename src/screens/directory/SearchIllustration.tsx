import type { ReactElement } from "react"
import { Circle, Ellipse, G, Path } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { useTheme } from "../../context/ThemeContext"

export function SearchIllustration(): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label="A magnifying glass over a globe"
            viewBoxWidth={180}
            viewBoxHeight={160}
            maxWidth={150}
        >
            <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
            <Circle cx={84} cy={74} r={46} fill={colors.primary} />
            <G fill="none" stroke={colors.primaryContainer} strokeWidth={3}>
                <Ellipse cx={84} cy={74} rx={21} ry={47} />
                <Path d="M38 59H130M38 89H130" />
            </G>
            <G stroke={colors.text} strokeLinecap="round">
                <Path d="M136 122l18 18" strokeWidth={9} />
                <Circle cx={118} cy={104} r={24} fill={colors.background} strokeWidth={6} />
                <Path
                    d="M111 99a7 7 0 1 1 10 6q-3 1.5-3 4M118 116v.1"
                    fill="none"
                    strokeWidth={4}
                />
            </G>
        </Illustration>
    )
}
