import { RGBA_PIXEL_BYTES, type RgbaImage } from "../../src/domain/photo/rgbaImage"

export function isBitmap(bytes: Uint8Array): boolean {
    return String.fromCharCode(...bytes.subarray(0, 2)) === "BM"
}

/** Decodes an uncompressed, bottom-up, 24-bit BMP file. */
export function decodeBitmap(bytes: Uint8Array): RgbaImage {
    const header = new DataView(bytes.buffer, bytes.byteOffset)
    const pixelOffset = header.getUint32(10, true)
    const width = header.getInt32(18, true)
    const height = header.getInt32(22, true)
    const rowBytes = Math.ceil((width * 3) / 4) * 4
    const data = new Uint8Array(width * height * RGBA_PIXEL_BYTES).fill(255)
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const source = pixelOffset + (height - 1 - y) * rowBytes + x * 3
            const target = (y * width + x) * RGBA_PIXEL_BYTES
            data[target] = bytes[source + 2] ?? 0
            data[target + 1] = bytes[source + 1] ?? 0
            data[target + 2] = bytes[source] ?? 0
        }
    }
    return { width, height, data }
}
