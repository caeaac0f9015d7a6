import { SaveFormat } from "expo-image-manipulator"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { PixelRatio, StyleSheet } from "react-native"
import Svg, { Image as SvgImage, Rect } from "react-native-svg"
import { CAMERA_COLORS } from "../../config/theme/camera"
import type { ImageFile } from "../../domain/photo/source"
import type { FileStore } from "../files/FileStore"
import type { FlattenerProps } from "../camera/CameraServices"
import { manipulateImage } from "./manipulateImage"

/** Android's image loader downsamples anything larger, and drawing would then upscale it. */
const MAX_SIDE_PIXELS = 2048

/** Each URI is unique, because Android sends no load event for an image that it has cached. */
function createPngDataUri(base64 = ""): string {
    return `data:image/png;time=${Date.now()};base64,${base64}`
}

async function renderPngDataUri(image: ImageFile, files: FileStore): Promise<ImageFile> {
    const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(image.width, image.height))
    const { uri, width, height, base64 } = await manipulateImage(
        image.uri,
        { width: Math.floor(image.width * scale) },
        { format: SaveFormat.PNG, base64: true },
    )
    files.deleteTemporaryFile(uri)
    return { uri: createPngDataUri(base64), width, height }
}

/**
 * The manipulator cannot composite, and Android's JPEG encoder turns transparency black.
 * So the image is drawn over white, one image pixel to one device pixel, and snapshotted natively.
 */
export function SvgFlattener({
    image,
    files,
    onFlatten,
    onError,
}: FlattenerProps): ReactElement | null {
    const svgRef = useRef<Svg>(null)
    const [png, setPng] = useState<ImageFile | null>(null)

    useEffect(() => {
        renderPngDataUri(image, files).then(setPng, onError)
    }, [image, files, onError])

    if (!png) return null
    const size = { width: png.width / PixelRatio.get(), height: png.height / PixelRatio.get() }
    return (
        <Svg ref={svgRef} {...size} style={styles.canvas}>
            <Rect {...size} fill={CAMERA_COLORS.white} />
            <SvgImage
                {...size}
                href={png.uri}
                onLoad={() =>
                    svgRef.current?.toDataURL((base64) => onFlatten(createPngDataUri(base64)))
                }
            />
        </Svg>
    )
}

const styles = StyleSheet.create({
    canvas: { position: "absolute", top: 0, left: 0 },
})
