import type { ReactElement } from "react"
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg"

interface PassportShapeProps {
    /** An SVG transform. The untransformed shape is 60 x 84 units, centered on the origin. */
    transform: string
    coverColor: string
    detailColor: string
}

export function PassportShape({
    transform,
    coverColor,
    detailColor,
}: PassportShapeProps): ReactElement {
    return (
        <G transform={transform}>
            <Rect x={-30} y={-42} width={60} height={84} rx={8} fill={coverColor} />
            <G fill="none" stroke={detailColor} strokeWidth={2.6} strokeLinecap="round">
                <Circle cy={-9} r={16} />
                <Ellipse cy={-9} rx={7} ry={16} />
                <Path d="M-16 -9H16M-14 20H14M-8 28H8" />
            </G>
        </G>
    )
}
