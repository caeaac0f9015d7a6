import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type { ImageEditor } from "./ImageEditor"

export const expoImageEditor: ImageEditor = {
    async renderJpeg(sourceUri, { crop, width, quality }) {
        const context = ImageManipulator.manipulate(sourceUri)
        try {
            if (crop) {
                context.crop({
                    originX: crop.x,
                    originY: crop.y,
                    width: crop.size,
                    height: crop.size,
                })
            }
            if (width) context.resize({ width })
            const image = await context.renderAsync()
            try {
                return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
            } finally {
                image.release()
            }
        } finally {
            context.release()
        }
    },
}
