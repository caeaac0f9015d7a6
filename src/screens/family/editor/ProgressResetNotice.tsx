import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Text } from "../../../components/typography/Text"
import { useStores } from "../../../context/StoresContext"
import { hasSameDates, type Profile } from "../../../domain/profile"
import { usePersonRecord } from "../../../hooks/useStoredData"
import type { ProfileFieldsProps } from "./profileFormTypes"

interface ProgressResetNoticeProps extends ProfileFieldsProps {
    profile: Profile
}

/** Warns that saving other dates removes the records of `profile`. */
export function ProgressResetNotice({
    form: { control },
    profile,
}: ProgressResetNoticeProps): ReactElement | null {
    const stores = useStores()
    const records = [
        usePersonRecord(stores.quizSessions, profile),
        usePersonRecord(stores.feeCalculations, profile),
        usePersonRecord(stores.checklistRuns, profile),
    ]
    const areDatesUnchanged = useWatch({
        control,
        compute: (values) => hasSameDates(profile, values),
    })

    if (areDatesUnchanged || !records.some(Boolean)) return null
    return (
        <Text variant="captionStrong" color="caution" align="center" maxFontSizeMultiplier={1.5}>
            Saving new dates clears this person’s quiz result, fee choices and checklist.
        </Text>
    )
}
