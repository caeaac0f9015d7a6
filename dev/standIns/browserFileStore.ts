import type { FileStore } from "../../src/services/files/FileStore"

const CACHE_NAME = "preview-photos"

/** Keeps photos in the browser's Cache Storage and hands them out as object URLs. */
export async function createBrowserFileStore(): Promise<FileStore> {
    const cache = await caches.open(CACHE_NAME)
    const urisByFileName = new Map<string, string>()

    for (const request of await cache.keys()) {
        const blob = await (await cache.match(request))?.blob()
        if (blob)
            urisByFileName.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob))
    }

    return {
        getPhotoUri: (fileName) => urisByFileName.get(fileName) ?? "",
        hasPhoto: (fileName) => urisByFileName.has(fileName),
        listPhotos: () => [...urisByFileName.keys()],
        async savePhoto(sourceUri, fileName) {
            const blob = await (await fetch(sourceUri)).blob()
            await cache.put(`/${fileName}`, new Response(blob))
            urisByFileName.set(fileName, URL.createObjectURL(blob))
        },
        deletePhoto(fileName) {
            urisByFileName.delete(fileName)
            void cache.delete(`/${fileName}`)
        },
        readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
        writeTemporaryFile: (_fileName, content) =>
            URL.createObjectURL(
                new Blob([typeof content === "string" ? content : content.slice()]),
            ),
        deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
        // The browser releases object URLs when the page unloads.
        clearTemporaryFiles: () => undefined,
    }
}
