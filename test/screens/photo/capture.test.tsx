import { act, fireEvent, screen } from "@testing-library/react-native"
import { notificationAsync } from "expo-haptics"
import { buildProfile } from "../../builders/buildProfile"
import { createFakeServices } from "../../fakes/createFakeServices"
import type { FakeCameraServices } from "../../fakes/FakeCameraServices"
import { setAppState } from "../../support/appState"
import { openTab, press, renderApp, settle } from "../../support/renderApp"

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    notificationAsync: jest.fn(),
}))

const UPRIGHT = { x: 0, y: -1, z: 0 }

async function openCamera(cameraOverrides: Partial<FakeCameraServices> = {}) {
    const services = createFakeServices()
    Object.assign(services.camera, cameraOverrides)
    await renderApp({ services })
    await openTab("Photo")
    await press("Take photo")
    return services
}

function delayCapture() {
    return new Promise<void>((resolve) => setTimeout(resolve, 2000))
}

async function startTimer() {
    await press("Timer, off")
    await press("Shutter")
}

/** Each second is its own render, so each needs its own `act`. */
async function advanceSeconds(secondCount: number) {
    for (let index = 0; index < secondCount; index++) await settle(1000)
}

describe("the camera", () => {
    test("starts on the back camera", async () => {
        const { camera } = await openCamera()
        expect(camera.runningFacing).toBe("back")
    })

    test("says that selfies are not accepted when switched to the front", async () => {
        const { camera } = await openCamera()
        await press("Switch to front camera")
        expect(camera.runningFacing).toBe("front")
        expect(screen.getByText("Selfies aren’t accepted")).toBeOnTheScreen()
    })

    test("runs only while the app is active", async () => {
        const { camera } = await openCamera()
        await setAppState("background")
        expect(camera.runningFacing).toBeNull()
        await setAppState("active")
        expect(camera.runningFacing).toBe("back")
    })

    test("stops with its sensor while another screen covers it", async () => {
        const { camera } = await openCamera()
        await press("Shutter")
        expect(camera.runningFacing).toBeNull()
        expect(camera.gravityListeners.size).toBe(0)
    })

    test("opens in baby mode for a child under one", async () => {
        await renderApp({
            profiles: [buildProfile({ dob: "2026-09-01", issueDate: "2026-12-01" })],
        })
        await openTab("Photo")
        await press(/^Whose photo/)
        await press("Ana Lopez", "radio")
        await press("Take photo")
        expect(screen.getByRole("radio", { name: "Baby" })).toBeChecked()
    })
})

describe("the shutter", () => {
    test("waits for the camera", async () => {
        await openCamera({ startup: "pending" })
        expect(screen.getByRole("button", { name: "Shutter" })).toBeDisabled()
    })

    test("ignores a second tap", async () => {
        const { camera } = await openCamera({ beforeCapture: delayCapture })
        const shutter = screen.getByRole("button", { name: "Shutter" })
        act(() => {
            fireEvent.press(shutter)
            fireEvent.press(shutter)
        })
        expect(camera.captureCount).toBe(1)
    })

    test("reports a failed capture", async () => {
        await openCamera({ beforeCapture: () => Promise.reject(new Error("Capture failed")) })
        await press("Shutter")
        expect(screen.getByText("That photo didn’t work")).toBeOnTheScreen()
    })

    test("works again after a failed capture", async () => {
        await openCamera({
            beforeCapture: jest.fn().mockRejectedValueOnce(new Error("Capture failed")),
        })
        await press("Shutter")
        await press("Shutter")
        expect(await screen.findByText("Line up the head")).toBeOnTheScreen()
    })

    test("deletes a picture that arrives after the screen was closed", async () => {
        const { files } = await openCamera({ beforeCapture: delayCapture })
        await press("Shutter")
        await press("Close")
        await advanceSeconds(2)
        expect(files.listTemporaryUris()).toEqual([])
    })
})

describe("the timer", () => {
    test("shows the remaining seconds", async () => {
        await openCamera()
        await startTimer()
        await advanceSeconds(1)
        expect(screen.getByRole("timer", { name: "Photo in 2 seconds" })).toBeOnTheScreen()
    })

    test.each([
        [3, 1],
        [10, 2],
    ])("captures after %d seconds", async (durationSeconds, pressCount) => {
        const { camera } = await openCamera()
        for (let index = 0; index < pressCount; index++) await press(/^Timer/)
        await press("Shutter")
        await advanceSeconds(durationSeconds - 1)
        expect(camera.captureCount).toBe(0)
        await advanceSeconds(1)
        expect(camera.captureCount).toBe(1)
    })

    test("can be cancelled", async () => {
        const { camera } = await openCamera()
        await startTimer()
        await press("Cancel timer")
        await advanceSeconds(4)
        expect(camera.captureCount).toBe(0)
    })

    test("is cancelled when the app leaves the foreground", async () => {
        const { camera } = await openCamera()
        await startTimer()
        await setAppState("background")
        await setAppState("active")
        await advanceSeconds(4)
        expect(camera.captureCount).toBe(0)
    })
})

describe("the level", () => {
    test("is hidden without a sensor", async () => {
        await openCamera()
        expect(screen.queryByText(/^Tilt|is level/)).toBeNull()
    })

    test("says which way to tilt", async () => {
        const { camera } = await openCamera()
        act(() => camera.emitGravity({ x: 0.2, y: -0.98, z: 0 }))
        expect(screen.getByText("Tilt left")).toBeOnTheScreen()
    })

    test("gives one haptic on becoming level", async () => {
        const { camera } = await openCamera()
        jest.mocked(notificationAsync).mockClear()
        act(() => camera.emitGravity(UPRIGHT))
        act(() => camera.emitGravity(UPRIGHT))
        expect(notificationAsync).toHaveBeenCalledTimes(1)
    })

    test("expects a flat phone in baby mode", async () => {
        const { camera } = await openCamera()
        await press("Baby", "radio")
        act(() => camera.emitGravity({ x: 0, y: 0, z: -1 }))
        expect(screen.getByText("Phone is level")).toBeOnTheScreen()
    })
})

describe("without a working camera", () => {
    test("the camera starts only after the user accepts the prompt", async () => {
        const { camera } = await openCamera({ permission: "undetermined" })
        expect(camera.runningFacing).toBeNull()
        await press("Continue")
        expect(camera.runningFacing).toBe("back")
    })

    test("a refused prompt is explained", async () => {
        await openCamera({ permission: "undetermined", promptResult: "denied" })
        await press("Continue")
        expect(screen.getByText("Camera access is off")).toBeOnTheScreen()
    })

    test("a denied permission links to settings", async () => {
        const { system } = await openCamera({ permission: "denied" })
        await press("Open settings")
        expect(system.settingsOpenCount).toBe(1)
    })

    test("a denied permission still allows an import", async () => {
        await openCamera({ permission: "denied" })
        await press("Import")
        expect(await screen.findByText("Line up the head")).toBeOnTheScreen()
    })

    test("a permission granted in settings starts the camera on return", async () => {
        const { camera } = await openCamera({ permission: "denied" })
        await setAppState("background")
        camera.permission = "granted"
        await setAppState("active")
        expect(camera.runningFacing).toBe("back")
    })

    test("a front camera that fails to start can be left for the back one", async () => {
        const { camera } = await openCamera()
        camera.startup = "error"
        await press("Switch to front camera")
        camera.startup = "ready"
        await press("Try again")
        expect(camera.runningFacing).toBe("back")
    })
})
