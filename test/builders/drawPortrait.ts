import { encode } from "jpeg-js"
import { RGBA_PIXEL_BYTES, type RgbaImage } from "../../src/domain/photo/rgbaImage"

export type Rgb = [number, number, number]

interface PortraitOptions {
    background?: Rgb
    skin?: Rgb
    hair?: Rgb
    shirt?: Rgb
}

const SIDE = 600

/** Returns an opaque image whose colors come from `getColor`. */
export function drawImage(
    width: number,
    height: number,
    getColor: (x: number, y: number) => number[],
): RgbaImage {
    const data = new Uint8ClampedArray(width * height * RGBA_PIXEL_BYTES).fill(255)
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) data.set(getColor(x, y), (y * width + x) * RGBA_PIXEL_BYTES)
    }
    return { width, height, data }
}

export function getPixel({ width, data }: RgbaImage, x: number, y: number): Rgb {
    const offset = (y * width + x) * RGBA_PIXEL_BYTES
    return [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0]
}

/** A correctly framed and evenly lit 600 px crop. */
export function drawPortrait({
    background = [245, 245, 241],
    skin = [198, 139, 97],
    hair = [46, 35, 32],
    shirt = [63, 99, 128],
}: PortraitOptions = {}): RgbaImage {
    // Topmost first: color, center x, center y, horizontal radius, vertical radius.
    const ellipses: [Rgb, number, number, number, number][] = [
        [[30, 22, 20], 252, 240, 11, 11],
        [[30, 22, 20], 348, 240, 11, 11],
        [[240, 240, 240], 252, 240, 26, 12],
        [[240, 240, 240], 348, 240, 26, 12],
        [[110, 50, 45], 300, 352, 36, 6],
        [skin, 300, 270, 118, 146],
        [hair, 300, 200, 134, 140],
        [skin, 300, 430, 58, 80],
        [shirt, 300, 620, 270, 160],
    ]
    return drawImage(SIDE, SIDE, (x, y) => {
        const ellipse = ellipses.find(
            (shape) => ((x - shape[1]) / shape[3]) ** 2 + ((y - shape[2]) / shape[4]) ** 2 <= 1,
        )
        return ellipse?.[0] ?? background
    })
}

/** Multiplies the channels of each pixel by the gains that `getGains` returns for its column. */
export function applyGains(image: RgbaImage, getGains: (x: number) => Rgb): RgbaImage {
    return drawImage(image.width, image.height, (x, y) => {
        const [red, green, blue] = getPixel(image, x, y)
        const [redGain, greenGain, blueGain] = getGains(x)
        return [red * redGain, green * greenGain, blue * blueGain]
    })
}

/** A Gaussian blur with a standard deviation of `sigma` pixels. */
export function blurImage(image: RgbaImage, sigma: number): RgbaImage {
    const radius = Math.ceil(3 * sigma)
    const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
        Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
    )
    const weightSum = weights.reduce((sum, weight) => sum + weight)

    function blurRowsAndTranspose(source: RgbaImage): RgbaImage {
        const lastColumn = source.width - 1
        return drawImage(source.height, source.width, (row, column) => {
            const color: Rgb = [0, 0, 0]
            weights.forEach((weight, index) => {
                const x = column + index - radius
                const pixel = getPixel(source, x < 0 ? 0 : x > lastColumn ? lastColumn : x, row)
                color[0] += (pixel[0] * weight) / weightSum
                color[1] += (pixel[1] * weight) / weightSum
                color[2] += (pixel[2] * weight) / weightSum
            })
            return color
        })
    }

    return blurRowsAndTranspose(blurRowsAndTranspose(image))
}

export function encodeJpeg(image: RgbaImage, quality = 95): Uint8Array {
    return new Uint8Array(encode(image, quality).data)
}
