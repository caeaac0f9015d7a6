import type { ImageFile } from "../../domain/photo/source"

export interface RenderOptions {
    /** A square region, in pixels of the upright source. */
    crop?: { x: number; y: number; size: number }
    /** The output width in pixels. The aspect ratio is kept. */
    width?: number
    /** JPEG quality from 0 to 1. */
    quality: number
}

export interface ImageEditor {
    /** Writes an upright temporary JPEG without metadata. The caller deletes it. */
    renderJpeg: (sourceUri: string, options: RenderOptions) => Promise<ImageFile>
}
