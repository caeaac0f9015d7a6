import { useEffect, useRef, type ReactElement, type RefObject } from "react"
import {
    Keyboard,
    ScrollView,
    StyleSheet,
    TextInput,
    View,
    type ScrollViewProps,
} from "react-native"

interface FormScrollViewProps extends Pick<ScrollViewProps, "children" | "contentContainerStyle"> {
    ref?: RefObject<ScrollView | null>
}

/** Fits a field's label above the input, or its error below. */
const INPUT_MARGIN = 48

/**
 * Scrolls the focused input into view once the keyboard has reduced this view's height. Android
 * does that itself, but iOS can leave the input behind the footer or the keyboard.
 */
export function FormScrollView({
    ref,
    children,
    contentContainerStyle,
}: FormScrollViewProps): ReactElement {
    const defaultRef = useRef<ScrollView>(null)
    const scrollRef = ref ?? defaultRef
    const contentRef = useRef<View>(null)
    const viewport = useRef({ offsetY: 0, height: 0 })

    useEffect(() => {
        function revealInput(_x: number, y: number, _width: number, height: number): void {
            const bottomAlignedY = y + height + INPUT_MARGIN - viewport.current.height
            const offsetY = Math.min(bottomAlignedY, y - INPUT_MARGIN)
            if (offsetY > viewport.current.offsetY) scrollRef.current?.scrollTo({ y: offsetY })
        }

        const subscription = Keyboard.addListener("keyboardDidShow", () => {
            if (!contentRef.current) return
            // measureLayout does not call back for an input outside the content.
            TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput)
        })
        return () => subscription.remove()
    }, [scrollRef])

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.container}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
            onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
        >
            <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
                {children}
            </View>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
})
