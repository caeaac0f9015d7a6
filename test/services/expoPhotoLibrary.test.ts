import { expoPhotoLibrary } from "../../src/services/photoLibrary/expoPhotoLibrary"

const mockRequestPermissions = jest.fn()
const mockCreateAsset = jest.fn()
jest.mock("expo-media-library", () => ({
    requestPermissionsAsync: (isWriteOnly: boolean) => mockRequestPermissions(isWriteOnly),
    Asset: { create: (uri: string) => mockCreateAsset(uri) },
}))

const URI = "file:///cache/sheet.jpg"

beforeEach(() => {
    mockRequestPermissions.mockReset().mockResolvedValue({ granted: true })
    mockCreateAsset.mockReset()
})

test("asks for write-only permission", async () => {
    await expoPhotoLibrary.saveImage(URI)
    expect(mockRequestPermissions).toHaveBeenCalledWith(true)
})

test("adds the file itself to the library", async () => {
    expect(await expoPhotoLibrary.saveImage(URI)).toBe("saved")
    expect(mockCreateAsset).toHaveBeenCalledWith(URI)
})

test("adds nothing when permission is denied", async () => {
    mockRequestPermissions.mockResolvedValue({ granted: false })
    expect(await expoPhotoLibrary.saveImage(URI)).toBe("denied")
    expect(mockCreateAsset).not.toHaveBeenCalled()
})
