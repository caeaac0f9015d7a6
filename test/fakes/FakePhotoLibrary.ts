import type { FileStore } from "../../src/services/files/FileStore"
import type { PhotoLibrary } from "../../src/services/photoLibrary/PhotoLibrary"

export class FakePhotoLibrary implements PhotoLibrary {
    outcome: "saved" | "denied" | "failed" = "saved"
    savedImages: Uint8Array[] = []

    constructor(private readonly files: FileStore) {}

    async saveImage(uri: string): Promise<"saved" | "denied"> {
        if (this.outcome === "failed") throw new Error(`Saving ${uri} failed`)
        if (this.outcome === "saved") this.savedImages.push(await this.files.readBytes(uri))
        return this.outcome
    }
}
