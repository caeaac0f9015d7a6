import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Svg from "react-native-svg"

interface IllustrationProps {
    /** The text equivalent for screen readers. */
    label: string
    viewBoxWidth: number
    viewBoxHeight: number
    /** The drawing fills its parent's width up to this value, which defaults to `viewBoxWidth`. */
    maxWidth?: number
    children: ReactNode
}

const FULL_SIZE = "100%"

export function Illustration({
    label,
    viewBoxWidth,
    viewBoxHeight,
    maxWidth = viewBoxWidth,
    children,
}: IllustrationProps): ReactElement {
    return (
        <View accessible role="img" aria-label={label} style={{ width: FULL_SIZE, maxWidth }}>
            <View style={{ aspectRatio: viewBoxWidth / viewBoxHeight }}>
                <Svg
                    width={FULL_SIZE}
                    height={FULL_SIZE}
                    viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
                >
                    {children}
                </Svg>
            </View>
        </View>
    )
}
