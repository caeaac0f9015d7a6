import { Directory, File, Paths } from "expo-file-system"
import type { FileStore } from "./FileStore"

const EXPORT_DIRECTORY_NAME = "Exports"
/** The last three are the cache directories of expo-camera, -image-picker and -image-manipulator. */
const TEMPORARY_DIRECTORY_NAMES = [
    EXPORT_DIRECTORY_NAME,
    "Camera",
    "ImagePicker",
    "ImageManipulator",
]

function getPhotoDirectory(): Directory {
    return new Directory(Paths.document, "photos")
}

function getPhotoFile(fileName: string): File {
    return new File(getPhotoDirectory(), fileName)
}

function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) entry.delete()
}

export const expoFileStore: FileStore = {
    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
    hasPhoto: (fileName) => getPhotoFile(fileName).exists,
    listPhotos() {
        const directory = getPhotoDirectory()
        return directory.exists ? directory.list().map((entry) => entry.name) : []
    },
    async savePhoto(sourceUri, fileName) {
        getPhotoDirectory().create({ idempotent: true })
        await new File(sourceUri).copy(getPhotoFile(fileName))
    },
    deletePhoto: (fileName) => deleteIfPresent(getPhotoFile(fileName)),
    readBytes: (uri) => new File(uri).bytes(),
    writeTemporaryFile(fileName, content) {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName)
        file.create({ intermediates: true, overwrite: true })
        file.write(content)
        return file.uri
    },
    deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
    clearTemporaryFiles() {
        const errors: unknown[] = []
        for (const name of TEMPORARY_DIRECTORY_NAMES) {
            try {
                deleteIfPresent(new Directory(Paths.cache, name))
            } catch (error) {
                errors.push(error)
            }
        }
        if (errors.length > 0) {
            throw new Error(`Cannot delete ${errors.length} of the temporary directories`, {
                cause: errors,
            })
        }
    },
}
