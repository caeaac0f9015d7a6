import type { FileStore } from "../../src/services/files/FileStore"
import type { SharedFileType, Sharing } from "../../src/services/sharing/Sharing"

export class FakeSharing implements Sharing {
    shouldFail = false
    sharedTexts: string[] = []
    sharedFiles: { uri: string; fileType: SharedFileType; bytes: Uint8Array }[] = []
    printedDocuments: string[] = []

    constructor(private readonly files: FileStore) {}

    async shareText(text: string): Promise<void> {
        this.throwIfFailing()
        this.sharedTexts.push(text)
    }

    async shareFile(uri: string, fileType: SharedFileType): Promise<void> {
        this.throwIfFailing()
        this.sharedFiles.push({ uri, fileType, bytes: await this.files.readBytes(uri) })
    }

    async printHtml(html: string): Promise<void> {
        this.throwIfFailing()
        this.printedDocuments.push(html)
    }

    private throwIfFailing(): void {
        if (this.shouldFail) throw new Error("The system sheet failed to open")
    }
}
