import type { Settings } from "../../domain/settings"

export interface SystemActions {
    copyText: (text: string) => Promise<void>
    /** `phoneNumber` is in E.164 format. Rejects on a device that cannot dial. */
    dialNumber: (phoneNumber: string) => Promise<void>
    openSettings: () => Promise<void>
    /** Applies the theme to native views: dialogs, the share sheet and the keyboard. */
    setAppearance: (appearance: Settings["appearance"]) => void
    /** Hermes caches the time zone, so `Date` keeps the previous one until `reloadApp`. */
    hasTimeZoneChanged: () => boolean
    reloadApp: () => Promise<void>
}
