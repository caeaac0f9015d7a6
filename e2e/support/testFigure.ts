import type { Page } from "@playwright/test"
import { decode, encode } from "jpeg-js"
import type { PhotoDraft } from "../../src/domain/photo/draft"
import { getInitialLandmarks } from "../../src/domain/photo/framing"
import type { Landmarks, Size } from "../../src/domain/photo/geometry"
import type { RgbaImage } from "../../src/domain/photo/rgbaImage"
import { press } from "./fixtures"

type GetPixel = (x: number, y: number) => number[]

const HEAD_COLOR = [0, 0, 255, 255]
const MARKER_COLOR = [255, 0, 0, 255]
const WHITE = [255, 255, 255, 255]

/** A blue oval head with a red marker beside its upper left, which reveals a flip or a rotation. */
export function createFigure({ crownY, chinY, centerX }: Landmarks, background = WHITE): GetPixel {
    const radiusY = (chinY - crownY) / 2
    return (x, y) => {
        const offsetX = (x - centerX) / radiusY
        const offsetY = (y - crownY) / radiusY - 1
        if (Math.hypot(offsetX / 0.75, offsetY) <= 1) return HEAD_COLOR
        return Math.hypot(offsetX + 1.2, offsetY + 0.7) <= 0.15 ? MARKER_COLOR : background
    }
}

export function encodeJpeg(width: number, height: number, getPixel: GetPixel) {
    const data = new Uint8Array(width * height * 4)
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) data.set(getPixel(x, y), (y * width + x) * 4)
    }
    return encode({ width, height, data }, 90).data
}

/** A JPEG with a head on an import's initial lines. The browser encodes it, because jpeg-js is slow. */
export async function drawCenteredHead(page: Page, size: Size) {
    const base64 = await page.evaluate(
        ({ width, height, crownY, chinY, centerX }) => {
            const canvas = Object.assign(document.createElement("canvas"), { width, height })
            const context = canvas.getContext("2d")
            if (!context) throw new Error(`No 2d context for a ${width} x ${height} px canvas`)
            const radiusY = (chinY - crownY) / 2
            context.fillStyle = "white"
            context.fillRect(0, 0, width, height)
            context.fillStyle = "blue"
            context.ellipse(centerX, crownY + radiusY, radiusY * 0.75, radiusY, 0, 0, 2 * Math.PI)
            context.fill()
            return canvas.toDataURL("image/jpeg").split(",")[1]
        },
        { ...size, ...getInitialLandmarks("import", size) },
    )
    return Buffer.from(base64, "base64")
}

function findBounds({ width, height, data }: RgbaImage, color: number[]) {
    const bounds = { left: width, top: height, right: 0, bottom: 0 }
    for (let index = 0; index < width * height; index++) {
        if (color.some((value, channel) => Math.abs(data[index * 4 + channel] - value) > 127))
            continue
        const x = index % width
        const y = Math.floor(index / width)
        bounds.left = Math.min(bounds.left, x)
        bounds.top = Math.min(bounds.top, y)
        bounds.right = Math.max(bounds.right, x + 1)
        bounds.bottom = Math.max(bounds.bottom, y + 1)
    }
    return bounds
}

export function measureFigure(jpeg: Buffer) {
    const image = decode(jpeg, { useTArray: true })
    const head = findBounds(image, HEAD_COLOR)
    const marker = findBounds(image, MARKER_COLOR)
    return {
        crownY: head.top,
        chinY: head.bottom,
        centerX: (head.left + head.right) / 2,
        markerX: (marker.left + marker.right) / 2,
        markerY: (marker.top + marker.bottom) / 2,
    }
}

/** Accepts the alignment, and returns the two files of the stored draft. */
export async function saveDraft(page: Page) {
    await press(page, "Use this photo")
    await page.getByRole("button", { name: /^Adjust/ }).waitFor()
    const [source, crop] = await page.evaluate(async () => {
        const [draft]: PhotoDraft[] = JSON.parse(localStorage["renewby.photoDrafts"]).data
        return Promise.all(
            [draft.sourceFileName, draft.cropFileName].map(async (fileName) => {
                const response = await caches.match(`/${fileName}`)
                if (!response) throw new Error(`No stored photo is named ${fileName}`)
                return new Uint8Array(await response.arrayBuffer())
            }),
        )
    })
    return { source: Buffer.from(source), crop: Buffer.from(crop) }
}
