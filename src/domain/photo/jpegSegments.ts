export const MARKER_PREFIX = 0xff
export const MARKER = {
    startOfImage: 0xd8,
    endOfImage: 0xd9,
    startOfScan: 0xda,
    firstApplication: 0xe0,
    adobe: 0xee,
    lastApplication: 0xef,
    comment: 0xfe,
}
const MARKER_BYTES = 2
/** The marker and the length field. */
export const SEGMENT_HEADER_BYTES = 4

export function isJpeg(bytes: Uint8Array): boolean {
    return bytes[0] === MARKER_PREFIX && bytes[1] === MARKER.startOfImage
}

export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
    return String.fromCharCode(...bytes.subarray(offset, offset + length))
}

/** `scan` runs from the first start-of-scan marker to the end. It is empty without that marker. */
export function splitJpeg(jpeg: Uint8Array): { segments: Uint8Array[]; scan: Uint8Array } {
    const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength)
    const segments: Uint8Array[] = []
    let offset = MARKER_BYTES
    while (offset + SEGMENT_HEADER_BYTES <= jpeg.length) {
        const marker = jpeg[offset + 1]
        const isPadding = jpeg[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX
        if (isPadding) {
            offset++
            continue
        }
        if (marker === MARKER.startOfScan) return { segments, scan: jpeg.subarray(offset) }
        const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES)
        segments.push(jpeg.subarray(offset, endOffset))
        offset = endOffset
    }
    return { segments, scan: new Uint8Array() }
}
