export interface PhotoLibrary {
    /** Asks for write-only permission when the OS needs it. */
    saveImage: (uri: string) => Promise<"saved" | "denied">
}
