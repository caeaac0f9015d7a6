import type { ReactElement } from "react"
import {
    getHeadHeightInches,
    HEAD_HEIGHT_INCHES,
    type Landmarks,
} from "../../domain/photo/geometry"
import { MeasuredValue } from "./MeasuredValue"

interface HeadHeightProps {
    label: string
    landmarks: Landmarks
    cropSize: number
}

export function HeadHeight({ label, landmarks, cropSize }: HeadHeightProps): ReactElement {
    const inches = getHeadHeightInches(landmarks, cropSize)
    const isLegal = inches >= HEAD_HEIGHT_INCHES.minimum && inches <= HEAD_HEIGHT_INCHES.maximum
    return (
        <MeasuredValue
            label={label}
            value={`${inches.toFixed(2)} in`}
            finding={
                isLegal
                    ? { kind: "good", text: "Within 1 to 1⅜ in" }
                    : { kind: "hint", text: "Must be 1 to 1⅜ in" }
            }
        />
    )
}
