import { render, screen } from "@testing-library/react-native"
import { CameraView } from "expo-camera"
import { launchImageLibraryAsync } from "expo-image-picker"
import { Accelerometer } from "expo-sensors"
import { Platform } from "react-native"
import { expoCameraServices } from "../../src/services/camera/expoCameraServices"

jest.mock("expo-camera", () => ({ CameraView: () => null }))
jest.mock("expo-sensors", () => ({
    Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}))
jest.mock("expo-image-picker", () => ({
    ...jest.requireActual("expo-image-picker"),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}))

test("gravity points down the screen of an upright phone", () => {
    const listener = jest.fn()
    expoCameraServices.watchGravity(listener)
    const [emitSample] = jest.mocked(Accelerometer.addListener).mock.calls[0]
    emitSample({ x: 0, y: Platform.OS === "ios" ? -1 : 1, z: 0, timestamp: 0 })
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ y: -1 }))
})

test("the front camera captures a 4:3 picture without mirroring", () => {
    const { Viewfinder } = expoCameraServices
    render(<Viewfinder ref={null} facing="front" onReady={jest.fn()} onError={jest.fn()} />)
    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
        facing: "front",
        ratio: "4:3",
        mirror: false,
    })
})

test("the picker copies the original file instead of decoding it", async () => {
    await expoCameraServices.pickImage()
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
        mediaTypes: ["images"],
        quality: 1,
        preferredAssetRepresentationMode: "current",
    })
})

test("a cancelled picker returns null", async () => {
    expect(await expoCameraServices.pickImage()).toBeNull()
})
