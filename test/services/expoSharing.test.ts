import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { expoSharing } from "../../src/services/sharing/expoSharing"

jest.mock("expo-print", () => ({ printAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

test("printHtml passes the document with margins of 54 points", async () => {
    await expoSharing.printHtml("<p>Letter</p>")
    expect(printAsync).toHaveBeenLastCalledWith({
        html: "<p>Letter</p>",
        margins: { top: 54, right: 54, bottom: 54, left: 54 },
    })
})

test("printHtml resolves when the iOS print dialog is cancelled", async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(
        Object.assign(new Error("Printing did not complete"), { code: "ERR_PRINT_INCOMPLETE" }),
    )
    await expect(expoSharing.printHtml("<p>Letter</p>")).resolves.toBeUndefined()
})

test("printHtml rejects when the print job fails", async () => {
    const error = Object.assign(new Error("Printing job encountered an error"), {
        code: "ERR_PRINTING_JOB_FAILED",
    })
    jest.mocked(printAsync).mockRejectedValueOnce(error)
    await expect(expoSharing.printHtml("<p>Letter</p>")).rejects.toBe(error)
})

test("shareText passes the text as the message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
    await expoSharing.shareText("Letter")
    expect(share).toHaveBeenLastCalledWith({ message: "Letter" })
})

test("shareText resolves when the share sheet is dismissed", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" })
    await expect(expoSharing.shareText("Letter")).resolves.toBeUndefined()
})

test.each([
    ["jpeg", { mimeType: "image/jpeg", UTI: "public.jpeg" }],
    ["calendar", { mimeType: "text/calendar", UTI: "com.apple.ical.ics" }],
] as const)("shareFile declares the type of a %s file", async (fileType, expectedOptions) => {
    await expoSharing.shareFile("file:///cache/export", fileType)
    expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/export", expectedOptions)
})
