import { SaveFormat } from "expo-image-manipulator"
import type { ImageEditor } from "./ImageEditor"
import { manipulateImage } from "./manipulateImage"

export const expoImageEditor: ImageEditor = {
    renderJpeg: (sourceUri, { quality, ...transforms }) =>
        manipulateImage(sourceUri, transforms, { format: SaveFormat.JPEG, compress: quality }),
}
