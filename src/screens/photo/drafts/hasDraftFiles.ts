import type { PhotoDraft } from "../../../domain/photo/draft"
import type { FileStore } from "../../../services/files/FileStore"
import { getDraftFileNames } from "../../../store/photoDraftStore"

export function hasDraftFiles(files: FileStore, draft: PhotoDraft): boolean {
    return getDraftFileNames(draft).every((fileName) => files.hasPhoto(fileName))
}
