import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import { useSave } from "../../../hooks/useSave"
import { hasDraftFiles } from "../drafts/hasDraftFiles"
import { useDraft } from "../drafts/useDraft"
import { useRetake } from "../drafts/useRetake"
import { PhotoProblem } from "../PhotoProblem"
import { AlignEditor } from "./AlignEditor"

interface DraftAlignmentProps {
    draftId: string
}

export function DraftAlignment({ draftId }: DraftAlignmentProps): ReactElement {
    const { files } = useServices()
    const { photoDrafts } = useStores()
    const navigation = useNavigation()
    const save = useSave()
    const draft = useDraft(draftId)
    const retakePhoto = useRetake(draft)

    if (!draft || !hasDraftFiles(files, draft)) {
        return <PhotoProblem problem="missing" onRetake={retakePhoto} />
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
