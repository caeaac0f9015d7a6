import { useCallback, useSyncExternalStore } from "react"
import { useStores } from "../context/StoresContext"
import { COLLECTION_NAMES } from "../store/createStores"

export function useStorageStatus(): "loading" | "ready" | "failed" {
    const stores = useStores()
    const subscribe = useCallback(
        (listener: () => void) => {
            const unsubscribers = COLLECTION_NAMES.map((name) =>
                stores[name].store.subscribe(listener),
            )
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
        },
        [stores],
    )

    return useSyncExternalStore(subscribe, () => {
        const statuses = COLLECTION_NAMES.map((name) => stores[name].store.getState().status)
        if (statuses.includes("loading")) return "loading"
        return statuses.every((status) => status === "ready") ? "ready" : "failed"
    })
}
