import { screen } from "@testing-library/react-native"
import { decode } from "jpeg-js"
import { getSheetLayout } from "../../../src/domain/photo/sheet"
import { drawImage, encodeJpeg, getPixel } from "../../builders/drawPortrait"
import { readDensity } from "../../builders/jpegSegments"
import { openTab, press, renderApp } from "../../support/renderApp"
import { openScreen, renderReview } from "./draftSupport"

const PICTURE_SIZE = { width: 900, height: 1200 }

test("Acceptance check 9: a capture is exported as an 1800 x 1200 px sheet of 2 x 2 in copies", async () => {
    const { camera, files, photoLibrary } = await renderApp()
    const grayJpeg = encodeJpeg(
        drawImage(PICTURE_SIZE.width, PICTURE_SIZE.height, () => [90, 90, 90]),
    )
    const uri = files.writeTemporaryFile("capture.jpg", grayJpeg)
    jest.spyOn(camera, "takePicture").mockResolvedValue({ uri, ...PICTURE_SIZE })

    await openTab("Photo")
    await press("Take photo")
    await openScreen("Shutter")
    await openScreen("Use this photo")
    await openScreen("Make print sheet")
    await press("Save to Photos")

    const [jpeg = new Uint8Array()] = photoLibrary.savedImages
    const sheet = decode(jpeg)
    const countGrayPixels = (length: number, getLevel: (index: number) => number) =>
        Array.from({ length }, (_, index) => getLevel(index)).filter(
            (level) => Math.abs(level - 90) < 20,
        ).length
    const [{ x, y } = { x: 0, y: 0 }] = getSheetLayout("two_copies").copies
    expect([sheet.width, sheet.height]).toEqual([1800, 1200])
    expect(readDensity(jpeg)).toEqual({ unit: "dpi", x: 300, y: 300 })
    expect(countGrayPixels(1800, (column) => getPixel(sheet, column, y + 300)[0])).toBe(2 * 600)
    expect(countGrayPixels(1200, (row) => getPixel(sheet, x + 100, row)[0])).toBe(600)
})

test("Retake opens the camera for the same person", async () => {
    await renderReview()
    await press("Retake")
    expect(screen.getByRole("heading", { name: "Ana’s photo" })).toBeTruthy()
    expect(screen.getByRole("button", { name: "Shutter" })).toBeTruthy()
})

test("an adjusted crop is measured again", async () => {
    await renderReview({
        draft: {
            imageWidth: 600,
            imageHeight: 600,
            landmarks: { crownY: 70, chinY: 410, centerX: 300 },
            crop: { x: 0, y: 0, size: 600 },
            measurement: { meanLuma: 60, hints: ["too_dark"] },
        },
    })
    await openScreen("Adjust")
    await press("Move line up")
    await openScreen("Use this photo")
    expect(screen.getByText("Looks even and sharp")).toBeTruthy()
})
