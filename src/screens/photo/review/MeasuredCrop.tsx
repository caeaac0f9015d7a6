import { useState, type ReactElement } from "react"
import { Image, StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { Touchable } from "../../../components/button/Touchable"
import { BottomSheet } from "../../../components/layout/BottomSheet"
import { Icon } from "../../../components/typography/Icon"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { PHOTO_REVIEW_COLORS } from "../../../config/theme/photoReview"
import { useServices } from "../../../context/ServicesContext"
import { useTheme } from "../../../context/ThemeContext"
import type { PhotoDraft } from "../../../domain/photo/draft"

interface MeasuredCropProps {
    draft: PhotoDraft
}

const VIEW_BOX_SIDE = 100

/** The crop under its crown and chin lines. A press shows it larger and without them. */
export function MeasuredCrop({ draft }: MeasuredCropProps): ReactElement {
    const { colors } = useTheme()
    const [isEnlarged, setIsEnlarged] = useState(false)
    const source = { uri: useServices().files.getPhotoUri(draft.cropFileName) }
    const { crop, landmarks } = draft
    const crownY = ((landmarks.crownY - crop.y) / crop.size) * VIEW_BOX_SIDE
    const chinY = ((landmarks.chinY - crop.y) / crop.size) * VIEW_BOX_SIDE
    const bracket = `M28 ${crownY}H90M28 ${chinY}H90M86 ${crownY}V${chinY}`
    const frameStyle = [styles.frame, { borderColor: colors.divider }]

    return (
        <View style={styles.container}>
            <Touchable
                role="button"
                aria-label="Enlarge the 2 by 2 inch photo"
                onPress={() => setIsEnlarged(true)}
                style={frameStyle}
            >
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    <Image
                        source={source}
                        accessibilityIgnoresInvertColors
                        style={StyleSheet.absoluteFill}
                    />
                    <Svg
                        width="100%"
                        height="100%"
                        style={StyleSheet.absoluteFill}
                        viewBox={`0 0 ${VIEW_BOX_SIDE} ${VIEW_BOX_SIDE}`}
                    >
                        <Path
                            d={bracket}
                            stroke={PHOTO_REVIEW_COLORS.measureHalo}
                            strokeWidth={1.6}
                        />
                        <Path
                            d={bracket}
                            stroke={PHOTO_REVIEW_COLORS.measureLine}
                            strokeWidth={0.8}
                        />
                    </Svg>
                </View>
                <View style={[styles.zoomBadge, { backgroundColor: colors.background }]}>
                    <Icon name="magnifying-glass-plus" size={13} />
                </View>
            </Touchable>
            {isEnlarged && (
                <BottomSheet title="2 × 2 in photo" onClose={() => setIsEnlarged(false)}>
                    <View style={frameStyle}>
                        <Image
                            source={source}
                            alt="The cropped photo"
                            aria-label="The cropped photo"
                            accessibilityIgnoresInvertColors
                            style={StyleSheet.absoluteFill}
                        />
                    </View>
                </BottomSheet>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexBasis: "45%", flexGrow: 1 },
    frame: { aspectRatio: 1, borderWidth: 1, borderRadius: RADIUS.tile, overflow: "hidden" },
    zoomBadge: {
        position: "absolute",
        left: SPACING.sm,
        bottom: SPACING.sm,
        padding: SPACING.xs + SPACING.xxs,
        borderRadius: RADIUS.pill,
    },
})
