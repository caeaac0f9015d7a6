import { RGBA_PIXEL_BYTES, type Rectangle, type RgbaImage } from "./rgbaImage"

// ITU-R BT.601, full range.
const RED_WEIGHT = 0.299
const GREEN_WEIGHT = 0.587
const BLUE_WEIGHT = 0.114
const BLUE_DIFFERENCE_SCALE = 0.564
const RED_DIFFERENCE_SCALE = 0.713

type PixelMeasure = (red: number, green: number, blue: number) => number

export function getLuma(red: number, green: number, blue: number): number {
    return RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue
}

/** The distance from gray in the Cb-Cr plane. */
export function getChroma(red: number, green: number, blue: number): number {
    const luma = getLuma(red, green, blue)
    return Math.hypot(BLUE_DIFFERENCE_SCALE * (blue - luma), RED_DIFFERENCE_SCALE * (red - luma))
}

/** Returns `measure` of every `stride`-th pixel of every `stride`-th row of `region`. */
export function sampleRegion(
    { width, data }: RgbaImage,
    region: Rectangle,
    measure: PixelMeasure,
    stride: number,
): number[] {
    const samples: number[] = []
    for (let y = region.y; y < region.y + region.height; y += stride) {
        for (let x = region.x; x < region.x + region.width; x += stride) {
            const offset = (y * width + x) * RGBA_PIXEL_BYTES
            samples.push(measure(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0))
        }
    }
    return samples
}

export function getMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length
}

export function getMedian(values: number[]): number {
    return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? NaN
}

/** The variance of the four-neighbor Laplacian of the luma in `region`. */
export function getLaplacianVariance(image: RgbaImage, region: Rectangle): number {
    const { width, height } = region
    const lumas = sampleRegion(image, region, getLuma, 1)
    let sum = 0
    let squareSum = 0
    for (let y = 1; y < height - 1; y++) {
        for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
            const horizontalSum = (lumas[index - 1] ?? 0) + (lumas[index + 1] ?? 0)
            const verticalSum = (lumas[index - width] ?? 0) + (lumas[index + width] ?? 0)
            const laplacian = horizontalSum + verticalSum - 4 * (lumas[index] ?? 0)
            sum += laplacian
            squareSum += laplacian * laplacian
        }
    }
    const sampleCount = (width - 2) * (height - 2)
    return squareSum / sampleCount - (sum / sampleCount) ** 2
}
