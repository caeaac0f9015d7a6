export type SharedFileType = "jpeg" | "calendar"

/** Each call resolves when the system sheet closes, also after a cancellation. */
export interface Sharing {
    shareText: (text: string) => Promise<void>
    shareFile: (uri: string, fileType: SharedFileType) => Promise<void>
    printHtml: (html: string) => Promise<void>
}
