import { useState } from "react"
import { useServices } from "../../../context/ServicesContext"

export type DeliveryOutcome = "saved" | "shared" | "denied" | "save_failed" | "share_failed"

export interface Delivery {
    /** The state of the latest attempt, if that was for the current file. */
    state: "saving" | "sharing" | DeliveryOutcome | undefined
    saveFile: () => void
    shareFile: () => void
}

/** Saves or shares the JPEG at `uri`, which is undefined until the file exists. */
export function useDelivery(uri: string | undefined): Delivery {
    const { photoLibrary, sharing } = useServices()
    const [attempt, setAttempt] = useState<{ uri: string; state: Delivery["state"] }>()

    function saveFile(): void {
        if (uri === undefined) return
        setAttempt({ uri, state: "saving" })
        photoLibrary.saveImage(uri).then(
            (state) => setAttempt({ uri, state }),
            () => setAttempt({ uri, state: "save_failed" }),
        )
    }

    function shareFile(): void {
        if (uri === undefined) return
        setAttempt({ uri, state: "sharing" })
        sharing.shareFile(uri, "jpeg").then(
            () => setAttempt({ uri, state: "shared" }),
            () => setAttempt({ uri, state: "share_failed" }),
        )
    }

    return { state: attempt?.uri === uri ? attempt?.state : undefined, saveFile, shareFile }
}
