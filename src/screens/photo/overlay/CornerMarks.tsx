import type { ReactElement } from "react"
import { Path } from "react-native-svg"
import type { Square } from "../../../domain/photo/geometry"

interface CornerMarksProps {
    square: Square
    color: string
}

const LENGTH_RATIO = 0.07
const STROKE_WIDTH = 3

export function CornerMarks({ square, color }: CornerMarksProps): ReactElement {
    const left = square.x - STROKE_WIDTH / 2
    const top = square.y - STROKE_WIDTH / 2
    const right = left + square.size + STROKE_WIDTH
    const bottom = top + square.size + STROKE_WIDTH
    const length = square.size * LENGTH_RATIO
    const corners = [
        `M${left} ${top + length}V${top}h${length}`,
        `M${right} ${top + length}V${top}h${-length}`,
        `M${left} ${bottom - length}V${bottom}h${length}`,
        `M${right} ${bottom - length}V${bottom}h${-length}`,
    ]
    return (
        <Path
            d={corners.join("")}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    )
}
