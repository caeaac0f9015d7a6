import { decode, encode } from "jpeg-js"
import type { Rectangle, RgbaImage } from "../../src/domain/photo/rgbaImage"
import type { ImageFile } from "../../src/domain/photo/source"
import type { ImageEditor, RenderOptions } from "../../src/services/imageEditor/ImageEditor"
import { decodeBitmap, isBitmap } from "./decodeBitmap"
import type { FakeFileStore } from "./FakeFileStore"

/** Scales `region` of `source` to `width` by nearest-neighbor sampling. */
function resampleRegion(source: RgbaImage, region: Rectangle, width: number): RgbaImage {
    const scale = region.width / width
    const height = Math.round(region.height / scale)
    const sourcePixels = new Uint32Array(source.data.buffer)
    const pixels = new Uint32Array(width * height)
    for (let y = 0; y < height; y++) {
        const rowStart = ((region.y + y * scale) | 0) * source.width
        for (let x = 0; x < width; x++) {
            pixels[y * width + x] = sourcePixels[rowStart + ((region.x + x * scale) | 0)] ?? 0
        }
    }
    return { width, height, data: new Uint8Array(pixels.buffer) }
}

function rotateClockwise(source: RgbaImage, degrees: number): RgbaImage {
    if (degrees <= 0) return source
    const { width, height } = source
    const pixels = new Uint32Array(width * height)
    new Uint32Array(source.data.buffer).forEach((pixel, index) => {
        pixels[(index % width) * height + height - 1 - ((index / width) | 0)] = pixel
    })
    const rotated = { width: height, height: width, data: new Uint8Array(pixels.buffer) }
    return rotateClockwise(rotated, degrees - 90)
}

/** Crops, scales, rotates and encodes a JPEG or BMP file in JavaScript. It ignores EXIF orientation. */
export class FakeImageEditor implements ImageEditor {
    shouldFail = false
    calls: { sourceUri: string; options: RenderOptions }[] = []

    constructor(private readonly files: FakeFileStore) {}

    async renderJpeg(sourceUri: string, options: RenderOptions): Promise<ImageFile> {
        const callCount = this.calls.push({ sourceUri, options })
        if (this.shouldFail) throw new Error(`Rendering ${sourceUri} failed`)

        const bytes = await this.files.readBytes(sourceUri)
        const source = isBitmap(bytes) ? decodeBitmap(bytes) : decode(bytes, { useTArray: true })
        const { crop } = options
        const region = crop
            ? { x: crop.x, y: crop.y, width: crop.size, height: crop.size }
            : { x: 0, y: 0, width: source.width, height: source.height }
        const scaled = resampleRegion(source, region, options.width ?? region.width)
        const image = rotateClockwise(scaled, options.rotationDegrees ?? 0)
        const { data } = encode(image, options.quality * 100)
        return {
            uri: this.files.writeTemporaryFile(`render-${callCount}.jpg`, data),
            width: image.width,
            height: image.height,
        }
    }
}
