import {
    getChroma,
    getLaplacianVariance,
    getLuma,
    getMean,
    getMedian,
    sampleRegion,
} from "./pixelStatistics"
import type { Rectangle, RgbaImage } from "./rgbaImage"

/** Left and right are as the viewer sees the photo. */
export type PhotoHint =
    | "too_dark"
    | "too_bright"
    | "dark_background"
    | "colored_background"
    | "left_side_darker"
    | "right_side_darker"
    | "blurry"

export interface PhotoMetrics {
    meanLuma: number
    backgroundLuma: number
    backgroundChroma: number
    /** The left cheek's luma over the right cheek's. */
    cheekLumaRatio: number
    sharpness: number
}

const MIN_MEAN_LUMA = 90
const MAX_MEAN_LUMA = 230
const MIN_BACKGROUND_LUMA = 170
const MAX_BACKGROUND_CHROMA = 10
const MIN_CHEEK_LUMA_RATIO = 0.75
const MIN_SHARPNESS = 40

// Regions of the 600 px crop, in which the head is centered between y = 60 and y = 416.
const BACKGROUND_STRIPS: Rectangle[] = [
    { x: 10, y: 10, width: 70, height: 200 },
    { x: 520, y: 10, width: 70, height: 200 },
]
const LEFT_CHEEK: Rectangle = { x: 230, y: 280, width: 36, height: 40 }
const RIGHT_CHEEK: Rectangle = { ...LEFT_CHEEK, x: 334 }
const FACE: Rectangle = { x: 215, y: 195, width: 170, height: 190 }

/** Means and medians read one pixel in nine. */
const SAMPLE_STRIDE = 3

export function measurePhoto(crop: RgbaImage): PhotoMetrics {
    const sampleLuma = (region: Rectangle): number[] =>
        sampleRegion(crop, region, getLuma, SAMPLE_STRIDE)
    const sampleChroma = (region: Rectangle): number[] =>
        sampleRegion(crop, region, getChroma, SAMPLE_STRIDE)

    return {
        meanLuma: getMean(sampleLuma({ x: 0, y: 0, width: crop.width, height: crop.height })),
        backgroundLuma: getMedian(BACKGROUND_STRIPS.flatMap(sampleLuma)),
        backgroundChroma: getMedian(BACKGROUND_STRIPS.flatMap(sampleChroma)),
        cheekLumaRatio: getMedian(sampleLuma(LEFT_CHEEK)) / getMedian(sampleLuma(RIGHT_CHEEK)),
        sharpness: getLaplacianVariance(crop, FACE),
    }
}

/** `crop` is the 600 x 600 px crop. No threshold applies to the absolute luma of the skin. */
export function getPhotoHints(crop: RgbaImage): { meanLuma: number; hints: PhotoHint[] } {
    const { meanLuma, backgroundLuma, backgroundChroma, cheekLumaRatio, sharpness } =
        measurePhoto(crop)
    const hints: PhotoHint[] = []
    if (meanLuma < MIN_MEAN_LUMA) hints.push("too_dark")
    if (meanLuma > MAX_MEAN_LUMA) hints.push("too_bright")
    if (backgroundLuma < MIN_BACKGROUND_LUMA) hints.push("dark_background")
    if (backgroundChroma > MAX_BACKGROUND_CHROMA) hints.push("colored_background")
    if (cheekLumaRatio < MIN_CHEEK_LUMA_RATIO) hints.push("left_side_darker")
    if (cheekLumaRatio > 1 / MIN_CHEEK_LUMA_RATIO) hints.push("right_side_darker")
    if (sharpness < MIN_SHARPNESS) hints.push("blurry")
    return { meanLuma, hints }
}
