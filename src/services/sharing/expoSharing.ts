import { printAsync, type PageMargins } from "expo-print"
import { shareAsync, type SharingOptions } from "expo-sharing"
import { Share } from "react-native"
import { PAGE_MARGIN_POINTS } from "../../config/print"
import type { SharedFileType, Sharing } from "./Sharing"

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
    jpeg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
    calendar: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
}

/** iOS defaults to no margins. Android ignores this option and reads the document's `@page` rule. */
const IOS_PAGE_MARGINS: PageMargins = {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
}

/** iOS rejects with PrintIncompleteException when its dialog is dismissed. Android resolves. */
function isPrintCancellation(error: unknown): boolean {
    return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE"
}

export const expoSharing: Sharing = {
    async shareText(text) {
        await Share.share({ message: text })
    },
    shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
    async printHtml(html) {
        try {
            await printAsync({ html, margins: IOS_PAGE_MARGINS })
        } catch (error) {
            if (!isPrintCancellation(error)) throw error
        }
    },
}
