import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { SPACING } from "../../../config/theme/metrics"
import { fitFrame, getGuideSquare } from "../../../domain/photo/framing"
import type { PhotoMode } from "../../../domain/photo/source"
import { useLayoutSize } from "../../../hooks/useLayoutSize"
import { FramingOverlay } from "./FramingOverlay"

interface PreviewFrameProps {
    mode: PhotoMode
    viewfinder: ReactNode
    aboveSquare: ReactNode
    belowSquare: ReactNode
}

/** Fits the 3:4 preview and its overlay into the remaining space. */
export function PreviewFrame({
    mode,
    viewfinder,
    aboveSquare,
    belowSquare,
}: PreviewFrameProps): ReactElement {
    const [bounds, handleLayout] = useLayoutSize()
    const frame = fitFrame(bounds)
    const bandHeight = getGuideSquare(frame).y
    return (
        <View onLayout={handleLayout} style={styles.bounds}>
            <View style={[styles.frame, frame]}>
                {viewfinder}
                <FramingOverlay frame={frame} mode={mode} />
                <View style={[styles.band, { minHeight: bandHeight }]}>{aboveSquare}</View>
                <View style={[styles.band, { minHeight: bandHeight }]}>{belowSquare}</View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    bounds: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
    frame: {
        position: "absolute",
        justifyContent: "space-between",
        backgroundColor: CAMERA_COLORS.black,
    },
    band: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.sm },
})
