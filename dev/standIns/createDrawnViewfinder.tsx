import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react"
import Svg, { G, Path, Rect } from "react-native-svg"
import { PORTRAIT_COLORS } from "../../src/config/theme/portrait"
import { getGuideSquare } from "../../src/domain/photo/framing"
import { PORTRAIT_SIDE, PortraitFigure } from "../../src/screens/photo/PortraitFigure"
import type { CameraServices, ViewfinderProps } from "../../src/services/camera/CameraServices"
import { CAPTURE_SIZE, renderCoverImage } from "./canvasImage"

interface DrawnScene {
    isBaby?: boolean
    wallColor?: string
}

/** Continues the figure's shirt from the bottom of its square to the bottom of the frame. */
const TORSO_PATHS = { adult: "M12 199h176l8 100H4Z", baby: "M28 199h144l6 100H22Z" }

/** Returns a viewfinder that shows, and captures, a correctly framed drawn person. */
export function createDrawnViewfinder({
    isBaby = false,
    wallColor = PORTRAIT_COLORS.wall,
}: DrawnScene = {}): CameraServices["Viewfinder"] {
    const { width, height } = CAPTURE_SIZE
    const square = getGuideSquare(CAPTURE_SIZE)

    return function DrawnViewfinder({ ref, onReady }: ViewfinderProps) {
        const containerRef = useRef<HTMLDivElement>(null)
        const reportReady = useEffectEvent(onReady)
        useEffect(() => reportReady(), [])

        useImperativeHandle(ref, () => ({
            async takePicture() {
                const svg = containerRef.current?.firstElementChild
                if (!svg) throw new Error("takePicture requires a mounted drawing")
                const image = new Image()
                image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
                await image.decode()
                return renderCoverImage(image, CAPTURE_SIZE)
            },
        }))

        return (
            <div ref={containerRef} aria-hidden style={{ position: "absolute", inset: 0 }}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                    <Rect width={width} height={height} fill={wallColor} />
                    <G
                        transform={`translate(${square.x} ${square.y}) scale(${square.size / PORTRAIT_SIDE})`}
                    >
                        <Path
                            d={TORSO_PATHS[isBaby ? "baby" : "adult"]}
                            fill={isBaby ? PORTRAIT_COLORS.babyShirt : PORTRAIT_COLORS.shirt}
                        />
                        <PortraitFigure isBaby={isBaby} />
                    </G>
                </Svg>
            </div>
        )
    }
}
