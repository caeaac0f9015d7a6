import type { ReactElement } from "react"
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg"
import { PORTRAIT_COLORS, SKIN_TONES, type SkinTone } from "../../config/theme/portrait"

interface PortraitFigureProps {
    skinTone?: SkinTone
    hasGlasses?: boolean
    isMouthOpen?: boolean
    areEyesClosed?: boolean
    isBaby?: boolean
    transform?: string
}

/** The side of the square that the figure is drawn in: 100 units to the printed inch. */
export const PORTRAIT_SIDE = 200

const MIRROR_TRANSFORM = `translate(${PORTRAIT_SIDE} 0) scale(-1 1)`

const ADULT_SHAPES = {
    head: "M100 22C73 22 58 41 58 70c0 16 2 31 9 44 7 14 19 24.75 33 24.75s26-10.75 33-24.75c7-13 9-28 9-44 0-29-15-48-42-48Z",
    hair: "M100 20C70 20 54 39 55 68l3 15h3c0-13 2-23 8-31 16 3 38-1 52-10 12 8 18 21 18 41h3l3-15c1-29-15-48-45-48Z",
    neck: "M81 120h38v30l7 7c-6 26-46 26-52 0l7-7Z",
    shirt: "M12 200c2-22 10-29 30-35l36-13c6 22 38 22 44 0l36 13c20 6 28 13 30 35Z",
    collar: "M77 154c6 22 40 22 46 0",
    earX: 57,
    eyeY: 80,
    browWidth: 2.8,
    nose: "M93.5 101q6.5 5 13 0",
}

const BABY_SHAPES: typeof ADULT_SHAPES = {
    head: "M100 20C68 20 50 43 50 74c0 8 1 14 1 22 0 27 23 42.75 49 42.75s49-15.75 49-42.75c0-8 1-14 1-22 0-31-18-54-50-54Z",
    hair: "M78 25c12-7 32-7 44 0-2 7-10 11-19 10 3-2 4-4 4-6-5 7-15 9-24 6 3-1 5-4 5-6-4 0-8-1-10-4Z",
    neck: "M78 125h44v18c-4 22-40 22-44 0Z",
    shirt: "M28 200c0-28 12-46 32-53l18-7c6 19 38 19 44 0l18 7c20 7 32 25 32 53Z",
    collar: "M77 142c6 19 40 19 46 0",
    earX: 50,
    eyeY: 84,
    browWidth: 1.4,
    nose: "M95 102q5 4 10 0",
}

/** A correctly framed head and shoulders without a background: crown at y 20, chin at y 138.75. */
export function PortraitFigure({
    skinTone = "medium",
    hasGlasses = false,
    isMouthOpen = false,
    areEyesClosed = false,
    isBaby = false,
    transform,
}: PortraitFigureProps): ReactElement {
    const { skin, shade, lips, hair } = SKIN_TONES[skinTone]
    const { ink, white, blush, shirt, collar, babyShirt, babyCollar } = PORTRAIT_COLORS
    const shapes = isBaby ? BABY_SHAPES : ADULT_SHAPES
    const { eyeY } = shapes

    const faceSide = (
        <>
            <Ellipse cx={74} cy={eyeY + 21} rx={9} ry={6} fill={blush} opacity={0.18} />
            <Path d={`M72 ${eyeY - 11}q9-5 19-1`} stroke={hair} strokeWidth={shapes.browWidth} />
            {areEyesClosed ? (
                <Path d={`M74 ${eyeY}q8 6 16 0`} stroke={ink} strokeWidth={2} />
            ) : (
                <>
                    <Path d={`M73 ${eyeY}q9-9 18 0q-9 8-18 0Z`} fill={white} />
                    <Circle cx={82} cy={eyeY - 0.4} r={4} fill={ink} />
                    <Path d={`M73 ${eyeY}q9-9 18 0`} stroke={ink} strokeWidth={1.4} />
                </>
            )}
            {hasGlasses && (
                <G stroke={ink} strokeWidth={3}>
                    <Rect x={66} y={eyeY - 10} width={29} height={22} rx={8} />
                    <Path d={`M95 ${eyeY - 2}l5-1M66 ${eyeY - 3}l-8-2`} />
                </G>
            )}
        </>
    )

    return (
        <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={shapes.neck} fill={shade} />
            <Path d={shapes.shirt} fill={isBaby ? babyShirt : shirt} />
            <Path d={shapes.collar} stroke={isBaby ? babyCollar : collar} strokeWidth={5} />
            <Ellipse cx={shapes.earX} cy={eyeY + 8} rx={6} ry={11} fill={shade} />
            <Ellipse cx={PORTRAIT_SIDE - shapes.earX} cy={eyeY + 8} rx={6} ry={11} fill={shade} />
            <Path d={shapes.head} fill={skin} />
            <Path d={shapes.hair} fill={hair} />
            {faceSide}
            <G transform={MIRROR_TRANSFORM}>{faceSide}</G>
            <Path d={shapes.nose} stroke={shade} strokeWidth={2.6} />
            {isMouthOpen ? (
                <>
                    <Path d="M84 112h32c-1 22-31 22-32 0Z" fill={lips} />
                    <Path d="M87 113.5h26l-2 5H89Z" fill={white} />
                </>
            ) : (
                <Path d="M89 116q11 4 22 0" stroke={lips} strokeWidth={3} />
            )}
        </G>
    )
}
