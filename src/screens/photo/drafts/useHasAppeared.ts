import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"

const ENTRANCE_DURATION_MS = 400

/** True from the end of the screen's entrance until it loses focus. Gates blocking work. */
export function useHasAppeared(): boolean {
    const [hasAppeared, setHasAppeared] = useState(false)
    useFocusEffect(
        useCallback(() => {
            const timer = setTimeout(() => setHasAppeared(true), ENTRANCE_DURATION_MS)
            return () => {
                clearTimeout(timer)
                setHasAppeared(false)
            }
        }, []),
    )
    return hasAppeared
}
