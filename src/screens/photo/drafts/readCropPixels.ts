import type { PhotoDraft } from "../../../domain/photo/draft"
import { decodeCrop } from "../../../domain/photo/jpeg"
import type { RgbaImage } from "../../../domain/photo/rgbaImage"
import type { FileStore } from "../../../services/files/FileStore"

// A draft's `crop` object survives edits of its checks, and is replaced when it is adjusted.
const pixelsByCrop = new WeakMap<PhotoDraft["crop"], RgbaImage>()

/** Decoding blocks for most of a second, so the hints and the sheet share one result. */
export async function readCropPixels(
    files: FileStore,
    { crop, cropFileName }: Pick<PhotoDraft, "crop" | "cropFileName">,
): Promise<RgbaImage> {
    const jpeg = await files.readBytes(files.getPhotoUri(cropFileName))
    const pixels = pixelsByCrop.get(crop) ?? decodeCrop(jpeg)
    pixelsByCrop.set(crop, pixels)
    return pixels
}
