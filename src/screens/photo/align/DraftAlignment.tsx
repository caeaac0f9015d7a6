import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import { useSave } from "../../../hooks/useSave"
import { AlignEditor } from "./AlignEditor"
import { ImageProblem } from "./ImageProblem"
import { useAlignNavigation } from "./useAlignNavigation"

interface DraftAlignmentProps {
    draftId: string
}

export function DraftAlignment({ draftId }: DraftAlignmentProps): ReactElement {
    const { files } = useServices()
    const { photoDrafts } = useStores()
    const navigation = useNavigation()
    const save = useSave()
    const draft = useStore(photoDrafts.store, ({ data }) => data.find(({ id }) => id === draftId))
    const { retakePhoto, importPhoto } = useAlignNavigation(
        draft?.profileId ?? undefined,
        draft?.mode ?? "standard",
    )

    if (!draft || !files.hasPhoto(draft.sourceFileName)) {
        return <ImageProblem problem="missing" onRetake={retakePhoto} onImport={importPhoto} />
    }

    const uri = files.getPhotoUri(draft.sourceFileName)
    return (
        <AlignEditor
            image={{ uri, width: draft.imageWidth, height: draft.imageHeight }}
            initialLandmarks={draft.landmarks}
            onSave={async (alignment) => {
                const isUnchanged = alignment.landmarks === draft.landmarks
                const isSaved = isUnchanged || (await save(photoDrafts.realign(draft, alignment)))
                if (isSaved && navigation.isFocused()) navigation.goBack()
            }}
            onRetake={retakePhoto}
        />
    )
}
