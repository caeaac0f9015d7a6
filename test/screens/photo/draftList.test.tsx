import { screen } from "@testing-library/react-native"
import { UNCHECKED_PHOTO_CHECKS } from "../../../src/domain/photo/draft"
import { openTab, press, renderApp } from "../../support/renderApp"
import { DRAFT_ROW_NAME, renderDraftList } from "./draftSupport"

test("the list is absent without drafts", async () => {
    await renderApp()
    await openTab("Photo")
    expect(screen.queryByText("Your photos")).toBeNull()
})

test("a row shows the person, the date and the progress", async () => {
    await renderDraftList({ draft: { checks: { ...UNCHECKED_PHOTO_CHECKS, glasses: "pass" } } })
    expect(
        screen.getByRole("button", { name: /^Ana Lopez, Jan [56], 2027, 1 of 5 checked$/ }),
    ).toBeTruthy()
})

test("a row says when the photo is older than six months", async () => {
    await renderDraftList({ draft: { createdAt: "2026-07-01T17:00:00.000Z" } })
    expect(screen.getByText("6+ months old")).toBeTruthy()
})

test("a row says when the photo's file is missing", async () => {
    await renderDraftList({ cropJpeg: null })
    expect(screen.getByText("Missing: retake")).toBeTruthy()
})

test("deleting a draft removes its row and its files", async () => {
    const { files } = await renderDraftList()
    await press(/^Delete photo: /)
    await press("Delete photo")
    expect(screen.queryByRole("button", { name: DRAFT_ROW_NAME })).toBeNull()
    expect(files.listPhotos()).toEqual([])
})

test("cancelling the confirmation keeps the files", async () => {
    const { files } = await renderDraftList()
    await press(/^Delete photo: /)
    await press("Cancel")
    expect(files.listPhotos()).toHaveLength(2)
})

test("a failed deletion is shown and keeps the files", async () => {
    const { files, storage } = await renderDraftList()
    storage.shouldFail = (operation) => operation === "write"
    await press(/^Delete photo: /)
    await press("Delete photo")
    expect(screen.getByText("Couldn’t delete the photo. Try again.")).toBeTruthy()
    expect(files.listPhotos()).toHaveLength(2)
})
