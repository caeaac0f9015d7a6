import { useId, type ReactElement } from "react"
import { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PORTRAIT_COLORS, SKIN_TONES } from "../../../config/theme/portrait"
import { useTheme } from "../../../context/ThemeContext"
import type { PhotoMode } from "../../../domain/photo/source"
import { CornerMarks } from "../overlay/CornerMarks"
import { PORTRAIT_SIDE, PortraitFigure } from "../PortraitFigure"

interface SetupSceneProps {
    mode: PhotoMode
}

const WIDTH = 358
const HEIGHT = 184
const PHOTO = { x: 113, y: 26, size: 132 }
const LABELS: Record<PhotoMode, string> = {
    standard: "A person against a white wall, lit by a window, with someone else holding the phone",
    baby: "A baby on a white sheet, lit by a window, with someone holding the phone",
}

export function SetupScene({ mode }: SetupSceneProps): ReactElement {
    const { colors } = useTheme()
    const { wall, sky, sun, shirt, ink } = PORTRAIT_COLORS
    const clipId = useId()
    const isBaby = mode === "baby"
    return (
        <Illustration
            label={LABELS[mode]}
            viewBoxWidth={WIDTH}
            viewBoxHeight={HEIGHT}
            maxWidth={440}
        >
            <Defs>
                <ClipPath id={clipId}>
                    <Rect width={WIDTH} height={HEIGHT} rx={20} />
                </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>
                <Rect width={WIDTH} height={HEIGHT} fill={colors.primaryContainer} />

                <Path
                    d="M91 62l14-4M91 80h14M91 98l14 4"
                    stroke={sun}
                    strokeWidth={3.5}
                    strokeLinecap="round"
                />
                <Rect x={24} y={40} width={58} height={80} rx={7} fill={sky} />
                <Circle cx={53} cy={80} r={17} fill={sun} />
                <G fill="none" stroke={colors.primary} strokeLinecap="round">
                    <Rect x={24} y={40} width={58} height={80} rx={7} strokeWidth={3} />
                    <Path d="M53 40v80M24 80h58" strokeWidth={2} />
                    <Path d="M19 127h68" strokeWidth={3} />
                </G>

                <Rect x={PHOTO.x} y={PHOTO.y} width={PHOTO.size} height={PHOTO.size} fill={wall} />
                <PortraitFigure
                    isBaby={isBaby}
                    transform={`translate(${PHOTO.x} ${PHOTO.y}) scale(${PHOTO.size / PORTRAIT_SIDE})`}
                />
                <CornerMarks square={PHOTO} color={colors.primary} />

                <G transform="translate(274 42) rotate(5)">
                    <Path
                        d="M8 70c-6 18 0 34 14 44l2 30h34l-2-34c10-10 12-28 6-50Z"
                        fill={SKIN_TONES.light.shade}
                    />
                    <Rect x={19} y={122} width={44} height={30} rx={4} fill={shirt} />
                    <Rect
                        width={54}
                        height={96}
                        rx={10}
                        fill={ink}
                        stroke={colors.primary}
                        strokeWidth={2}
                    />
                    <Rect x={5} y={14} width={44} height={52} rx={2} fill={wall} />
                    <PortraitFigure isBaby={isBaby} transform="translate(5 22) scale(0.22)" />
                    <Circle cx={27} cy={80} r={6.5} fill={wall} />
                    <Path
                        d="M60 76L43 83"
                        stroke={SKIN_TONES.light.skin}
                        strokeWidth={12}
                        strokeLinecap="round"
                    />
                    <Path
                        d="M-3 58h3M-3 70h3M-2 82h3"
                        stroke={SKIN_TONES.light.skin}
                        strokeWidth={10}
                        strokeLinecap="round"
                    />
                </G>
            </G>
        </Illustration>
    )
}
