import type { ReactElement } from "react"
import { ActivityIndicator, Image, StyleSheet, View } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { useTheme } from "../../../context/ThemeContext"
import type { PhotoDraft } from "../../../domain/photo/draft"
import { PRINT_DPI } from "../../../domain/photo/geometry"
import { SHEET_HEIGHT, SHEET_WIDTH } from "../../../domain/photo/sheet"
import type { ExportFormat } from "./createExportFile"

interface ExportPreviewProps {
    draft: PhotoDraft
    format: ExportFormat
    /** Undefined while the file is being created. */
    file: { uri: string; byteCount: number } | undefined
}

const SHEET_ASPECT_RATIO = SHEET_WIDTH / SHEET_HEIGHT

const DESCRIPTIONS: Record<ExportFormat, string> = {
    two_copies: "A 4 by 6 inch sheet with two photos, cut marks and a 2 inch ruler",
    six_copies: "A 4 by 6 inch sheet filled with six photos",
    online: "The whole photo, uncropped",
}

function formatFileSize(byteCount: number): string {
    return byteCount < 1e6
        ? `${Math.floor(byteCount / 1e3)} KB`
        : `${(byteCount / 1e6).toFixed(1)} MB`
}

/** Shows the very file that is saved or shared. */
export function ExportPreview({ draft, format, file }: ExportPreviewProps): ReactElement {
    const { colors } = useTheme()
    const isOnline = format === "online"
    const aspectRatio = isOnline ? draft.imageWidth / draft.imageHeight : SHEET_ASPECT_RATIO
    const widthPercent = Math.min(1, aspectRatio / SHEET_ASPECT_RATIO) * 100

    function getCaption(): string {
        if (!file) return isOnline ? "Making the file…" : "Making the sheet…"
        if (isOnline) return `JPEG · ${formatFileSize(file.byteCount)} · no location data`
        return `4 × 6 in · ${PRINT_DPI} dpi · each photo 2 × 2 in`
    }

    return (
        <Card tone="primary">
            <Stack gap="ms" align="center">
                <View
                    style={[
                        styles.paper,
                        {
                            width: `${widthPercent}%`,
                            aspectRatio,
                            backgroundColor: colors.background,
                        },
                    ]}
                >
                    {file ? (
                        <Image
                            source={{ uri: file.uri }}
                            alt={DESCRIPTIONS[format]}
                            aria-label={DESCRIPTIONS[format]}
                            accessibilityIgnoresInvertColors
                            style={StyleSheet.absoluteFill}
                        />
                    ) : (
                        <ActivityIndicator aria-hidden color={colors.primary} />
                    )}
                </View>
                <Text variant="captionStrong" color="primary" align="center" aria-live="polite">
                    {getCaption()}
                </Text>
            </Stack>
        </Card>
    )
}

const styles = StyleSheet.create({
    paper: { alignItems: "center", justifyContent: "center" },
})
