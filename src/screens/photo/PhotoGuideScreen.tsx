import type { ReactElement } from "react"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import type { RootScreenProps } from "../../navigation/routes"
import { PhotoActions } from "./guide/PhotoActions"
import { SetupGuide } from "./guide/SetupGuide"
import { useDefaultPhotoMode } from "./useDefaultPhotoMode"
import { usePhotoTitle } from "./usePhotoTitle"

export function PhotoGuideScreen({ route }: RootScreenProps<"PhotoGuide">): ReactElement {
    const { profileId } = route.params
    const title = usePhotoTitle(profileId)
    const mode = useDefaultPhotoMode(profileId)
    return (
        <Screen
            header={<ScreenHeader title={title} />}
            footer={<PhotoActions profileId={profileId} mode={mode} />}
        >
            <PageTitle title="Set up the shot" subtitle="The camera then helps you frame it" />
            <SetupGuide mode={mode} />
        </Screen>
    )
}
