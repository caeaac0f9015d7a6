import { RGBA_PIXEL_BYTES, type Rectangle, type RgbaImage } from "./rgbaImage"

const FILE_HEADER_BYTES = 14
const INFO_HEADER_BYTES = 40
const HEADER_BYTES = FILE_HEADER_BYTES + INFO_HEADER_BYTES
const PIXEL_BYTES = 3
const ROW_ALIGNMENT_BYTES = 4
const WHITE = 255
const BLACK = 0

function convertToBgr({ width, height, data }: RgbaImage): Uint8Array {
    const bgr = new Uint8Array(width * height * PIXEL_BYTES)
    const byteCount = bgr.length
    for (let source = 0, target = 0; target < byteCount; source += RGBA_PIXEL_BYTES) {
        bgr[target++] = data[source + 2] ?? 0
        bgr[target++] = data[source + 1] ?? 0
        bgr[target++] = data[source] ?? 0
    }
    return bgr
}

/** An uncompressed 24-bit BMP file, initially white. Drawing must stay inside its bounds. */
export class Bitmap {
    readonly bytes: Uint8Array
    private readonly rowBytes: number
    private readonly height: number

    constructor(width: number, height: number) {
        this.height = height
        this.rowBytes = Math.ceil((width * PIXEL_BYTES) / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES
        this.bytes = new Uint8Array(HEADER_BYTES + this.rowBytes * height).fill(WHITE, HEADER_BYTES)

        const header = new DataView(this.bytes.buffer)
        header.setUint16(0, 0x424d) // "BM"
        header.setUint32(2, this.bytes.length, true)
        header.setUint32(10, HEADER_BYTES, true) // Offset of the pixels
        header.setUint32(14, INFO_HEADER_BYTES, true)
        header.setInt32(18, width, true)
        header.setInt32(22, height, true)
        header.setUint16(26, 1, true) // Plane count
        header.setUint16(28, PIXEL_BYTES * 8, true)
    }

    fillBlack({ x, y, width, height }: Rectangle): void {
        for (let row = y; row < y + height; row++) {
            this.bytes.fill(BLACK, this.getOffset(x, row), this.getOffset(x + width, row))
        }
    }

    /** Converts `image` once, then copies whole rows to each of `positions`. */
    drawCopies(image: RgbaImage, positions: { x: number; y: number }[]): void {
        const bgr = convertToBgr(image)
        const imageRowBytes = image.width * PIXEL_BYTES
        for (let row = 0; row < image.height; row++) {
            const pixels = bgr.subarray(row * imageRowBytes, (row + 1) * imageRowBytes)
            for (const { x, y } of positions) this.bytes.set(pixels, this.getOffset(x, y + row))
        }
    }

    /** BMP stores its rows bottom to top. */
    private getOffset(x: number, y: number): number {
        return HEADER_BYTES + (this.height - 1 - y) * this.rowBytes + x * PIXEL_BYTES
    }
}
