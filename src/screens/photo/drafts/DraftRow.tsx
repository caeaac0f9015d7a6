import { useNavigation } from "@react-navigation/native"
import { useState, type ComponentProps, type ReactElement } from "react"
import { Image, StyleSheet, View } from "react-native"
import { IconButton } from "../../../components/button/IconButton"
import { Touchable } from "../../../components/button/Touchable"
import { Chip } from "../../../components/feedback/Chip"
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import { useTheme } from "../../../context/ThemeContext"
import { useToast } from "../../../context/ToastContext"
import type { IsoDate } from "../../../domain/dates"
import {
    countChecks,
    getDraftDate,
    isDraftOutdated,
    PHOTO_CHECKS,
    type PhotoDraft,
} from "../../../domain/photo/draft"
import { useToday } from "../../../hooks/useClock"
import { useFormats } from "../../../hooks/useFormats"
import { useProfile } from "../../../hooks/useStoredData"
import { hasDraftFiles } from "./hasDraftFiles"

interface DraftRowProps {
    draft: PhotoDraft
}

const THUMBNAIL_SIZE = 72

function getStatusChip(
    draft: PhotoDraft,
    hasFiles: boolean,
    today: IsoDate,
): ComponentProps<typeof Chip> {
    const passCount = countChecks(draft, "pass")
    const failCount = countChecks(draft, "fail")
    if (!hasFiles) return { label: "Missing: retake", tone: "error", icon: "circle-exclamation" }
    if (isDraftOutdated(draft, today)) {
        return { label: "6+ months old", tone: "warning", icon: "clock" }
    }
    if (failCount > 0) return { label: `${failCount} to fix`, tone: "error", icon: "xmark" }
    if (passCount === PHOTO_CHECKS.length) {
        return { label: "All checked", tone: "success", icon: "check" }
    }
    return { label: `${passCount} of ${PHOTO_CHECKS.length} checked` }
}

export function DraftRow({ draft }: DraftRowProps): ReactElement {
    const navigation = useNavigation()
    const { colors } = useTheme()
    const { files } = useServices()
    const { photoDrafts } = useStores()
    const showToast = useToast()
    const [isConfirming, setIsConfirming] = useState(false)
    const name = useProfile(draft.profileId)?.name ?? "Passport photo"
    const date = useFormats().formatDate(getDraftDate(draft))
    const hasFiles = hasDraftFiles(files, draft)
    const status = getStatusChip(draft, hasFiles, useToday())

    function deleteDraft(): void {
        setIsConfirming(false)
        photoDrafts
            .removeWhere(({ id }) => id === draft.id)
            .then(
                () => showToast("Photo deleted"),
                () => showToast("Couldn’t delete the photo. Try again.", "error"),
            )
    }

    return (
        <Row gap="xxs" style={[styles.row, { borderColor: colors.divider }]}>
            <Touchable
                role="button"
                aria-label={`${name}, ${date}, ${status.label}`}
                onPress={() => navigation.navigate("PhotoReview", { draftId: draft.id })}
                style={styles.content}
            >
                <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surface }]}>
                    {hasFiles ? (
                        <Image
                            source={{ uri: files.getPhotoUri(draft.cropFileName) }}
                            accessibilityIgnoresInvertColors
                            style={styles.thumbnail}
                        />
                    ) : (
                        <Icon name="image" size={24} color="inputBorder" />
                    )}
                </View>
                <Stack gap="xs" align="flex-start" fill>
                    <View style={styles.caption}>
                        <Text variant="bodyStrong" numberOfLines={2}>
                            {name}
                        </Text>
                        <Text variant="detail" color="secondaryText">
                            {date}
                        </Text>
                    </View>
                    <Chip {...status} />
                </Stack>
            </Touchable>
            <IconButton
                icon="trash-can"
                label={`Delete photo: ${name}, ${date}`}
                color="secondaryText"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    title="Delete this photo?"
                    message={`${name}, ${date}. Copies that you saved to Photos or shared stay where they are.`}
                    confirmLabel="Delete photo"
                    onConfirm={deleteDraft}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { borderBottomWidth: StyleSheet.hairlineWidth },
    content: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        paddingVertical: SPACING.ms,
    },
    caption: { alignSelf: "stretch" },
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.badge,
    },
})
