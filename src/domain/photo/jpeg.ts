import { decode } from "jpeg-js"
import { CROP_SIDE_PIXELS, PRINT_DPI } from "./geometry"
import {
    isJpeg,
    MARKER,
    MARKER_PREFIX,
    readAscii,
    SEGMENT_HEADER_BYTES,
    splitJpeg,
} from "./jpegSegments"
import type { RgbaImage } from "./rgbaImage"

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

function isColorProfile(segment: Uint8Array): boolean {
    const signature = readAscii(segment, SEGMENT_HEADER_BYTES, ICC_PROFILE_SIGNATURE.length)
    return signature === ICC_PROFILE_SIGNATURE
}

/** The Adobe segment names the scan's color transform, so decoding needs it. */
function isNeededForDecoding(segment: Uint8Array): boolean {
    const marker = segment[1] ?? 0
    const isApplication = marker >= MARKER.firstApplication && marker <= MARKER.lastApplication
    return marker === MARKER.adobe || (!isApplication && marker !== MARKER.comment)
}

/**
 * Replaces all metadata with a JFIF segment that declares 300 dpi and the color profile of the JPEG
 * `profileSource`. The pixels are not encoded again. `jpeg` must be upright, because its EXIF
 * orientation is dropped.
 */
export function replaceJpegMetadata(jpeg: Uint8Array, profileSource = jpeg): Uint8Array {
    if (!isJpeg(jpeg)) throw new Error("jpeg does not begin with a start-of-image marker")
    const { segments, scan } = splitJpeg(jpeg)
    if (scan.length === 0) throw new Error("jpeg has no marker for a start of scan")
    const parts = [
        JFIF_HEADER,
        ...splitJpeg(profileSource).segments.filter(isColorProfile),
        ...segments.filter(isNeededForDecoding),
        scan,
    ]
    const result = new Uint8Array(parts.reduce((byteCount, { length }) => byteCount + length, 0))
    let offset = 0
    for (const part of parts) {
        result.set(part, offset)
        offset += part.length
    }
    return result
}
