import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"
import { Button } from "../../../components/button/Button"
import { EmptyState } from "../../../components/feedback/EmptyState"
import { Illustration } from "../../../components/feedback/Illustration"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { useTheme } from "../../../context/ThemeContext"
import type { PhotoDraft } from "../../../domain/photo/draft"
import { useRetake } from "./useRetake"

interface RetakePromptProps {
    problem: keyof typeof PROBLEM_TEXTS
    draft: PhotoDraft | undefined
}

const PROBLEM_TEXTS = {
    missing: {
        title: "This photo is missing",
        message: "Its file is no longer on this phone. Take a new one to continue.",
    },
    too_small: {
        title: "This photo is too small",
        message: "The square is under 600 pixels and would print blurry. Move closer and retake.",
    },
}

/** A whole screen, shown in place of a draft that cannot be used. */
export function RetakePrompt({ problem, draft }: RetakePromptProps): ReactElement {
    const { colors } = useTheme()
    const retakePhoto = useRetake(draft)
    return (
        <Screen
            header={<ScreenHeader />}
            footer={<Button label="Retake" icon="camera" onPress={retakePhoto} />}
        >
            <EmptyState
                {...PROBLEM_TEXTS[problem]}
                illustration={
                    <Illustration
                        label="An empty photo with a warning sign"
                        viewBoxWidth={180}
                        viewBoxHeight={160}
                    >
                        <Circle cx={90} cy={80} r={78} fill={colors.primaryContainer} />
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
                        <Circle
                            cx={134}
                            cy={118}
                            r={23}
                            fill={colors.warning}
                            stroke={colors.background}
                            strokeWidth={5}
                        />
                        <Path
                            d="M134 108v12M134 128v.1"
                            stroke={colors.background}
                            strokeWidth={5}
                            strokeLinecap="round"
                        />
                    </Illustration>
                }
            />
        </Screen>
    )
}
