import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import { useTheme } from "../../../context/ThemeContext"
import { getInitialLandmarks } from "../../../domain/photo/framing"
import type { NewPhotoSource } from "../../../domain/photo/source"
import { useSave } from "../../../hooks/useSave"
import { PhotoProblem } from "../PhotoProblem"
import { AlignEditor } from "./AlignEditor"
import { useAlignNavigation } from "./useAlignNavigation"
import { usePreparedImage } from "./usePreparedImage"

interface NewPhotoAlignmentProps {
    source: NewPhotoSource
}

export function NewPhotoAlignment({ source }: NewPhotoAlignmentProps): ReactElement {
    const { kind, mode, profileId } = source
    const { camera, createId } = useServices()
    const { photoDrafts } = useStores()
    const { colors } = useTheme()
    const save = useSave()
    const { retakePhoto, importPhoto, openReview } = useAlignNavigation(profileId, mode)
    const { step, flattenerProps, rotateImage } = usePreparedImage(source)

    if (step.name === "too_large" || step.name === "unreadable") {
        return <PhotoProblem problem={step.name} onRetake={retakePhoto} onImport={importPhoto} />
    }

    if (step.name === "ready") {
        const { image } = step
        return (
            <AlignEditor
                image={image}
                initialLandmarks={getInitialLandmarks(kind, image)}
                isInitialGuess={kind === "import"}
                onSave={async (alignment) => {
                    const id = createId()
                    const newDraft = { ...alignment, image, mode, profileId: profileId ?? null }
                    if (await save(photoDrafts.create(id, newDraft))) openReview(id)
                }}
                onRetake={retakePhoto}
                onRotate={rotateImage}
            />
        )
    }

    return (
        <Screen isScrollable={false} header={<ScreenHeader />}>
            <View style={styles.container}>
                {step.name === "flattening" && <camera.Flattener {...flattenerProps} />}
                <Stack
                    align="center"
                    style={[styles.cover, { backgroundColor: colors.background }]}
                >
                    <ActivityIndicator aria-hidden size="large" color={colors.primary} />
                    <Text color="secondaryText">Opening the photo…</Text>
                </Stack>
            </View>
        </Screen>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: "hidden" },
    cover: { flex: 1, justifyContent: "center" },
})
