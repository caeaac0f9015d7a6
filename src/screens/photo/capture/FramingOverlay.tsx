import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { getGuideLandmarks, getGuideSquare } from "../../../domain/photo/framing"
import { GUIDE_RATIOS, PHOTO_SIDE_INCHES, type Size } from "../../../domain/photo/geometry"
import type { PhotoMode } from "../../../domain/photo/source"
import { CropMask } from "../overlay/CropMask"
import { LineLabel } from "../overlay/LineLabel"

interface FramingOverlayProps {
    frame: Size
    mode: PhotoMode
}

/** The oval's width over its height. A baby's head is rounder. */
const OVAL_ASPECT_RATIO: Record<PhotoMode, number> = { standard: 0.76, baby: 0.86 }
const LABEL_ROW_HEIGHT = 32
const DIMENSION_WIDTH = 48

export function FramingOverlay({ frame, mode }: FramingOverlayProps): ReactElement {
    const { colors } = useTheme()
    const square = getGuideSquare(frame)
    const { x, y, size } = square
    const { crownY, chinY, centerX } = getGuideLandmarks(square)
    const eyeBandY = y + size * GUIDE_RATIOS.eyeBandTop
    const eyeBandHeight = size * (GUIDE_RATIOS.eyeBandBottom - GUIDE_RATIOS.eyeBandTop)
    const radiusY = (chinY - crownY) / 2
    const labels = [
        { label: "Top of head", centerY: crownY },
        { label: "Eyes", centerY: eyeBandY + eyeBandHeight / 2 },
        { label: "Chin", centerY: chinY },
    ]
    const linePath = `M${x} ${crownY}h${size}M${x} ${chinY}h${size}`
    const oval = {
        cx: centerX,
        cy: crownY + radiusY,
        rx: radiusY * OVAL_ASPECT_RATIO[mode],
        ry: radiusY,
    }
    const dimensionX = frame.width - x / 2

    return (
        <View
            accessible
            role="img"
            aria-label="A 2 by 2 inch square with a head oval and lines for the top of the head, the eyes and the chin"
            style={StyleSheet.absoluteFill}
        >
            <Svg width={frame.width} height={frame.height}>
                <Rect
                    x={x}
                    y={eyeBandY}
                    width={size}
                    height={eyeBandHeight}
                    fill={CAMERA_COLORS.eyeBand}
                />
                <G fill="none" strokeWidth={2}>
                    <Path d={linePath} stroke={CAMERA_COLORS.label} />
                    <Path d={linePath} stroke={CAMERA_COLORS.white} strokeDasharray={[6, 6]} />
                    <Ellipse {...oval} stroke={CAMERA_COLORS.halo} strokeWidth={5} />
                    <Ellipse {...oval} stroke={colors.primary} strokeWidth={2.5} />
                </G>
                <CropMask bounds={frame} square={square} color={colors.primary} />
                <Path
                    d={`M${dimensionX} ${y}v${size}M${dimensionX - 4} ${y}h8m-8 ${size}h8`}
                    stroke={colors.secondaryText}
                />
            </Svg>
            <View style={[styles.dimension, { left: dimensionX - DIMENSION_WIDTH / 2 }]}>
                <LineLabel label={`${PHOTO_SIDE_INCHES} in`} />
            </View>
            {labels.map(({ label, centerY }) => (
                <View
                    key={label}
                    style={[styles.labelRow, { top: centerY - LABEL_ROW_HEIGHT / 2 }]}
                >
                    <LineLabel label={label} />
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    dimension: {
        position: "absolute",
        top: 0,
        bottom: 0,
        width: DIMENSION_WIDTH,
        alignItems: "center",
        justifyContent: "center",
    },
    labelRow: {
        position: "absolute",
        left: SPACING.sm,
        height: LABEL_ROW_HEIGHT,
        justifyContent: "center",
    },
})
