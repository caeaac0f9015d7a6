import { crc32, deflateSync } from "node:zlib"

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a])
const EXIF_ORIENTATION_TAG = 0x0112

function buildPngChunk(type: string, data: Uint8Array) {
    const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)])
    chunk.writeUInt32BE(data.length)
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
    return chunk
}

/** Every pixel is `getPixel(x, y)`: three channels for RGB, or four for RGBA. */
export function buildPng(
    width: number,
    height: number,
    getPixel: (x: number, y: number) => number[],
) {
    const channelCount = getPixel(0, 0).length
    const header = Buffer.alloc(13)
    header.writeUInt32BE(width, 0)
    header.writeUInt32BE(height, 4)
    header.set([8, channelCount === 4 ? 6 : 2], 8)
    const rowLength = 1 + width * channelCount
    const rows = Buffer.alloc(rowLength * height)
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++)
            rows.set(getPixel(x, y), y * rowLength + 1 + x * channelCount)
    }
    return Buffer.concat([
        PNG_SIGNATURE,
        buildPngChunk("IHDR", header),
        buildPngChunk("IDAT", deflateSync(rows)),
        buildPngChunk("IEND", Buffer.alloc(0)),
    ])
}

/** Inserts an EXIF segment that holds `orientation`, followed by `payload`. */
export function insertExif(
    jpeg: Uint8Array,
    orientation: number,
    payload: Uint8Array = Buffer.alloc(0),
) {
    const directory = Buffer.alloc(18)
    directory.writeUInt16BE(1, 0)
    directory.writeUInt16BE(EXIF_ORIENTATION_TAG, 2)
    directory.writeUInt16BE(3, 4)
    directory.writeUInt32BE(1, 6)
    directory.writeUInt16BE(orientation, 10)
    const content = Buffer.concat([Buffer.from("Exif\0\0MM\0*\0\0\0\x08"), directory, payload])
    const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0])
    segmentHeader.writeUInt16BE(content.length + 2, 2)
    return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, content, jpeg.subarray(2)])
}
