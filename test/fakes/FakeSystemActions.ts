import type { Settings } from "../../src/domain/settings"
import type { SystemActions } from "../../src/services/system/SystemActions"

export class FakeSystemActions implements SystemActions {
    clipboardText = ""
    canDial = true
    dialedNumbers: string[] = []
    settingsOpenCount = 0
    appearance: Settings["appearance"] = "system"
    isTimeZoneChanged = false
    reloadCount = 0

    async copyText(text: string): Promise<void> {
        this.clipboardText = text
    }

    async dialNumber(phoneNumber: string): Promise<void> {
        if (!this.canDial) throw new Error(`No app can open tel:${phoneNumber}`)
        this.dialedNumbers.push(phoneNumber)
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount += 1
    }

    setAppearance(appearance: Settings["appearance"]): void {
        this.appearance = appearance
    }

    hasTimeZoneChanged(): boolean {
        return this.isTimeZoneChanged
    }

    async reloadApp(): Promise<void> {
        this.reloadCount += 1
    }
}
