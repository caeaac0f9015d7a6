import { act, fireEvent, screen } from "@testing-library/react-native"
import type { PhotoDraft } from "../../../src/domain/photo/draft"
import { SAVE_FAILURE_MESSAGE } from "../../../src/hooks/useSave"
import { buildPng } from "../../builders/buildImageFiles"
import { buildProfile } from "../../builders/buildProfile"
import { createFakeServices, type FakeServices } from "../../fakes/createFakeServices"
import { encodeWhiteJpeg, type FakeCameraServices } from "../../fakes/FakeCameraServices"
import { openTab, press, renderApp, settle } from "../../support/renderApp"

const SIZE = { width: 640, height: 640 }

/** Preparing an image takes several renders, and each starts the next step. */
async function waitForPreparation() {
    await settle()
    await settle()
}

async function capturePhoto() {
    await press("Take photo")
    await press("Shutter")
    await waitForPreparation()
}

async function openAlign() {
    const services = await renderApp()
    await openTab("Photo")
    await capturePhoto()
    return services
}

async function importPhoto(libraryImage: FakeCameraServices["libraryImage"]) {
    const services = createFakeServices()
    services.camera.libraryImage = libraryImage
    await renderApp({ services })
    await openTab("Photo")
    await press("Import")
    await waitForPreparation()
    return services
}

function readDrafts({ storage }: FakeServices) {
    return (storage.readCollection("photoDrafts") ?? []) as PhotoDraft[]
}

function adjustLine(name: string, actionName: "increment" | "decrement", stepCount: number) {
    const line = screen.getByRole("slider", { name })
    act(() => {
        for (let index = 0; index < stepCount; index++) {
            fireEvent(line, "accessibilityAction", { nativeEvent: { actionName } })
        }
    })
}

describe("aligning a capture", () => {
    test("starts at the target head height", async () => {
        await openAlign()
        expect(screen.getByText("1.19 in")).toBeOnTheScreen()
    })

    test("saves the overlay's square with one tap", async () => {
        const services = await openAlign()
        await press("Use this photo")
        expect(readDrafts(services)).toMatchObject([{ crop: { x: 135, y: 285, size: 630 } }])
    })

    test("saves the draft for the selected person", async () => {
        const services = await renderApp({ profiles: [buildProfile()] })
        await openTab("Photo")
        await press(/^Whose photo/)
        await press("Ana Lopez", "radio")
        await capturePhoto()
        await press("Use this photo")
        expect(readDrafts(services)).toMatchObject([{ profileId: "ana" }])
    })

    test("saves one draft when tapped twice", async () => {
        const services = await openAlign()
        const button = screen.getByRole("button", { name: "Use this photo" })
        act(() => {
            fireEvent.press(button)
            fireEvent.press(button)
        })
        await settle()
        expect(readDrafts(services)).toHaveLength(1)
    })

    test("moves the crop with a nudge", async () => {
        const services = await openAlign()
        await press("Center", "radio")
        await press("Move line right")
        await press("Use this photo")
        expect(readDrafts(services)[0].crop.x).toBe(139)
    })

    test.each([
        ["Step back", "increment", 55],
        ["Move closer", "decrement", 25],
    ] as const)(
        "says “%s” instead of saving an illegal crop",
        async (message, action, stepCount) => {
            await openAlign()
            adjustLine("Chin line", action, stepCount)
            expect(screen.getByText(message)).toBeOnTheScreen()
            expect(screen.getByRole("button", { name: "Use this photo" })).toBeDisabled()
        },
    )

    test("rotates from the original file each time", async () => {
        const { imageEditor } = await openAlign()
        await press("Rotate photo")
        await press("Rotate photo")
        expect(imageEditor.calls.at(-1)).toMatchObject({
            sourceUri: imageEditor.calls[0].sourceUri,
            options: { rotationDegrees: 180 },
        })
    })

    test("shows a failed save and keeps the photo for another try", async () => {
        const services = await openAlign()
        services.storage.shouldFail = () => true
        await press("Use this photo")
        expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
        services.storage.shouldFail = () => false
        await press("Use this photo")
        expect(readDrafts(services)).toHaveLength(1)
    })

    test("returns to a ready camera on Retake", async () => {
        await openAlign()
        await press("Retake")
        expect(screen.getByRole("button", { name: "Shutter" })).toBeEnabled()
    })

    test("leaves the camera out of the history after saving", async () => {
        await openAlign()
        await press("Use this photo")
        await press("Go back")
        expect(screen.getByRole("tab", { name: "Photo" })).toBeSelected()
    })

    test.each(["Use this photo", "Retake", "Go back"])(
        "leaves no temporary file after “%s”",
        async (buttonName) => {
            const { files } = await openAlign()
            await press("Rotate photo")
            await press(buttonName)
            expect(files.listTemporaryUris()).toEqual([])
        },
    )
})

describe("adjusting a draft", () => {
    async function openAdjust() {
        const services = await openAlign()
        await press("Use this photo")
        await press(/^Adjust/)
        return services
    }

    test("updates the same draft and returns to its review", async () => {
        const services = await openAdjust()
        await press("Center", "radio")
        await press("Move line left")
        await press("Use this photo")
        expect(readDrafts(services)).toMatchObject([{ crop: { x: 131 } }])
        expect(screen.getByRole("button", { name: /^Adjust/ })).toBeOnTheScreen()
    })

    test("changes nothing when no line moved", async () => {
        const services = await openAdjust()
        const expectedDrafts = readDrafts(services)
        await press("Use this photo")
        expect(readDrafts(services)).toEqual(expectedDrafts)
    })
})

describe("importing", () => {
    const TRUNCATED_IMAGE = { ...SIZE, bytes: encodeWhiteJpeg(SIZE).subarray(0, -100) }

    test("stays on the guide when the picker is cancelled", async () => {
        await importPhoto(null)
        expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen()
    })

    test("approves no head height before a line is moved", async () => {
        await importPhoto(SIZE)
        expect(screen.getByText("Place the lines")).toBeOnTheScreen()
        expect(screen.queryByText(/^Within/)).toBeNull()
    })

    test("cannot be saved before a line is moved", async () => {
        await importPhoto(SIZE)
        expect(screen.getByRole("button", { name: "Use this photo" })).toBeDisabled()
    })

    test("shows the head height after a line is moved", async () => {
        await importPhoto(SIZE)
        await press("Move line down")
        expect(screen.getByText("1.19 in")).toBeOnTheScreen()
    })

    test("refuses more than 100 megapixels before decoding", async () => {
        const { imageEditor } = await importPhoto({
            width: 12_000,
            height: 9000,
            bytes: new Uint8Array(1),
        })
        expect(screen.getByText("That photo is too large")).toBeOnTheScreen()
        expect(imageEditor.calls).toEqual([])
    })

    test.each([
        ["is not an image", { width: 0, height: 0, bytes: Buffer.from("Text") }],
        ["is truncated", TRUNCATED_IMAGE],
    ])("reports a file that %s", async (_description, image) => {
        await importPhoto(image)
        expect(screen.getByText("Couldn’t open that photo")).toBeOnTheScreen()
    })

    test("offers the camera after a refusal", async () => {
        const { camera } = await importPhoto(TRUNCATED_IMAGE)
        await press("Retake")
        expect(camera.runningFacing).toBe("back")
    })

    test("offers another import after a refusal", async () => {
        const { camera } = await importPhoto(TRUNCATED_IMAGE)
        camera.libraryImage = SIZE
        await press("Import")
        expect(await screen.findByText("Line up the head")).toBeOnTheScreen()
    })

    test("deletes the copy of a refused file", async () => {
        const { files } = await importPhoto(TRUNCATED_IMAGE)
        await press("Go back")
        expect(files.listTemporaryUris()).toEqual([])
    })

    test("flattens a transparent image before encoding it", async () => {
        const { imageEditor } = await importPhoto({
            ...SIZE,
            bytes: buildPng(8, 8, () => [0, 0, 0, 0]),
        })
        expect(imageEditor.calls).toMatchObject([{ sourceUri: "data:flattened" }])
    })
})
