import type { Size } from "../../src/domain/photo/geometry"
import type { ImageFile } from "../../src/domain/photo/source"

/** A phone's 3:4 capture, at a size that a browser encodes quickly. */
export const CAPTURE_SIZE = { width: 1500, height: 2000 }

/** Scales `source` to cover a JPEG of `size` and crops the excess, as the iOS camera does. */
export async function renderCoverImage(
    source: CanvasImageSource,
    sourceSize: Size,
    size: Size = CAPTURE_SIZE,
): Promise<ImageFile> {
    const canvas = new OffscreenCanvas(size.width, size.height)
    const scale = Math.max(size.width / sourceSize.width, size.height / sourceSize.height)
    const width = sourceSize.width * scale
    const height = sourceSize.height * scale
    canvas
        .getContext("2d")
        ?.drawImage(source, (size.width - width) / 2, (size.height - height) / 2, width, height)
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.95 })
    return { uri: URL.createObjectURL(blob), ...size }
}
