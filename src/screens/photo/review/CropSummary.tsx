import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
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

/** The values wrap below the photo when large text does not fit beside it. */
export function CropSummary({ draft, onAdjust }: CropSummaryProps): ReactElement {
    return (
        <Row gap="md" align="flex-start" wrap>
            <MeasuredCrop draft={draft} />
            <Stack gap="sm" style={styles.values}>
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
    values: { flexGrow: 1, maxWidth: "100%" },
    adjust: { alignSelf: "flex-start", marginVertical: -SPACING.xs },
})
