import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"
import { useTheme } from "../../../context/ThemeContext"
import { clampNumber } from "../../../domain/photo/geometry"
import type { LevelReading } from "../../../domain/photo/level"
import type { PhotoMode } from "../../../domain/photo/source"

interface LevelGaugeProps {
    reading: LevelReading
    mode: PhotoMode
    color: string
}

const SIZE = 40
const MAX_OFFSET = 9
const OFFSET_PER_DEGREE = 0.7

function toOffset(angleDegrees: number): number {
    return clampNumber(angleDegrees * OFFSET_PER_DEGREE, -MAX_OFFSET, MAX_OFFSET)
}

/** A horizon for an upright phone, and a bubble for a flat one. Both snap to center when level. */
export function LevelGauge({ reading, mode, color }: LevelGaugeProps): ReactElement {
    const { colors } = useTheme()
    const rollDegrees = reading.correction ? reading.rollDegrees : 0
    const pitchDegrees = reading.correction ? reading.pitchDegrees : 0
    return (
        <View aria-hidden>
            <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
                <G fill="none" stroke={colors.inputBorder} strokeWidth={1.5}>
                    <Circle r={19} fill={colors.surface} />
                    {mode === "baby" ? <Circle r={8.5} /> : <Path d="M-19 0h38" />}
                </G>
                {mode === "baby" ? (
                    <Circle
                        cx={-toOffset(rollDegrees)}
                        cy={toOffset(pitchDegrees)}
                        r={6}
                        fill={color}
                    />
                ) : (
                    <G
                        transform={`rotate(${-rollDegrees}) translate(0 ${-toOffset(pitchDegrees)})`}
                    >
                        <Path d="M-13 0h26" stroke={color} strokeWidth={3} strokeLinecap="round" />
                        <Circle r={4} fill={color} />
                    </G>
                )}
            </Svg>
        </View>
    )
}
