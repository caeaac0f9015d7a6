import type { ReactElement } from "react"
import { Image, StyleSheet } from "react-native"
import type { ImageFile } from "../../../domain/photo/source"
import type { Viewport } from "../../../domain/photo/viewport"

interface PlacedImageProps {
    image: ImageFile
    viewport: Viewport
    /** The laid-out scale. A transform covers the rest, because a new layout decodes the file again. */
    layoutScale?: number
}

export function PlacedImage({
    image,
    viewport: { scale, offsetX, offsetY },
    layoutScale = scale,
}: PlacedImageProps): ReactElement {
    const layout = { width: image.width * layoutScale, height: image.height * layoutScale }
    const transform = [
        { translateX: offsetX },
        { translateY: offsetY },
        { scale: scale / layoutScale },
    ]
    return (
        <Image
            aria-hidden
            source={{ uri: image.uri }}
            accessibilityIgnoresInvertColors
            style={[styles.image, layout, { transform }]}
        />
    )
}

const styles = StyleSheet.create({
    image: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" },
})
