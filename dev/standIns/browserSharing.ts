import type { PhotoLibrary } from "../../src/services/photoLibrary/PhotoLibrary"
import type { SharedFileType, Sharing } from "../../src/services/sharing/Sharing"

const FILE_NAMES: Record<SharedFileType, string> = { jpeg: "shared.jpg", calendar: "shared.ics" }

/** Copies the content first, because the app deletes its temporary file once the call resolves. */
async function downloadFile(uri: string, fileName: string): Promise<void> {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(await (await fetch(uri)).blob())
    link.download = fileName
    link.click()
}

function downloadText(text: string, fileName: string): Promise<void> {
    return downloadFile(URL.createObjectURL(new Blob([text])), fileName)
}

/** Everything that a phone would share, print or save becomes a download. */
export const browserSharing: Sharing = {
    shareText: (text) => downloadText(text, "shared.txt"),
    shareFile: (uri, fileType) => downloadFile(uri, FILE_NAMES[fileType]),
    printHtml: (html) => downloadText(html, "printed.html"),
}

export const browserPhotoLibrary: PhotoLibrary = {
    async saveImage(uri) {
        await downloadFile(uri, "saved.jpg")
        return "saved"
    },
}
