import { exceedsImportLimit, inspectImage } from "../../../src/domain/photo/imageFormat"
import { buildPng, insertExif } from "../../builders/buildImageFiles"
import { encodeWhiteJpeg } from "../../fakes/FakeCameraServices"

const JPEG = encodeWhiteJpeg({ width: 64, height: 64 })
const RGB_PNG = buildPng(8, 8, () => [255, 255, 255])
const RGBA_PNG = buildPng(8, 8, () => [0, 0, 0, 0])

test.each([
    [8064, 6048, false],
    [10_000, 10_000, false],
    [10_001, 10_000, true],
])("%d x %d px exceeds the import limit: %s", (width, height, expected) => {
    expect(exceedsImportLimit({ width, height })).toBe(expected)
})

test.each([
    ["a JPEG", JPEG],
    ["a motion photo", Buffer.concat([JPEG, Buffer.from("ftypmp42")])],
    [
        "a JPEG with padding between segments",
        Buffer.concat([JPEG.subarray(0, 2), Buffer.from([0, 0, 0xff]), JPEG.subarray(2)]),
    ],
    ["an RGB PNG", RGB_PNG],
    ["a HEIC", Buffer.from("\0\0\0\x18ftypheic")],
])("%s is complete and opaque", (_format, bytes) => {
    expect(inspectImage(bytes)).toEqual({ isTruncated: false, canBeTransparent: false })
})

test.each([
    ["an RGBA PNG", RGBA_PNG],
    ["a GIF", Buffer.from("GIF89a")],
    ["a WebP", Buffer.from("RIFF\0\0\0\0WEBPVP8X")],
])("%s can be transparent", (_format, bytes) => {
    expect(inspectImage(bytes).canBeTransparent).toBe(true)
})

test.each([
    ["a JPEG cut in its scan", JPEG.subarray(0, -10)],
    ["a JPEG cut in its header", JPEG.subarray(0, 30)],
    ["a cut JPEG with a complete thumbnail", insertExif(JPEG, 1, JPEG).subarray(0, -10)],
    ["a cut PNG", RGB_PNG.subarray(0, -16)],
])("%s is truncated", (_description, bytes) => {
    expect(inspectImage(bytes).isTruncated).toBe(true)
})
