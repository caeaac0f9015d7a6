import type { ReactElement } from "react"
import { Path, Rect } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PAPER_COLORS } from "../../../config/theme/paper"
import { PORTRAIT_COLORS } from "../../../config/theme/portrait"
import { useTheme } from "../../../context/ThemeContext"
import { PortraitFigure, PORTRAIT_SIDE } from "../../photo/PortraitFigure"

interface StapledPhotoDrawingProps {
    example: "correct" | "incorrect"
}

const EXAMPLES = {
    correct: {
        label: "A photo with four vertical staples, one in each corner, close to the edge",
        staples: "M12 13v42M188 13v42M12 145v42M188 145v42",
    },
    incorrect: {
        label: "A photo with sideways staples, one of them across the face",
        staples: "M14 96h36M76 52l46 8M140 182h42",
    },
}

export function StapledPhotoDrawing({ example }: StapledPhotoDrawingProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]
    const { label, staples } = EXAMPLES[example]
    const square = { width: PORTRAIT_SIDE, height: PORTRAIT_SIDE }
    return (
        <Illustration label={label} viewBoxWidth={PORTRAIT_SIDE} viewBoxHeight={PORTRAIT_SIDE}>
            <Rect {...square} fill={PORTRAIT_COLORS.wall} />
            <PortraitFigure />
            <Rect {...square} fill="none" stroke={paper.pageBorder} strokeWidth={3} />
            <Path d={staples} stroke={paper.page} strokeWidth={11} strokeLinecap="round" />
            <Path
                d={staples}
                stroke={example === "correct" ? paper.staple : paper.marker}
                strokeWidth={6.5}
                strokeLinecap="round"
            />
        </Illustration>
    )
}
