import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { useTheme } from "../../context/ThemeContext"

interface PhotoIllustrationProps {
    subject: keyof typeof SUBJECT_LABELS
    badge?: keyof typeof BADGES
}

const SUBJECT_LABELS = { camera: "A camera", photo: "An empty photo" }
const BADGES = {
    lock: { label: " with a lock", path: "M122 115h16v11h-16ZM125 115v-3a5 5 0 0 1 10 0v3" },
    warning: { label: " with a warning sign", path: "M130 107v12M130 127v.1" },
}

export function PhotoIllustration({ subject, badge }: PhotoIllustrationProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Illustration
            label={SUBJECT_LABELS[subject] + (badge ? BADGES[badge].label : "")}
            viewBoxWidth={180}
            viewBoxHeight={160}
        >
            <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
            {subject === "camera" ? (
                <G fill={colors.primary}>
                    <Rect x={70} y={38} width={40} height={24} rx={8} />
                    <Rect x={40} y={49} width={100} height={70} rx={14} />
                    <Circle cx={90} cy={84} r={24} fill={colors.onPrimary} />
                    <Circle
                        cx={90}
                        cy={84}
                        r={14}
                        fill="none"
                        stroke={colors.primary}
                        strokeWidth={4}
                    />
                    <Circle cx={125} cy={63} r={4} fill={colors.onPrimary} />
                </G>
            ) : (
                <G
                    transform="rotate(-6 88 78)"
                    fill={colors.background}
                    stroke={colors.primary}
                    strokeWidth={3}
                    strokeLinecap="round"
                >
                    <Rect x={42} y={32} width={92} height={92} rx={10} />
                    <Circle cx={88} cy={68} r={19} strokeDasharray={[4, 7.9]} />
                    <Path d="M57 116c3-28 59-28 62 0" strokeDasharray={[4, 7.5]} />
                </G>
            )}
            {badge && (
                <G stroke={colors.background} strokeLinecap="round" strokeLinejoin="round">
                    <Circle cx={130} cy={117} r={25} fill={colors.warning} strokeWidth={5} />
                    <Path d={BADGES[badge].path} fill="none" strokeWidth={4} />
                </G>
            )}
        </Illustration>
    )
}
