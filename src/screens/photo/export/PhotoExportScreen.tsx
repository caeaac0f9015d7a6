import type { ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import { isCropTooSmall } from "../../../domain/photo/draft"
import type { RootScreenProps } from "../../../navigation/routes"
import { hasDraftFiles } from "../drafts/hasDraftFiles"
import { useDraft } from "../drafts/useDraft"
import { useRetake } from "../drafts/useRetake"
import { PhotoProblem } from "../PhotoProblem"
import { DraftExport } from "./DraftExport"

export function PhotoExportScreen({ route }: RootScreenProps<"PhotoExport">): ReactElement {
    const { files } = useServices()
    const draft = useDraft(route.params.draftId)
    const retakePhoto = useRetake(draft)
    if (!draft || !hasDraftFiles(files, draft)) {
        return <PhotoProblem problem="missing" onRetake={retakePhoto} />
    }
    if (isCropTooSmall(draft)) return <PhotoProblem problem="too_small" onRetake={retakePhoto} />
    return <DraftExport key={draft.cropFileName} draft={draft} />
}
