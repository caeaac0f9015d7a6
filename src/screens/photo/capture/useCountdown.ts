import { selectionAsync } from "expo-haptics"
import { useEffect, useEffectEvent, useState } from "react"
import { AccessibilityInfo } from "react-native"

const TICK_INTERVAL_MS = 1000

interface Countdown {
    /** Null while no countdown runs. */
    remainingSeconds: number | null
    startCountdown: (durationSeconds: number) => void
    cancelCountdown: () => void
}

/** Unmounting cancels the countdown. */
export function useCountdown(onFinish: () => void): Countdown {
    const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null)
    const finish = useEffectEvent(onFinish)

    useEffect(() => {
        if (remainingSeconds === null) return
        void selectionAsync()
        AccessibilityInfo.announceForAccessibility(String(remainingSeconds))
        const timeoutId = setTimeout(() => {
            setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null)
            if (remainingSeconds === 1) finish()
        }, TICK_INTERVAL_MS)
        return () => clearTimeout(timeoutId)
    }, [remainingSeconds])

    return {
        remainingSeconds,
        startCountdown: setRemainingSeconds,
        cancelCountdown: () => setRemainingSeconds(null),
    }
}
