import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"
import { Illustration } from "../../components/feedback/Illustration"
import { Notice } from "../../components/feedback/Notice"
import { PassportShape } from "../../components/feedback/PassportShape"
import { StateField } from "../../components/form/StateField"
import { useTheme } from "../../context/ThemeContext"
import { StepIntroduction } from "./StepIntroduction"

export function PrivacyStep(): ReactElement {
    const { colors } = useTheme()
    return (
        <>
            <StepIntroduction
                title="It stays on this phone"
                message="No account, no tracking and no internet connection."
                illustration={
                    <Illustration
                        label="A passport locked inside a phone"
                        viewBoxWidth={180}
                        viewBoxHeight={160}
                    >
                        <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
                        <Rect
                            x={52}
                            y={16}
                            width={76}
                            height={128}
                            rx={14}
                            fill={colors.background}
                            stroke={colors.primary}
                            strokeWidth={4}
                        />
                        <PassportShape
                            transform="translate(90 76) scale(0.78)"
                            coverColor={colors.primary}
                            detailColor={colors.onPrimary}
                        />
                        <Circle
                            cx={130}
                            cy={120}
                            r={24}
                            fill={colors.success}
                            stroke={colors.background}
                            strokeWidth={4}
                        />
                        <Rect
                            x={120}
                            y={117}
                            width={20}
                            height={15}
                            rx={3}
                            fill={colors.background}
                        />
                        <Path
                            d="M124 118v-4a6 6 0 0 1 12 0v4"
                            fill="none"
                            stroke={colors.background}
                            strokeWidth={3}
                        />
                    </Illustration>
                }
            />
            <Notice
                tone="caution"
                icon="cloud"
                title="Nothing is backed up"
                message="A new phone starts empty. You can add the reminders to your calendar to keep them."
            />
            <StateField hint="Optional. It decides where you mail a renewal." />
        </>
    )
}
