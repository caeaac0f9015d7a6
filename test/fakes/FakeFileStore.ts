import type { FileStore } from "../../src/services/files/FileStore"

const PHOTO_PREFIX = "file:///documents/photos/"
const TEMPORARY_PREFIX = "file:///cache/"

export class FakeFileStore implements FileStore {
    readonly bytesByUri = new Map<string, Uint8Array>()

    getPhotoUri(fileName: string): string {
        return PHOTO_PREFIX + fileName
    }

    hasPhoto(fileName: string): boolean {
        return this.bytesByUri.has(this.getPhotoUri(fileName))
    }

    listPhotos(): string[] {
        return this.listUris(PHOTO_PREFIX).map((uri) => uri.slice(PHOTO_PREFIX.length))
    }

    async savePhoto(sourceUri: string, fileName: string): Promise<void> {
        this.seedPhoto(fileName, await this.readBytes(sourceUri))
    }

    deletePhoto(fileName: string): void {
        this.bytesByUri.delete(this.getPhotoUri(fileName))
    }

    async readBytes(uri: string): Promise<Uint8Array> {
        const bytes = this.bytesByUri.get(uri)
        if (!bytes) throw new Error(`No file at ${uri}`)
        return bytes
    }

    writeTemporaryFile(fileName: string, content: Uint8Array | string): string {
        const uri = TEMPORARY_PREFIX + fileName
        this.bytesByUri.set(
            uri,
            typeof content === "string" ? new TextEncoder().encode(content) : content,
        )
        return uri
    }

    deleteTemporaryFile(uri: string): void {
        this.bytesByUri.delete(uri)
    }

    clearTemporaryFiles(): void {
        for (const uri of this.listTemporaryUris()) this.bytesByUri.delete(uri)
    }

    seedPhoto(fileName: string, bytes: Uint8Array = new Uint8Array(1)): void {
        this.bytesByUri.set(this.getPhotoUri(fileName), bytes)
    }

    listTemporaryUris(): string[] {
        return this.listUris(TEMPORARY_PREFIX)
    }

    private listUris(prefix: string): string[] {
        return [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(prefix))
    }
}
