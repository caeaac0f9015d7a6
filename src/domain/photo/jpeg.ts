import { decode } from "jpeg-js"
import { CROP_SIDE_PIXELS, PRINT_DPI } from "./geometry"
import type { RgbaImage } from "./rgbaImage"

const MARKER_PREFIX = 0xff
const MARKER = {
    startOfImage: 0xd8,
    startOfScan: 0xda,
    firstApplication: 0xe0,
    adobe: 0xee,
    lastApplication: 0xef,
    comment: 0xfe,
}
const MARKER_BYTES = 2
const SEGMENT_PAYLOAD_OFFSET = 4
const ICC_PROFILE_SIGNATURE = "ICC_PROFILE"

const DENSITY_BYTES = [PRINT_DPI >> 8, PRINT_DPI & 0xff]
const JFIF_HEADER = Uint8Array.from(
    [
        [MARKER_PREFIX, MARKER.startOfImage],
        [MARKER_PREFIX, MARKER.firstApplication],
        [0, 16], // Segment length
        [0x4a, 0x46, 0x49, 0x46, 0], // "JFIF"
        [1, 1], // Version
        [1], // Density unit: dots per inch
        DENSITY_BYTES, // Horizontal
        DENSITY_BYTES, // Vertical
        [0, 0], // No thumbnail
    ].flat(),
)

/** Throws, before decoding any pixel, when the image is larger than the 600 px crop. */
export function decodeCrop(jpeg: Uint8Array): RgbaImage {
    const image = decode(jpeg, { useTArray: true, maxResolutionInMP: CROP_SIDE_PIXELS ** 2 / 1e6 })
    if (image.width !== CROP_SIDE_PIXELS || image.height !== CROP_SIDE_PIXELS) {
        throw new Error(
            `Crop is ${image.width} x ${image.height} px; expected a side of ${CROP_SIDE_PIXELS} px`,
        )
    }
    return image
}

/** The ICC profile and the Adobe segment define the colors, so they count as image data. */
function isMetadataSegment(segment: Uint8Array): boolean {
    const marker = segment[1] ?? 0
    const signature = String.fromCharCode(
        ...segment.subarray(
            SEGMENT_PAYLOAD_OFFSET,
            SEGMENT_PAYLOAD_OFFSET + ICC_PROFILE_SIGNATURE.length,
        ),
    )
    if (marker === MARKER.adobe || signature === ICC_PROFILE_SIGNATURE) return false
    const isApplication = marker >= MARKER.firstApplication && marker <= MARKER.lastApplication
    return isApplication || marker === MARKER.comment
}

/** Returns the segments after the start marker. The last one holds all of the scan data. */
function splitSegments(jpeg: Uint8Array): Uint8Array[] {
    if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== MARKER.startOfImage) {
        throw new Error("jpeg does not begin with a start-of-image marker")
    }
    const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength)
    const segments: Uint8Array[] = []
    let offset = MARKER_BYTES
    while (jpeg[offset + 1] !== MARKER.startOfScan) {
        if (jpeg[offset] !== MARKER_PREFIX) {
            throw new Error(`jpeg has no marker at offset ${offset}`)
        }
        const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES)
        segments.push(jpeg.subarray(offset, endOffset))
        offset = endOffset
    }
    return [...segments, jpeg.subarray(offset)]
}

/**
 * Replaces all metadata with one JFIF segment that declares 300 dpi. The pixels are not encoded
 * again. `jpeg` must be upright, because its EXIF orientation is dropped.
 */
export function replaceJpegMetadata(jpeg: Uint8Array): Uint8Array {
    const parts = [
        JFIF_HEADER,
        ...splitSegments(jpeg).filter((segment) => !isMetadataSegment(segment)),
    ]
    const result = new Uint8Array(parts.reduce((byteCount, { length }) => byteCount + length, 0))
    let offset = 0
    for (const part of parts) {
        result.set(part, offset)
        offset += part.length
    }
    return result
}
