import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy"
import type { PhotoLibrary } from "./PhotoLibrary"

export const expoPhotoLibrary: PhotoLibrary = {
    async saveImage(uri) {
        const { granted } = await requestPermissionsAsync(true)
        if (!granted) return "denied"
        await saveToLibraryAsync(uri)
        return "saved"
    },
}
