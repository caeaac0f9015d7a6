import { useEffect, useState } from "react"
import { Animated, Easing } from "react-native"
import { ANIMATION_DURATION_MS } from "../config/theme/metrics"
import { useReducedMotion } from "./useReducedMotion"

/** Animates from 0 to 1 after mount. With reduced motion, it jumps to 1. */
export function useEntranceProgress(): Animated.Value {
    const [progress] = useState(() => new Animated.Value(0))
    const isReducedMotion = useReducedMotion()
    useEffect(() => {
        const animation = Animated.timing(progress, {
            toValue: 1,
            duration: isReducedMotion ? 0 : ANIMATION_DURATION_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        })
        animation.start()
        return () => animation.stop()
    }, [progress, isReducedMotion])
    return progress
}
