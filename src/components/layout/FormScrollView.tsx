import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from "react"
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from "react-native"

interface FormScrollViewProps extends Pick<ScrollViewProps, "children" | "contentContainerStyle"> {
    ref?: Ref<ScrollView>
}

/** Fits a field's label above the input, or its error below. */
const INPUT_MARGIN = 48

/**
 * Scrolls the focused input into view once the keyboard has reduced this view's height. Android
 * does that itself, but iOS leaves the input behind the footer or the keyboard.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null!)
    const contentRef = useRef<View>(null!)
    const viewport = useRef({ offsetY: 0, height: 0 })
    useImperativeHandle(ref, () => scrollRef.current)

    useEffect(() => {
        function revealInput(_x: number, y: number, _width: number, height: number): void {
            const bottomAlignedY = y + height + INPUT_MARGIN - viewport.current.height
            const offsetY = Math.min(bottomAlignedY, y - INPUT_MARGIN)
            if (offsetY > viewport.current.offsetY) scrollRef.current.scrollTo({ y: offsetY })
        }

        // measureLayout does not call back for an input outside this view's content.
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput),
        )
        return () => subscription.remove()
    }, [])

    return (
        <ScrollView
            ref={scrollRef}
            innerViewRef={contentRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
            onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
            {...props}
        />
    )
}
