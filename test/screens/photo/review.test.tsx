import { screen } from "@testing-library/react-native"
import { SAVE_FAILURE_MESSAGE } from "../../../src/hooks/useSave"
import { drawPortrait, encodeJpeg } from "../../builders/drawPortrait"
import { launchApp, openTab, press } from "../../support/renderApp"
import { DRAFT_ROW_NAME, openScreen, renderDraftList, renderReview } from "./draftSupport"

const UNMEASURED = { measurement: null }

test("shows the measured head height", async () => {
    await renderReview()
    expect(screen.getByText("1.19 in")).toBeTruthy()
})

test("says when the photo is older than six months", async () => {
    await renderReview({ draft: { createdAt: "2026-07-01T17:00:00.000Z" } })
    expect(screen.getByText("This photo is over 6 months old")).toBeTruthy()
})

describe("the checklist", () => {
    test("reopens with its checks after a restart", async () => {
        const services = await renderReview()
        await press("Lighting looks right", "radio")
        await launchApp(services)
        await openTab("Photo")
        await openScreen(DRAFT_ROW_NAME)
        expect(screen.getByRole("radio", { name: "Lighting looks right" })).toBeChecked()
    })

    test("says how to fix a crossed item", async () => {
        await renderReview()
        await press("No glasses needs fixing", "radio")
        expect(screen.getByText(/^Take them off/)).toBeTruthy()
    })

    test("uses baby wording in baby mode", async () => {
        await renderReview({ draft: { mode: "baby" } })
        expect(screen.getByText(/infant’s eyes may be closed/)).toBeTruthy()
    })

    test("shows a failed save and leaves the item unchecked", async () => {
        const { storage } = await renderReview()
        storage.shouldFail = (operation) => operation === "write"
        await press("Lighting looks right", "radio")
        expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeTruthy()
        expect(screen.getByRole("radio", { name: "Lighting looks right" })).not.toBeChecked()
    })
})

describe("the hints", () => {
    test("are not measured during the screen's entrance", async () => {
        const { files } = await renderDraftList({ draft: UNMEASURED })
        const readBytes = jest.spyOn(files, "readBytes")
        await press(DRAFT_ROW_NAME)
        expect(screen.getAllByText("Measuring…")).toHaveLength(2)
        expect(readBytes).not.toHaveBeenCalled()
    })

    test("come from the crop's pixels", async () => {
        const cropJpeg = encodeJpeg(drawPortrait({ background: [205, 225, 250] }))
        await renderReview({ draft: UNMEASURED, cropJpeg })
        expect(screen.getByText("The background looks tinted")).toBeTruthy()
    })

    test("are stored in the draft", async () => {
        const { storage } = await renderReview({ draft: UNMEASURED })
        expect(storage.readCollection("photoDrafts")).toMatchObject([
            { measurement: { meanLuma: expect.any(Number), hints: [] } },
        ])
    })

    test("are not measured again once stored", async () => {
        const { files } = await renderDraftList()
        const readBytes = jest.spyOn(files, "readBytes")
        await openScreen(DRAFT_ROW_NAME)
        expect(readBytes).not.toHaveBeenCalled()
    })

    test("do not block the export", async () => {
        await renderReview({ draft: { measurement: { meanLuma: 60, hints: ["too_dark"] } } })
        expect(screen.getByText("The photo looks too dark")).toBeTruthy()
        expect(screen.getByRole("button", { name: "Make print sheet" })).toBeEnabled()
    })

    test("give way to a check by eye when the crop cannot be decoded", async () => {
        await renderReview({ draft: UNMEASURED, cropJpeg: new Uint8Array(8) })
        expect(screen.getAllByText("Not measured. Check it by eye.")).toHaveLength(2)
    })
})

test.each(["cropJpeg", "sourceJpeg"])("a draft without its %s file offers Retake", async (file) => {
    await renderReview({ [file]: null })
    expect(screen.getByText("This photo is missing")).toBeTruthy()
    expect(screen.getByRole("button", { name: "Retake" })).toBeTruthy()
})
