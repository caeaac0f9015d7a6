import type { ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import { isCropTooSmall } from "../../../domain/photo/draft"
import type { RootScreenProps } from "../../../navigation/routes"
import { hasDraftFiles } from "../drafts/hasDraftFiles"
import { RetakePrompt } from "../drafts/RetakePrompt"
import { useDraft } from "../drafts/useDraft"
import { DraftExport } from "./DraftExport"

export function PhotoExportScreen({ route }: RootScreenProps<"PhotoExport">): ReactElement {
    const { files } = useServices()
    const draft = useDraft(route.params.draftId)
    if (!draft || !hasDraftFiles(files, draft)) {
        return <RetakePrompt problem="missing" draft={draft} />
    }
    if (isCropTooSmall(draft)) return <RetakePrompt problem="too_small" draft={draft} />
    return <DraftExport key={draft.cropFileName} draft={draft} />
}
