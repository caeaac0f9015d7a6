import { ImageManipulator, type ImageResult, type SaveOptions } from "expo-image-manipulator"
import type { RenderOptions } from "./ImageEditor"

/** Writes a temporary file, and releases the native bitmaps without waiting for garbage collection. */
export async function manipulateImage(
    sourceUri: string,
    { crop, width, rotationDegrees }: Omit<RenderOptions, "quality">,
    saveOptions: SaveOptions,
): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(sourceUri)
    try {
        if (crop) {
            context.crop({ originX: crop.x, originY: crop.y, width: crop.size, height: crop.size })
            // Android's bilinear filter skips pixels when one resize shrinks by more than half.
            for (let side = crop.size / 2; side > (width ?? crop.size); side /= 2) {
                context.resize({ width: Math.round(side) })
            }
        }
        if (width) context.resize({ width })
        if (rotationDegrees) context.rotate(rotationDegrees)
        const image = await context.renderAsync()
        try {
            return await image.saveAsync(saveOptions)
        } finally {
            image.release()
        }
    } finally {
        context.release()
    }
}
