import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { SPACING } from "../../../config/theme/metrics"
import { getPrintDpi, isCropTooSmall, type PhotoDraft } from "../../../domain/photo/draft"
import { HeadHeight } from "../HeadHeight"
import { MeasuredValue } from "../MeasuredValue"
import { MeasuredCrop } from "./MeasuredCrop"

interface CropSummaryProps {
    draft: PhotoDraft
    onAdjust: () => void
}

/** With less room than this, the figures wrap below the photo. */
const MIN_FIGURE_WIDTH = 110

export function CropSummary({ draft, onAdjust }: CropSummaryProps): ReactElement {
    const { fontScale } = useWindowDimensions()
    return (
        <Row gap="md" align="flex-start" wrap>
            <MeasuredCrop draft={draft} />
            <Stack gap="sm" fill style={{ minWidth: MIN_FIGURE_WIDTH * fontScale }}>
                <HeadHeight
                    label="Head height"
                    landmarks={draft.landmarks}
                    cropSize={draft.crop.size}
                />
                <MeasuredValue
                    label="Print quality"
                    value={`${getPrintDpi(draft)} dpi`}
                    finding={
                        isCropTooSmall(draft)
                            ? { kind: "hint", text: "Too small to print" }
                            : { kind: "good", text: "Enough detail" }
                    }
                />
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
