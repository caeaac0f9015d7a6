import type { ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import type { RootScreenProps } from "../../../navigation/routes"
import { hasDraftFiles } from "../drafts/hasDraftFiles"
import { RetakePrompt } from "../drafts/RetakePrompt"
import { useDraft } from "../drafts/useDraft"
import { DraftReview } from "./DraftReview"

export function PhotoReviewScreen({ route }: RootScreenProps<"PhotoReview">): ReactElement {
    const { files } = useServices()
    const draft = useDraft(route.params.draftId)
    if (!draft || !hasDraftFiles(files, draft)) {
        return <RetakePrompt problem="missing" draft={draft} />
    }
    return <DraftReview draft={draft} />
}
