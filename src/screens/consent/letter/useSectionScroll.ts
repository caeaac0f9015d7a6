import { useRef, type RefObject } from "react"
import type { LayoutChangeEvent, ScrollView } from "react-native"
import { SPACING } from "../../../config/theme/metrics"
import { useReducedMotion } from "../../../hooks/useReducedMotion"

interface SectionScroll<Name> {
    scrollRef: RefObject<ScrollView | null>
    /** Call it from the `onLayout` of a direct child of the ScrollView. */
    recordOffset: (name: Name, event: LayoutChangeEvent) => void
    scrollToSection: (name: Name) => void
}

export function useSectionScroll<Name extends string>(): SectionScroll<Name> {
    const scrollRef = useRef<ScrollView>(null)
    const offsets = useRef(new Map<Name, number>())
    const isMotionReduced = useReducedMotion()
    return {
        scrollRef,
        recordOffset: (name, event) => offsets.current.set(name, event.nativeEvent.layout.y),
        scrollToSection: (name) =>
            scrollRef.current?.scrollTo({
                y: (offsets.current.get(name) ?? 0) - SPACING.sm,
                animated: !isMotionReduced,
            }),
    }
}
