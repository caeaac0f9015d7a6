import { Asset, requestPermissionsAsync } from "expo-media-library"
import type { PhotoLibrary } from "./PhotoLibrary"

const IS_WRITE_ONLY = true

export const expoPhotoLibrary: PhotoLibrary = {
    async saveImage(uri) {
        const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY)
        if (!granted) return "denied"
        // Asset.create copies the file. On iOS, saveToLibraryAsync encodes it again and drops its dpi.
        await Asset.create(uri)
        return "saved"
    },
}
