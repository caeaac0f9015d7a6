import { useState, type ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { EmptyState } from "../../../components/feedback/EmptyState"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { useStores } from "../../../context/StoresContext"
import { MAX_PROFILE_COUNT } from "../../../domain/profile"
import type { RootScreenProps } from "../../../navigation/routes"
import { FamilyIllustration } from "../FamilyIllustration"
import { ProfileForm } from "./ProfileForm"

export function ProfileEditorScreen({
    navigation,
    route,
}: RootScreenProps<"ProfileEditor">): ReactElement {
    // A snapshot keeps the screen unchanged while it closes after a save or a deletion.
    const [profiles] = useState(useStores().profiles.getData)
    const profile = profiles.find(({ id }) => id === route.params.profileId)

    if (profile || profiles.length < MAX_PROFILE_COUNT) return <ProfileForm profile={profile} />
    return (
        <Screen
            header={<ScreenHeader title="Add a traveller" leading="close" />}
            footer={<Button label="Back to the list" onPress={() => navigation.goBack()} />}
        >
            <EmptyState
                illustration={<FamilyIllustration />}
                title="Your list is full"
                message={`RenewBy keeps up to ${MAX_PROFILE_COUNT} people. Delete someone to add another.`}
            />
        </Screen>
    )
}
