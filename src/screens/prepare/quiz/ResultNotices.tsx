import type { ReactElement } from "react"
import { Notice } from "../../../components/feedback/Notice"
import { Stack } from "../../../components/layout/Stack"
import type { IconName } from "../../../components/typography/Icon"
import type { Tone } from "../../../config/theme/colors"
import type { PathwayNotice } from "../../../domain/pathway"
import { getNoticeText, type TextNotice } from "../../../domain/pathwayText"
import type { QuizResult } from "../../../domain/quizSession"
import { AbroadCard } from "../AbroadCard"
import { UrgentTravelCard } from "../UrgentTravelCard"

interface ResultNoticesProps {
    notices: PathwayNotice[]
    result: QuizResult
}

const APPEARANCES: Record<TextNotice, { tone: Tone; icon: IconName }> = {
    urgent_travel_abroad: { tone: "warning", icon: "plane-departure" },
    expedite_needed: { tone: "warning", icon: "bolt" },
    routine_may_be_late: { tone: "caution", icon: "clock" },
    report_lost_passport: { tone: "warning", icon: "triangle-exclamation" },
    ds5504_may_be_free: { tone: "success", icon: "tag" },
    online_cancels_passport: { tone: "caution", icon: "ban" },
    parental_consent: { tone: "caution", icon: "people-roof" },
    parental_awareness: { tone: "caution", icon: "user-group" },
    unused_validity_lost: { tone: "primary", icon: "hourglass-start" },
}

export function ResultNotices({ notices, result }: ResultNoticesProps): ReactElement | null {
    function renderNotice(notice: PathwayNotice): ReactElement {
        if (notice === "abroad") return <AbroadCard key={notice} />
        if (notice === "urgent_travel") return <UrgentTravelCard key={notice} />
        return <Notice key={notice} {...APPEARANCES[notice]} {...getNoticeText(notice, result)} />
    }

    if (notices.length === 0) return null
    return <Stack gap="sm">{notices.map(renderNotice)}</Stack>
}
