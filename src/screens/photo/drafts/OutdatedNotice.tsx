import type { ReactElement } from "react"
import { Notice } from "../../../components/feedback/Notice"
import { getDraftDate, isDraftOutdated, type PhotoDraft } from "../../../domain/photo/draft"
import { useToday } from "../../../hooks/useClock"
import { useFormats } from "../../../hooks/useFormats"

interface OutdatedNoticeProps {
    draft: PhotoDraft
}

export function OutdatedNotice({ draft }: OutdatedNoticeProps): ReactElement | null {
    const today = useToday()
    const { formatDate } = useFormats()
    if (!isDraftOutdated(draft, today)) return null
    return (
        <Notice
            tone="warning"
            icon="clock"
            title="This photo is over 6 months old"
            message={`It’s from ${formatDate(getDraftDate(draft))}. Take a new one before you apply.`}
        />
    )
}
