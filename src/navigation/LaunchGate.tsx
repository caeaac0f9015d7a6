import { useFonts } from "expo-font"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { useEffect, type ReactElement } from "react"
import { FONT_SOURCES } from "../config/theme/fonts"
import { useStores } from "../context/StoresContext"
import { useStorageStatus } from "../hooks/useStorageStatus"
import { RecoveryScreen } from "../screens/recovery/RecoveryScreen"
import { loadStores } from "../store/lifecycle"
import { AppNavigation } from "./AppNavigation"

/** Keeps the splash screen up until fonts and storage have loaded, and no longer. */
export function LaunchGate(): ReactElement | null {
    const stores = useStores()
    const storageStatus = useStorageStatus()
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
    const isLoading = storageStatus === "loading" || !(areFontsLoaded || fontError)

    useEffect(() => {
        void loadStores(stores)
    }, [stores])

    useEffect(() => {
        if (!isLoading) hideSplashScreen()
    }, [isLoading])

    if (isLoading) return null
    return storageStatus === "ready" ? <AppNavigation /> : <RecoveryScreen />
}
