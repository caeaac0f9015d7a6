import { expoSystemActions } from "../../src/services/system/expoSystemActions"
import type { SystemActions } from "../../src/services/system/SystemActions"

function describeAction(description: string): Promise<void> {
    return Promise.resolve(window.alert(`A phone would now ${description}.`))
}

export const browserSystemActions: SystemActions = {
    ...expoSystemActions,
    dialNumber: (phoneNumber) => describeAction(`dial ${phoneNumber}`),
    openSettings: () => describeAction("open its settings for RenewBy"),
    setAppearance(appearance) {
        document.documentElement.style.colorScheme =
            appearance === "system" ? "light dark" : appearance
    },
}
