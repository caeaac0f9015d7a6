import type { ReactElement } from "react"
import Svg, { Circle, Path, Rect } from "react-native-svg"
import { PHOTO_REVIEW_COLORS } from "../../../config/theme/photoReview"
import { PORTRAIT_COLORS, type SkinTone } from "../../../config/theme/portrait"
import type { PhotoCheck } from "../../../domain/photo/draft"
import { PORTRAIT_SIDE, PortraitFigure } from "../PortraitFigure"

interface ExampleDrawingProps {
    check: PhotoCheck
    isWrong: boolean
    isBaby: boolean
    size: number
}

const FULL_VIEW_BOX = `0 0 ${PORTRAIT_SIDE} ${PORTRAIT_SIDE}`
const FACE_VIEW_BOX = "35 22 130 130"

const EXAMPLES: Record<PhotoCheck, { skinTone: SkinTone; viewBox: string }> = {
    background: { skinTone: "medium", viewBox: FULL_VIEW_BOX },
    headSize: { skinTone: "dark", viewBox: FULL_VIEW_BOX },
    lighting: { skinTone: "light", viewBox: FULL_VIEW_BOX },
    glasses: { skinTone: "medium", viewBox: FACE_VIEW_BOX },
    expression: { skinTone: "dark", viewBox: FACE_VIEW_BOX },
}

/** Decorative: the control that contains it has the label. */
export function ExampleDrawing({
    check,
    isWrong,
    isBaby,
    size,
}: ExampleDrawingProps): ReactElement {
    const { coloredWall, wallStripe, shadow, measureLine, pacifier } = PHOTO_REVIEW_COLORS
    const { skinTone, viewBox } = EXAMPLES[check]
    const fault = isWrong ? check : null
    return (
        <Svg width={size} height={size} viewBox={viewBox}>
            <Rect
                width={PORTRAIT_SIDE}
                height={PORTRAIT_SIDE}
                fill={fault === "background" ? coloredWall : PORTRAIT_COLORS.wall}
            />
            {fault === "background" && (
                <Path
                    d="M20 0v200M60 0v200M100 0v200M140 0v200M180 0v200"
                    stroke={wallStripe}
                    strokeWidth={14}
                />
            )}
            <PortraitFigure
                skinTone={skinTone}
                isBaby={isBaby}
                hasGlasses={fault === "glasses"}
                isMouthOpen={fault === "expression" && !isBaby}
                areEyesClosed={fault === "expression" && !isBaby}
                transform={fault === "headSize" ? "translate(40 80) scale(0.6)" : undefined}
            />
            {fault === "expression" && isBaby && (
                <>
                    <Rect x={76} y={105} width={48} height={24} rx={12} fill={pacifier} />
                    <Circle
                        cx={100}
                        cy={127}
                        r={11}
                        fill="none"
                        stroke={PORTRAIT_COLORS.white}
                        strokeWidth={5}
                    />
                </>
            )}
            {fault === "lighting" && <Path d="M0 0h112L92 200H0Z" fill={shadow} />}
            {check === "headSize" && (
                <Path
                    d="M0 19h200M0 140h200"
                    stroke={measureLine}
                    strokeWidth={5}
                    strokeDasharray={[14, 9]}
                />
            )}
        </Svg>
    )
}
