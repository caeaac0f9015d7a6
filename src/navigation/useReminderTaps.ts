import { useEffect } from "react"
import { useServices } from "../context/ServicesContext"
import { useStores } from "../context/StoresContext"
import type { RootScreenProps } from "./routes"

/** Opens the profile of a tapped reminder, or Family when that profile no longer exists. */
export function useReminderTaps(navigation: RootScreenProps<"Tabs">["navigation"]): void {
    const { notifications } = useServices()
    const { profiles } = useStores()

    useEffect(
        () =>
            notifications.subscribeToTaps((profileId) => {
                if (profiles.getData().some(({ id }) => id === profileId)) {
                    navigation.navigate("ProfileDetail", { profileId })
                } else {
                    navigation.navigate("Tabs", { screen: "Family" }, { pop: true })
                }
            }),
        [notifications, profiles, navigation],
    )
}
