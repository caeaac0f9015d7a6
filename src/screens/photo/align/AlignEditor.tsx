import { useReducer, useRef, useState, type ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { SPACING } from "../../../config/theme/metrics"
import { computeCrop } from "../../../domain/photo/crop"
import type { Landmarks, Square } from "../../../domain/photo/geometry"
import type { ImageFile } from "../../../domain/photo/source"
import { createAlignmentState, reduceAlignment } from "./alignmentReducer"
import { AlignmentSummary } from "./AlignmentSummary"
import { AlignStage } from "./AlignStage"
import { NudgeControls } from "./NudgeControls"

interface AlignEditorProps {
    image: ImageFile
    initialLandmarks: Landmarks
    /** True when `initialLandmarks` has no relation to the head, as after an import. */
    isInitialGuess?: boolean
    /** Reports its own failure, and never rejects. */
    onSave: (alignment: { landmarks: Landmarks; crop: Square }) => Promise<void>
    onRetake: () => void
    onRotate?: () => void
}

export function AlignEditor({
    image,
    initialLandmarks,
    isInitialGuess = false,
    onSave,
    onRetake,
    onRotate,
}: AlignEditorProps): ReactElement {
    const [{ landmarks, hasMoved, selectedName }, dispatch] = useReducer(
        reduceAlignment,
        createAlignmentState(image, initialLandmarks),
    )
    const [isSaving, setIsSaving] = useState(false)
    const isSavingRef = useRef(false)
    const isGuess = isInitialGuess && !hasMoved
    const result = computeCrop({ imageWidth: image.width, imageHeight: image.height, ...landmarks })
    const crop = result.status === "ok" ? { x: result.x, y: result.y, size: result.size } : null

    async function saveAlignment(): Promise<void> {
        if (!crop || isSavingRef.current) return
        isSavingRef.current = true
        setIsSaving(true)
        await onSave({ landmarks, crop })
        isSavingRef.current = false
        setIsSaving(false)
    }

    return (
        <Screen
            isScrollable={false}
            header={<ScreenHeader title="Line up the head" />}
            footer={
                <Row wrap>
                    <Button
                        label="Retake"
                        variant={crop ? "outline" : "filled"}
                        isDisabled={isSaving}
                        onPress={onRetake}
                        style={styles.secondary}
                    />
                    <Button
                        label="Use this photo"
                        isDisabled={!crop || isGuess}
                        isBusy={isSaving}
                        onPress={() => void saveAlignment()}
                        style={styles.primary}
                    />
                </Row>
            }
        >
            <AlignStage
                image={image}
                landmarks={landmarks}
                crop={crop}
                selectedName={selectedName}
                dispatch={dispatch}
                onRotate={isSaving ? undefined : onRotate}
            />
            <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
                <AlignmentSummary
                    image={image}
                    landmarks={landmarks}
                    result={result}
                    isGuess={isGuess}
                />
                <NudgeControls selectedName={selectedName} dispatch={dispatch} />
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    panel: { flexGrow: 0, maxHeight: "48%" },
    panelContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 3 },
})
