import { useState, type Dispatch, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg from "react-native-svg"
import { IconButton } from "../../../components/button/IconButton"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { Landmarks, Square } from "../../../domain/photo/geometry"
import type { Rectangle } from "../../../domain/photo/rgbaImage"
import type { ImageFile } from "../../../domain/photo/source"
import { fitViewport, getHeadRegion } from "../../../domain/photo/viewport"
import { useLayoutSize } from "../../../hooks/useLayoutSize"
import { CropMask } from "../overlay/CropMask"
import type { AlignmentAction, LandmarkName } from "./alignmentReducer"
import { LandmarkLine } from "./LandmarkLine"
import { PlacedImage } from "./PlacedImage"

interface AlignStageProps {
    image: ImageFile
    landmarks: Landmarks
    /** Null while no legal crop exists. */
    crop: Square | null
    selectedName: LandmarkName
    dispatch: Dispatch<AlignmentAction>
    onRotate?: () => void
}

/** The center line is first, so that the other two take a touch where they cross it. */
const LINE_ORDER: LandmarkName[] = ["centerX", "crownY", "chinY"]
/** The longest laid-out side of the image, in points. It bounds the decoded bitmap when zoomed. */
const MAX_LAYOUT_SIDE = 800

export function AlignStage({
    image,
    landmarks,
    crop,
    selectedName,
    dispatch,
    onRotate,
}: AlignStageProps): ReactElement {
    const { colors } = useTheme()
    const [bounds, handleLayout] = useLayoutSize()
    // The zoomed region is fixed until the next zoom, so that the image stays still under a drag.
    const [zoomRegion, setZoomRegion] = useState<Rectangle | null>(null)
    const viewport = fitViewport(zoomRegion ?? { ...image, x: 0, y: 0 }, bounds)
    const { scale, offsetX, offsetY } = viewport
    const square = crop && {
        x: crop.x * scale + offsetX,
        y: crop.y * scale + offsetY,
        size: crop.size * scale,
    }

    return (
        <View onLayout={handleLayout} style={styles.stage}>
            <PlacedImage
                image={image}
                viewport={viewport}
                layoutScale={MAX_LAYOUT_SIDE / Math.max(image.width, image.height)}
            />
            {square && (
                <Svg width={bounds.width} height={bounds.height} style={StyleSheet.absoluteFill}>
                    <CropMask bounds={bounds} square={square} color={colors.primary} />
                </Svg>
            )}
            {LINE_ORDER.map((name) => (
                <LandmarkLine
                    key={name}
                    name={name}
                    position={landmarks[name] * scale + (name === "centerX" ? offsetX : offsetY)}
                    percentage={
                        (100 * landmarks[name]) / (name === "centerX" ? image.width : image.height)
                    }
                    scale={scale}
                    isSelected={name === selectedName}
                    dispatch={dispatch}
                />
            ))}
            <View style={styles.tools}>
                {onRotate && (
                    <IconButton
                        icon="rotate-right"
                        label="Rotate photo"
                        color="text"
                        backgroundColor="surface"
                        onPress={onRotate}
                    />
                )}
                <IconButton
                    icon={zoomRegion ? "magnifying-glass-minus" : "magnifying-glass-plus"}
                    label={zoomRegion ? "Zoom out" : "Zoom in"}
                    color="text"
                    backgroundColor="surface"
                    onPress={() => setZoomRegion(zoomRegion ? null : getHeadRegion(landmarks))}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    stage: { flex: 1, overflow: "hidden", backgroundColor: CAMERA_COLORS.black },
    tools: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
})
