import { setStringAsync } from "expo-clipboard"
import { openSettings, openURL } from "expo-linking"
import { Appearance } from "react-native"
import type { SystemActions } from "./SystemActions"

export const expoSystemActions: SystemActions = {
    async copyText(text) {
        await setStringAsync(text)
    },
    async dialNumber(phoneNumber) {
        await openURL(`tel:${phoneNumber}`)
    },
    openSettings,
    setAppearance: (appearance) =>
        Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
}
