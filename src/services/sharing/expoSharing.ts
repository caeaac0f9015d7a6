import { printAsync } from "expo-print"
import { shareAsync, type SharingOptions } from "expo-sharing"
import { Share } from "react-native"
import type { SharedFileType, Sharing } from "./Sharing"

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
    jpeg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
    calendar: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
}

export const expoSharing: Sharing = {
    async shareText(text) {
        await Share.share({ message: text })
    },
    shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
    printHtml: (html) => printAsync({ html }),
}
