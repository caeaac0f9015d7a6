import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { CropFailure, CropResult } from "../../../domain/photo/crop"
import type { Landmarks } from "../../../domain/photo/geometry"
import type { ImageFile } from "../../../domain/photo/source"
import { fitViewport } from "../../../domain/photo/viewport"
import { HeadHeight } from "../HeadHeight"
import { PlacedImage } from "./PlacedImage"

interface AlignmentSummaryProps {
    image: ImageFile
    landmarks: Landmarks
    result: CropResult
    /** True while the lines are not on the head, which makes the head height meaningless. */
    isGuess: boolean
}

const THUMBNAIL = { width: 76, height: 76 }
const THUMBNAIL_LAYOUT_SIDE = 240
const PROMPTS: Record<CropFailure | "guess", { title: string; message: string }> = {
    guess: {
        title: "Place the lines",
        message: "They set the head’s printed size.",
    },
    too_close: {
        title: "Step back",
        message: "Too little room at the edges. Check the lines, or retake.",
    },
    too_small: {
        title: "Move closer",
        message: "Too small for a sharp print. Check the lines, or retake.",
    },
}

export function AlignmentSummary({
    image,
    landmarks,
    result,
    isGuess,
}: AlignmentSummaryProps): ReactElement {
    const { colors } = useTheme()
    const { status } = result

    useEffect(() => {
        if (status !== "ok") AccessibilityInfo.announceForAccessibility(PROMPTS[status].title)
    }, [status])

    const prompt = PROMPTS[status === "ok" ? "guess" : status]
    // Every state has the thumbnail's height, so that the stage keeps its size during a drag.
    return (
        <Row gap="ms">
            {result.status === "ok" ? (
                <View accessible role="img" aria-label="The cropped photo" style={styles.thumbnail}>
                    <PlacedImage
                        image={image}
                        viewport={fitViewport(
                            { ...result, width: result.size, height: result.size },
                            THUMBNAIL,
                        )}
                        layoutScale={THUMBNAIL_LAYOUT_SIDE / Math.max(image.width, image.height)}
                    />
                </View>
            ) : (
                <View style={[styles.thumbnail, { backgroundColor: colors.warningContainer }]}>
                    <Icon name="triangle-exclamation" size={26} color="warning" />
                </View>
            )}
            <Stack gap="xxs" fill>
                {result.status === "ok" && !isGuess ? (
                    <HeadHeight
                        label="Printed head height"
                        landmarks={landmarks}
                        cropSize={result.size}
                    />
                ) : (
                    <>
                        <Text variant="heading" color={status === "ok" ? "text" : "warning"}>
                            {prompt.title}
                        </Text>
                        <Text variant="caption" color="secondaryText">
                            {prompt.message}
                        </Text>
                    </>
                )}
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
})
