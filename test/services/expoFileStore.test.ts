import { Directory, File, Paths } from "expo-file-system"
import { expoFileStore } from "../../src/services/files/expoFileStore"

// jest-expo backs these classes with the in-memory file system that expo-file-system publishes.
function createCacheFile(directoryName: string) {
    const file = new File(Paths.cache, directoryName, "image.jpg")
    file.create({ intermediates: true })
    return file
}

async function savePhoto(fileName: string, bytes = Uint8Array.of(1, 2, 3)) {
    await expoFileStore.savePhoto(expoFileStore.writeTemporaryFile("source.jpg", bytes), fileName)
}

afterEach(() => {
    jest.restoreAllMocks()
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
})

test("a saved photo is a copy in the document directory", async () => {
    await savePhoto("a.jpg", Uint8Array.of(7, 8))
    expoFileStore.clearTemporaryFiles()
    const bytes = await expoFileStore.readBytes(`${Paths.document.uri}photos/a.jpg`)
    expect([...bytes]).toEqual([7, 8])
})

test("a photo's URI is resolved against the current document directory", () => {
    expect(expoFileStore.getPhotoUri("a.jpg")).toBe(`${Paths.document.uri}photos/a.jpg`)
})

test("no photo is listed before the directory exists", () => {
    expect(expoFileStore.listPhotos()).toEqual([])
})

test("photos are listed by file name", async () => {
    await savePhoto("a.jpg")
    await savePhoto("b.jpg")
    expect(expoFileStore.listPhotos()).toEqual(["a.jpg", "b.jpg"])
})

test("a deleted photo is absent", async () => {
    await savePhoto("a.jpg")
    expoFileStore.deletePhoto("a.jpg")
    expect(expoFileStore.hasPhoto("a.jpg")).toBe(false)
})

test("deleting an absent file does not throw", () => {
    expect(() => {
        expoFileStore.deletePhoto("absent.jpg")
        expoFileStore.deleteTemporaryFile(`${Paths.cache.uri}absent.jpg`)
    }).not.toThrow()
})

test("a temporary file replaces an earlier one of the same name", async () => {
    expoFileStore.writeTemporaryFile("dates.ics", "first version")
    const uri = expoFileStore.writeTemporaryFile("dates.ics", "second")
    expect(await new File(uri).text()).toBe("second")
})

test.each(["Exports", "Camera", "ImagePicker", "ImageManipulator"])(
    "clearTemporaryFiles deletes the cache directory %s",
    (directoryName) => {
        const file = createCacheFile(directoryName)
        expoFileStore.clearTemporaryFiles()
        expect(file.exists).toBe(false)
    },
)

test("clearTemporaryFiles keeps other cache entries, which include the loaded fonts", () => {
    const font = new File(Paths.cache, "ExponentAsset-1.ttf")
    font.create()
    expoFileStore.clearTemporaryFiles()
    expect(font.exists).toBe(true)
})

test("clearTemporaryFiles deletes the other directories before it reports a failure", () => {
    createCacheFile("Camera")
    const pickedFile = createCacheFile("ImagePicker")
    jest.spyOn(Directory.prototype, "delete").mockImplementationOnce(() => {
        throw new Error("Deletion failed")
    })
    expect(expoFileStore.clearTemporaryFiles).toThrow("Cannot delete 1 of")
    expect(pickedFile.exists).toBe(false)
})
