/** Rows run top to bottom, with four bytes for each pixel. */
export interface RgbaImage {
    width: number
    height: number
    data: Uint8Array | Uint8ClampedArray
}

/** In pixels, from the top left corner. */
export interface Rectangle {
    x: number
    y: number
    width: number
    height: number
}

export const RGBA_PIXEL_BYTES = 4
