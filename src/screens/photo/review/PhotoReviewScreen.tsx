import type { ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import type { RootScreenProps } from "../../../navigation/routes"
import { hasDraftFiles } from "../drafts/hasDraftFiles"
import { useDraft } from "../drafts/useDraft"
import { useRetake } from "../drafts/useRetake"
import { PhotoProblem } from "../PhotoProblem"
import { DraftReview } from "./DraftReview"

export function PhotoReviewScreen({ route }: RootScreenProps<"PhotoReview">): ReactElement {
    const { files } = useServices()
    const draft = useDraft(route.params.draftId)
    const retakePhoto = useRetake(draft)
    if (!draft || !hasDraftFiles(files, draft)) {
        return <PhotoProblem problem="missing" onRetake={retakePhoto} />
    }
    return <DraftReview draft={draft} />
}
