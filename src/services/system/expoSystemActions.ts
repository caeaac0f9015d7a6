import { reloadAppAsync } from "expo"
import { setStringAsync } from "expo-clipboard"
import { openSettings, openURL } from "expo-linking"
import { getCalendars } from "expo-localization"
import { Appearance } from "react-native"
import type { SystemActions } from "./SystemActions"

const launchTimeZone = getCalendars()[0].timeZone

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
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    reloadApp: reloadAppAsync,
}
