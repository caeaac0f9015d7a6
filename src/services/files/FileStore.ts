/** Photos are addressed by file name, because iOS changes the container path on an update. */
export interface FileStore {
    getPhotoUri: (fileName: string) => string
    hasPhoto: (fileName: string) => boolean
    listPhotos: () => string[]
    /** Copies the file at `sourceUri` into the document directory. */
    savePhoto: (sourceUri: string, fileName: string) => Promise<void>
    /** Does nothing when the file is absent. */
    deletePhoto: (fileName: string) => void
    readBytes: (uri: string) => Promise<Uint8Array>
    /** Returns the new file's URI. */
    writeTemporaryFile: (fileName: string, content: Uint8Array | string) => string
    /** Does nothing when the file is absent. */
    deleteTemporaryFile: (uri: string) => void
    /** Also deletes the copies that the camera, the picker and the manipulator cache. */
    clearTemporaryFiles: () => void
}
