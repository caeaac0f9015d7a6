import { useState } from "react"
import { useWindowDimensions, type LayoutChangeEvent } from "react-native"
import type { Size } from "../domain/photo/geometry"

/** Returns a view's size and its onLayout handler. The size is the window's until the first layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
    const windowSize = useWindowDimensions()
    const [size, setSize] = useState<Size | null>(null)
    return [size ?? windowSize, ({ nativeEvent }) => setSize(nativeEvent.layout)]
}
