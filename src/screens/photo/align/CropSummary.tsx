import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { CropFailure, CropResult } from "../../../domain/photo/crop"
import { getHeadHeightInches, type Landmarks } from "../../../domain/photo/geometry"
import type { ImageFile } from "../../../domain/photo/source"
import { fitViewport } from "../../../domain/photo/viewport"
import { PlacedImage } from "./PlacedImage"

interface CropSummaryProps {
    image: ImageFile
    landmarks: Landmarks
    result: CropResult
}

const THUMBNAIL = { width: 76, height: 76 }
const THUMBNAIL_LAYOUT_SIDE = 240
const FAILURES: Record<CropFailure, { title: string; message: string }> = {
    too_close: {
        title: "Step back",
        message: "Too little room at the edges. Check the lines, or retake.",
    },
    too_small: {
        title: "Move closer",
        message: "Too small for a sharp print. Check the lines, or retake.",
    },
}

export function CropSummary({ image, landmarks, result }: CropSummaryProps): ReactElement {
    const { colors } = useTheme()
    const { status } = result

    useEffect(() => {
        if (status !== "ok") AccessibilityInfo.announceForAccessibility(FAILURES[status].title)
    }, [status])

    // Both states have the thumbnail's height, so that the stage keeps its size during a drag.
    if (result.status !== "ok") {
        return (
            <Row gap="ms">
                <View style={[styles.thumbnail, { backgroundColor: colors.warningContainer }]}>
                    <Icon name="triangle-exclamation" size={26} color="warning" />
                </View>
                <Stack gap="xxs" fill>
                    <Text variant="heading" color="warning">
                        {FAILURES[result.status].title}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {FAILURES[result.status].message}
                    </Text>
                </Stack>
            </Row>
        )
    }

    const region = { x: result.x, y: result.y, width: result.size, height: result.size }
    return (
        <Row gap="ms">
            <View accessible role="img" aria-label="The cropped photo" style={styles.thumbnail}>
                <PlacedImage
                    image={image}
                    viewport={fitViewport(region, THUMBNAIL)}
                    layoutScale={THUMBNAIL_LAYOUT_SIDE / Math.max(image.width, image.height)}
                />
            </View>
            <Stack gap="xxs" fill>
                <Text variant="caption" color="secondaryText">
                    Printed head height
                </Text>
                <Text variant="heading">
                    {getHeadHeightInches(landmarks, result.size).toFixed(2)} in
                </Text>
                <Row gap="xs">
                    <Icon name="circle-check" size={12} color="success" />
                    <Text variant="caption" color="success" style={styles.range}>
                        Within 1 to 1⅜ in
                    </Text>
                </Row>
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({
    thumbnail: {
        ...THUMBNAIL,
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: SPACING.sm,
    },
    range: { flexShrink: 1 },
})
