import { useState, type ReactElement } from "react"
import { PersonPicker } from "../../components/form/PersonPicker"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { Stack } from "../../components/layout/Stack"
import { useProfile } from "../../hooks/useStoredData"
import { DraftList } from "./drafts/DraftList"
import { PhotoActions } from "./guide/PhotoActions"
import { SetupGuide } from "./guide/SetupGuide"
import { useDefaultPhotoMode } from "./useDefaultPhotoMode"

export function PhotoScreen(): ReactElement {
    const [selectedId, setSelectedId] = useState<string | null>(null)
    // The selected person can be deleted while this tab stays mounted.
    const profileId = useProfile(selectedId)?.id
    const mode = useDefaultPhotoMode(profileId)

    return (
        <Screen footer={<PhotoActions profileId={profileId} mode={mode} />}>
            <Stack>
                <PageTitle title="Photo" subtitle="Take a passport photo at home" />
                <PersonPicker
                    label="Whose photo?"
                    profileId={profileId ?? null}
                    onChange={setSelectedId}
                />
                <DraftList />
                <SetupGuide mode={mode} />
            </Stack>
        </Screen>
    )
}
