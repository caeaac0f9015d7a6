export type SharedFileType = "jpeg" | "calendar"

/**
 * A cancellation resolves like a success. On Android a call can resolve while the dialog is still
 * open, or before the receiving app has read the file.
 */
export interface Sharing {
    shareText: (text: string) => Promise<void>
    shareFile: (uri: string, fileType: SharedFileType) => Promise<void>
    printHtml: (html: string) => Promise<void>
}
