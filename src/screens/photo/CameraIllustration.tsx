import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { useTheme } from "../../context/ThemeContext"

interface CameraIllustrationProps {
    badge?: keyof typeof BADGES
}

const BADGES = {
    lock: {
        label: "A camera with a lock",
        path: "M122 115h16v11h-16ZM125 115v-3a5 5 0 0 1 10 0v3",
    },
    warning: { label: "A camera with a warning sign", path: "M130 107v12M130 127v.1" },
}

export function CameraIllustration({ badge }: CameraIllustrationProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label={badge ? BADGES[badge].label : "A camera"}
            viewBoxWidth={180}
            viewBoxHeight={160}
        >
            <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
            <Rect x={70} y={38} width={40} height={24} rx={8} fill={colors.primary} />
            <Rect x={40} y={49} width={100} height={70} rx={14} fill={colors.primary} />
            <Circle cx={90} cy={84} r={24} fill={colors.onPrimary} />
            <Circle cx={90} cy={84} r={14} fill="none" stroke={colors.primary} strokeWidth={4} />
            <Circle cx={125} cy={63} r={4} fill={colors.onPrimary} />
            {badge && (
                <>
                    <Circle
                        cx={130}
                        cy={117}
                        r={25}
                        fill={colors.warning}
                        stroke={colors.background}
                        strokeWidth={5}
                    />
                    <Path
                        d={BADGES[badge].path}
                        fill="none"
                        stroke={colors.background}
                        strokeWidth={4}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </>
            )}
        </Illustration>
    )
}
