import type { Size } from "./geometry"
import { isJpeg, MARKER, MARKER_PREFIX, readAscii, splitJpeg } from "./jpegSegments"

export const MAX_IMPORT_MEGAPIXELS = 100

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

function hasJpegEndMarker(jpeg: Uint8Array): boolean {
    // Only the scan is searched, because an EXIF thumbnail has an end marker of its own.
    const { scan } = splitJpeg(jpeg)
    // The marker need not be last: a motion photo has a video after it.
    let offset = scan.lastIndexOf(MARKER.endOfImage)
    while (offset > 0 && scan[offset - 1] !== MARKER_PREFIX) {
        offset = scan.lastIndexOf(MARKER.endOfImage, offset - 1)
    }
    return offset > 0
}

function inspectPng(bytes: Uint8Array): ImageInspection {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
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
    if (isJpeg(bytes)) return { isTruncated: !hasJpegEndMarker(bytes), canBeTransparent: false }
    if (readAscii(bytes, 1, 3) === "PNG") return inspectPng(bytes)
    const isGifOrWebp = readAscii(bytes, 0, 3) === "GIF" || readAscii(bytes, 8, 4) === "WEBP"
    return { isTruncated: false, canBeTransparent: isGifOrWebp }
}
