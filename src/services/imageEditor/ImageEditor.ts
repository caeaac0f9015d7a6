import type { Square } from "../../domain/photo/geometry"
import type { ImageFile } from "../../domain/photo/source"

export interface RenderOptions {
    /** A square region, in pixels of the upright source. */
    crop?: Square
    /** The output width in pixels. The aspect ratio is kept. */
    width?: number
    /** Clockwise, in multiples of 90. It is applied last. */
    rotationDegrees?: number
    /** JPEG quality from 0 to 1. */
    quality: number
}

export interface ImageEditor {
    /** Writes an upright temporary JPEG without metadata. The caller deletes it. */
    renderJpeg: (sourceUri: string, options: RenderOptions) => Promise<ImageFile>
}
