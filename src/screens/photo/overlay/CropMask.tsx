import type { ReactElement } from "react"
import { G, Path } from "react-native-svg"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import type { Size, Square } from "../../../domain/photo/geometry"
import { CornerMarks } from "./CornerMarks"

interface CropMaskProps {
    bounds: Size
    square: Square
    color: string
}

/** Dims everything outside `square` and marks its corners. */
export function CropMask({ bounds, square, color }: CropMaskProps): ReactElement {
    const { x, y, size } = square
    return (
        <G>
            <Path
                d={`M0 0H${bounds.width}V${bounds.height}H0ZM${x} ${y}h${size}v${size}h${-size}Z`}
                fill={CAMERA_COLORS.dim}
                fillRule="evenodd"
            />
            <Path
                d={`M${x} ${y}h${size}v${size}h${-size}Z`}
                fill="none"
                stroke={CAMERA_COLORS.white}
                strokeOpacity={0.5}
            />
            <CornerMarks square={square} color={color} />
        </G>
    )
}
