import type { Size } from "./geometry"

export const MAX_IMPORT_MEGAPIXELS = 100

const JPEG_MARKER = { prefix: 0xff, startOfImage: 0xd8, startOfScan: 0xda, endOfImage: 0xd9 }
const PNG_SIGNATURE_LENGTH = 8
/** The length, type and checksum fields. */
const PNG_CHUNK_OVERHEAD = 12
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_ALPHA_FLAG = 4

interface ImageInspection {
    isTruncated: boolean
    canBeTransparent: boolean
}

export function exceedsImportLimit({ width, height }: Size): boolean {
    return width * height > MAX_IMPORT_MEGAPIXELS * 1_000_000
}

function readAscii(bytes: Uint8Array, offset: number, length: number): string {
    return String.fromCharCode(...bytes.subarray(offset, offset + length))
}

function createView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

function hasJpegEndMarker(bytes: Uint8Array): boolean {
    const view = createView(bytes)
    // The header segments are skipped, because an EXIF thumbnail has an end marker of its own.
    let scanOffset = 2
    while (scanOffset + 4 <= bytes.length && bytes[scanOffset + 1] !== JPEG_MARKER.startOfScan) {
        const isFillByte = bytes[scanOffset + 1] === JPEG_MARKER.prefix
        scanOffset += isFillByte ? 1 : 2 + view.getUint16(scanOffset + 2)
    }
    // A motion photo has a video after the marker.
    let offset = bytes.lastIndexOf(JPEG_MARKER.endOfImage)
    while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER.prefix) {
        offset = bytes.lastIndexOf(JPEG_MARKER.endOfImage, offset - 1)
    }
    return offset > scanOffset
}

function inspectPng(bytes: Uint8Array): ImageInspection {
    const view = createView(bytes)
    const chunkTypes = new Set<string>()
    let offset = PNG_SIGNATURE_LENGTH
    while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
        chunkTypes.add(readAscii(bytes, offset + 4, 4))
        offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset)
    }
    const hasAlphaChannel = ((bytes[PNG_COLOR_TYPE_OFFSET] ?? 0) & PNG_ALPHA_FLAG) !== 0
    return {
        isTruncated: !chunkTypes.has("IEND"),
        canBeTransparent: hasAlphaChannel || chunkTypes.has("tRNS"),
    }
}

/**
 * Reads the file's structure without decoding a pixel. Native decoders accept a truncated JPEG or
 * PNG and fill in the missing rows, so they cannot be relied on to refuse one.
 */
export function inspectImage(bytes: Uint8Array): ImageInspection {
    if (bytes[0] === JPEG_MARKER.prefix && bytes[1] === JPEG_MARKER.startOfImage) {
        return { isTruncated: !hasJpegEndMarker(bytes), canBeTransparent: false }
    }
    if (readAscii(bytes, 1, 3) === "PNG") return inspectPng(bytes)
    const isGifOrWebp = readAscii(bytes, 0, 3) === "GIF" || readAscii(bytes, 8, 4) === "WEBP"
    return { isTruncated: false, canBeTransparent: isGifOrWebp }
}
