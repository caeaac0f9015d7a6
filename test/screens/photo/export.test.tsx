import { screen } from "@testing-library/react-native"
import { decode } from "jpeg-js"
import { buildQuizAnswers } from "../../builders/buildQuizAnswers"
import { drawImage, drawPortrait, encodeJpeg } from "../../builders/drawPortrait"
import { containsText, insertSegment, readDensity } from "../../builders/jpegSegments"
import type { FakeServices } from "../../fakes/createFakeServices"
import { press } from "../../support/renderApp"
import { openScreen, renderReview, type DraftOptions } from "./draftSupport"

const EXIF_MARKER = 0xe1
const ICC_MARKER = 0xe2
const ONLINE_SESSION = {
    profileId: "ana",
    passportRevision: 0,
    answers: buildQuizAnswers(),
    route: "opr",
    completedAt: "2027-01-05T17:00:00.000Z",
}

/** A noisy image, which compresses poorly and so has a large file. */
function createNoisyJpeg(quality: number): Uint8Array {
    return encodeJpeg(
        drawImage(300, 400, (x, y) => [(x * y * 7) % 255, (x * x + y) % 255, (y * y + x) % 255]),
        quality,
    )
}

const NOISY_JPEG = createNoisyJpeg(95)

async function renderSheetExport(options?: DraftOptions): Promise<FakeServices> {
    const services = await renderReview(options)
    await openScreen("Make print sheet")
    return services
}

async function renderOnlineExport(sourceJpeg = NOISY_JPEG): Promise<FakeServices> {
    const services = await renderReview({ sourceJpeg, quizSessions: [ONLINE_SESSION] })
    await openScreen("Make upload file")
    return services
}

async function saveFile({ photoLibrary }: FakeServices): Promise<Uint8Array> {
    await press("Save to Photos")
    expect(photoLibrary.savedImages).toHaveLength(1)
    return photoLibrary.savedImages[0] ?? new Uint8Array()
}

describe("the print sheet", () => {
    test("declares 300 dpi", async () => {
        const jpeg = await saveFile(await renderSheetExport())
        expect(readDensity(jpeg)).toEqual({ unit: "dpi", x: 300, y: 300 })
    })

    test("has the color profile of the crop", async () => {
        const cropJpeg = insertSegment(
            encodeJpeg(drawPortrait()),
            ICC_MARKER,
            "ICC_PROFILE\0Display P3",
        )
        const jpeg = await saveFile(await renderSheetExport({ cropJpeg }))
        expect(containsText(jpeg, "Display P3")).toBe(true)
    })

    test("is previewed from the file that is shared", async () => {
        const { sharing } = await renderSheetExport()
        await press("Share")
        expect(screen.getByLabelText(/sheet with two photos/)).toHaveProp("source", {
            uri: sharing.sharedFiles[0]?.uri,
        })
    })

    test("is refused for a crop under 600 px, with Retake", async () => {
        await renderSheetExport({ draft: { crop: { x: 0, y: 0, size: 599 } } })
        expect(screen.getByText("This photo is too small")).toBeTruthy()
        expect(screen.getByRole("button", { name: "Retake" })).toBeTruthy()
    })

    test("can be made again after a failure", async () => {
        const { imageEditor } = await renderReview()
        imageEditor.shouldFail = true
        await openScreen("Make print sheet")
        imageEditor.shouldFail = false
        await press("Try again")
        expect(screen.getByRole("button", { name: "Save to Photos" })).toBeEnabled()
    })
})

describe("the file for online renewal", () => {
    test("is the uncropped photo", async () => {
        const { width, height } = decode(await saveFile(await renderOnlineExport()))
        expect([width, height]).toEqual([300, 400])
    })

    test("is not encoded again when its size is within the limits", async () => {
        const { imageEditor } = await renderOnlineExport()
        expect(imageEditor.calls).toEqual([])
    })

    test("has no GPS or device tag", async () => {
        const sourceJpeg = insertSegment(NOISY_JPEG, EXIF_MARKER, "Exif\0\0GPSLatitude iPhone")
        const jpeg = await saveFile(await renderOnlineExport(sourceJpeg))
        expect(containsText(jpeg, "Exif")).toBe(false)
    })

    test("is raised to 54 KB by a higher quality", async () => {
        const sourceJpeg = createNoisyJpeg(20)
        const jpeg = await saveFile(await renderOnlineExport(sourceJpeg))
        expect(sourceJpeg.length).toBeLessThan(54_000)
        expect(jpeg.length).toBeGreaterThanOrEqual(54 * 1024)
    })

    test("is reduced to 10 MB", async () => {
        const sourceJpeg = Buffer.concat([NOISY_JPEG, Buffer.alloc(10_000_000)])
        const jpeg = await saveFile(await renderOnlineExport(sourceJpeg))
        expect(jpeg.length).toBeLessThanOrEqual(10_000_000)
    })

    test("is refused when it cannot reach 54 KB", async () => {
        await renderOnlineExport(encodeJpeg(drawImage(64, 64, () => [200, 200, 200])))
        expect(screen.getByText("This photo can’t be uploaded")).toBeTruthy()
        expect(screen.getByRole("button", { name: "Save to Photos" })).toBeDisabled()
    })
})

describe("saving and sharing", () => {
    test("the button is busy while the photo is being saved", async () => {
        const { photoLibrary } = await renderOnlineExport()
        jest.spyOn(photoLibrary, "saveImage").mockReturnValue(new Promise(() => undefined))
        await press("Save to Photos")
        expect(screen.getByRole("button", { name: "Save to Photos" })).toBeBusy()
    })

    test("Done returns to the tab after a save", async () => {
        await saveFile(await renderOnlineExport())
        await press("Done")
        expect(screen.getByRole("tab", { name: "Photo" })).toBeSelected()
    })

    test("a denied permission leads to the system settings", async () => {
        const { photoLibrary, system } = await renderOnlineExport()
        photoLibrary.outcome = "denied"
        await press("Save to Photos")
        await press("Open settings")
        expect(system.settingsOpenCount).toBe(1)
    })

    test("a failed save is shown", async () => {
        const { photoLibrary } = await renderOnlineExport()
        photoLibrary.outcome = "failed"
        await press("Save to Photos")
        expect(screen.getByText("Couldn’t save to Photos")).toBeTruthy()
    })

    test("a failed share is shown", async () => {
        const { sharing } = await renderOnlineExport()
        sharing.shouldFail = true
        await press("Share")
        expect(screen.getByText("Couldn’t share the photo")).toBeTruthy()
    })

    test("the confirmation does not carry over to another file", async () => {
        await saveFile(await renderOnlineExport())
        await press("Print sheet", "radio")
        expect(screen.queryByText("Saved to Photos")).toBeNull()
    })
})

describe("temporary files", () => {
    test("a shared file outlives the share call", async () => {
        const { files, sharing } = await renderOnlineExport()
        await press("Share")
        expect(files.listTemporaryUris()).toEqual([sharing.sharedFiles[0]?.uri])
    })

    test("none remains after leaving the screen", async () => {
        const { files } = await renderSheetExport({ sourceJpeg: NOISY_JPEG })
        await press("Online renewal", "radio")
        await press("Share")
        await press("Done")
        expect(files.listTemporaryUris()).toEqual([])
    })

    test("none remains after a failed encoding", async () => {
        const { files, imageEditor } = await renderReview()
        imageEditor.shouldFail = true
        await openScreen("Make print sheet")
        expect(files.listTemporaryUris()).toEqual([])
    })
})
