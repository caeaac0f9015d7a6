import { useEffect } from "react"
import { AppState } from "react-native"
import { useServices } from "../context/ServicesContext"
import type { RootScreenProps } from "./routes"

/** Follows a time zone change on foreground, unless a screen above the tabs may hold input. */
export function useTimeZoneReload(navigation: RootScreenProps<"Tabs">["navigation"]): void {
    const { system } = useServices()

    useEffect(() => {
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active" && navigation.isFocused() && system.hasTimeZoneChanged()) {
                void system.reloadApp()
            }
        })
        return () => subscription.remove()
    }, [system, navigation])
}
