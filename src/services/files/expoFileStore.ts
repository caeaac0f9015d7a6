import { Directory, File, Paths } from "expo-file-system"
import type { FileStore } from "./FileStore"

const EXPORT_DIRECTORY_NAME = "Exports"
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
        for (const name of TEMPORARY_DIRECTORY_NAMES) {
            deleteIfPresent(new Directory(Paths.cache, name))
        }
    },
}
