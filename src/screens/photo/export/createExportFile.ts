import type { PhotoDraft } from "../../../domain/photo/draft"
import { replaceJpegMetadata } from "../../../domain/photo/jpeg"
import { getOnlineEncodings, isOnlineFileSizeValid } from "../../../domain/photo/onlineFile"
import { buildSheetBitmap, type SheetLayoutName } from "../../../domain/photo/sheet"
import type { RenderOptions } from "../../../services/imageEditor/ImageEditor"
import type { Services } from "../../../services/Services"
import { readCropPixels } from "../drafts/readCropPixels"

export type ExportFormat = SheetLayoutName | "online"

export type ExportFile =
    | { status: "ready"; uri: string; byteCount: number }
    | { status: "size_out_of_range" }
    | { status: "failed" }

const SHEET_QUALITY = 0.98
const FILE_NAME_SUFFIX_LENGTH = 8

async function encodeJpeg(
    { files, imageEditor }: Services,
    sourceUri: string,
    options: RenderOptions,
): Promise<Uint8Array> {
    const { uri } = await imageEditor.renderJpeg(sourceUri, options)
    try {
        return await files.readBytes(uri)
    } finally {
        files.deleteTemporaryFile(uri)
    }
}

async function createSheetJpeg(
    services: Services,
    draft: PhotoDraft,
    layoutName: SheetLayoutName,
): Promise<Uint8Array> {
    const { files, createId } = services
    const bitmap = buildSheetBitmap(await readCropPixels(files, draft), layoutName)
    const cropJpeg = await files.readBytes(files.getPhotoUri(draft.cropFileName))
    const bitmapUri = files.writeTemporaryFile(`sheet-${createId()}.bmp`, bitmap)
    try {
        const jpeg = await encodeJpeg(services, bitmapUri, { quality: SHEET_QUALITY })
        // The bitmap holds the crop's raw values, which an iPhone writes in Display P3.
        return replaceJpegMetadata(jpeg, cropJpeg)
    } finally {
        files.deleteTemporaryFile(bitmapUri)
    }
}

/** Prefers the stored file, which needs no second encoding. Null when no encoding fits the limits. */
async function createOnlineJpeg(services: Services, draft: PhotoDraft): Promise<Uint8Array | null> {
    const sourceUri = services.files.getPhotoUri(draft.sourceFileName)
    const storedJpeg = replaceJpegMetadata(await services.files.readBytes(sourceUri))
    if (isOnlineFileSizeValid(storedJpeg.length)) return storedJpeg

    for (const options of getOnlineEncodings(storedJpeg.length, draft.imageWidth)) {
        const jpeg = replaceJpegMetadata(await encodeJpeg(services, sourceUri, options))
        if (isOnlineFileSizeValid(jpeg.length)) return jpeg
    }
    return null
}

/** Writes the finished JPEG to a temporary file, which the caller deletes. Never rejects. */
export async function createExportFile(
    services: Services,
    draft: PhotoDraft,
    format: ExportFormat,
): Promise<ExportFile> {
    try {
        const jpeg = await (format === "online"
            ? createOnlineJpeg(services, draft)
            : createSheetJpeg(services, draft, format))
        if (!jpeg) return { status: "size_out_of_range" }

        // Image caches by URI, so each file needs a name of its own.
        const suffix = services.createId().slice(0, FILE_NAME_SUFFIX_LENGTH)
        const fileName = `passport-photo-${format === "online" ? "online" : "4x6"}-${suffix}.jpg`
        const uri = services.files.writeTemporaryFile(fileName, jpeg)
        return { status: "ready", uri, byteCount: jpeg.length }
    } catch {
        return { status: "failed" }
    }
}
