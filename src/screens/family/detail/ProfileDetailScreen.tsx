import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { useProfile } from "../../../hooks/useStoredData"
import type { RootScreenProps } from "../../../navigation/routes"
import { ExpiryHero } from "./ExpiryHero"
import { NextSteps } from "./NextSteps"
import { PassportFacts } from "./PassportFacts"
import { ReminderTimeline } from "./ReminderTimeline"
import { RenewalAdvice } from "./RenewalAdvice"

export function ProfileDetailScreen({
    navigation,
    route,
}: RootScreenProps<"ProfileDetail">): ReactElement {
    const profile = useProfile(route.params.profileId)
    // After a deletion, this screen stays mounted beneath the editor until the stack pops.
    if (!profile) return <Screen header={<ScreenHeader />}>{null}</Screen>

    return (
        <Screen
            header={
                <ScreenHeader
                    title={profile.name}
                    action={
                        <Button
                            label="Edit"
                            variant="text"
                            onPress={() =>
                                navigation.navigate("ProfileEditor", { profileId: profile.id })
                            }
                        />
                    }
                />
            }
        >
            <ExpiryHero profile={profile} />
            <RenewalAdvice profile={profile} />
            <NextSteps profile={profile} />
            <ReminderTimeline profile={profile} />
            <PassportFacts profile={profile} />
        </Screen>
    )
}
