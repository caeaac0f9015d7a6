import { decode } from "jpeg-js"
import { decodeCrop, replaceJpegMetadata } from "../../../src/domain/photo/jpeg"
import { drawImage, encodeJpeg } from "../../builders/drawPortrait"
import { containsText, insertSegment, readDensity } from "../../builders/jpegSegments"

const JFIF_END_OFFSET = 20
const DENSITY_300_DPI = { unit: "dpi", x: 300, y: 300 }

function createJpeg(width: number, height: number): Uint8Array {
    return encodeJpeg(drawImage(width, height, (x, y) => [x, y, 90]))
}

describe("replaceJpegMetadata", () => {
    const jpeg = createJpeg(32, 16)

    test("declares 300 dpi", () => {
        expect(readDensity(replaceJpegMetadata(jpeg))).toEqual(DENSITY_300_DPI)
    })

    test("declares 300 dpi in a file that had no JFIF segment", () => {
        const bareJpeg = Buffer.concat([jpeg.subarray(0, 2), jpeg.subarray(JFIF_END_OFFSET)])
        expect(readDensity(replaceJpegMetadata(bareJpeg))).toEqual(DENSITY_300_DPI)
    })

    test.each([
        ["EXIF", 0xe1, "Exif\0\0GPSLatitude iPhone"],
        ["XMP", 0xe1, "http://ns.adobe.com/xap/1.0/\0<x:xmpmeta/>"],
        ["multi-picture", 0xe2, "MPF\0index"],
        ["IPTC", 0xed, "Photoshop 3.0\0caption"],
        ["comment", 0xfe, "Taken at home"],
    ])("removes the %s segment", (_name, marker, payload) => {
        const result = replaceJpegMetadata(insertSegment(jpeg, marker, payload))
        expect(result).toEqual(replaceJpegMetadata(jpeg))
    })

    test("keeps the color profile", () => {
        const result = replaceJpegMetadata(insertSegment(jpeg, 0xe2, "ICC_PROFILE\0Display P3"))
        expect(containsText(result, "Display P3")).toBe(true)
    })

    test("leaves the pixels unchanged", () => {
        expect(decode(replaceJpegMetadata(jpeg)).data).toEqual(decode(jpeg).data)
    })

    test("rejects a file that is not a JPEG", () => {
        expect(() => replaceJpegMetadata(Buffer.from("text"))).toThrow("start-of-image")
    })

    test("rejects a file that ends before its scan data", () => {
        expect(() => replaceJpegMetadata(jpeg.subarray(0, 60))).toThrow("no marker")
    })
})

describe("decodeCrop", () => {
    test("returns the RGBA pixels of a 600 px square", () => {
        expect(decodeCrop(createJpeg(600, 600)).data.length).toBe(600 * 600 * 4)
    })

    test("refuses to decode a larger image", () => {
        expect(() => decodeCrop(createJpeg(601, 600))).toThrow("maxResolutionInMP")
    })

    test("rejects a smaller image", () => {
        expect(() => decodeCrop(createJpeg(32, 32))).toThrow("Crop is 32 x 32 px")
    })
})
