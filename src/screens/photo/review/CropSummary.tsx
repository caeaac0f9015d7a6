import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { getPrintDpi, isCropTooSmall, type PhotoDraft } from "../../../domain/photo/draft"
import { getHeadHeightInches, HEAD_HEIGHT_INCHES } from "../../../domain/photo/geometry"
import { FindingLine } from "./FindingLine"
import { MeasuredCrop } from "./MeasuredCrop"

interface CropSummaryProps {
    draft: PhotoDraft
    onAdjust: () => void
}

/** With less room than this, the figures wrap below the photo. */
const MIN_FIGURE_WIDTH = 110

export function CropSummary({ draft, onAdjust }: CropSummaryProps): ReactElement {
    const { fontScale } = useWindowDimensions()
    const headHeight = getHeadHeightInches(draft.landmarks, draft.crop.size)
    const figures = [
        {
            label: "Head height",
            value: `${headHeight.toFixed(2)} in`,
            isValid:
                headHeight >= HEAD_HEIGHT_INCHES.minimum &&
                headHeight <= HEAD_HEIGHT_INCHES.maximum,
            validText: "Within 1 to 1⅜ in",
            invalidText: "Must be 1 to 1⅜ in",
        },
        {
            label: "Print quality",
            value: `${getPrintDpi(draft)} dpi`,
            isValid: !isCropTooSmall(draft),
            validText: "Enough detail",
            invalidText: "Too small to print",
        },
    ]

    return (
        <Row gap="md" align="flex-start" wrap>
            <MeasuredCrop draft={draft} />
            <Stack gap="sm" fill style={{ minWidth: MIN_FIGURE_WIDTH * fontScale }}>
                {figures.map(({ label, value, isValid, validText, invalidText }) => (
                    <View key={label} accessible>
                        <Text variant="caption" color="secondaryText">
                            {label}
                        </Text>
                        <Text variant="heading">{value}</Text>
                        <FindingLine
                            kind={isValid ? "good" : "hint"}
                            text={isValid ? validText : invalidText}
                        />
                    </View>
                ))}
                <Button
                    label="Adjust"
                    icon="crop-simple"
                    variant="text"
                    onPress={onAdjust}
                    style={styles.adjust}
                />
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({
    adjust: { alignSelf: "flex-start", marginVertical: -SPACING.xs },
})
