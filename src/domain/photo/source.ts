import * as v from "valibot"
import { countYearsBetween, type IsoDate } from "../dates"

export const photoModeSchema = v.picklist(["standard", "baby"])
export type PhotoMode = v.InferOutput<typeof photoModeSchema>

/** Baby mode is the default until the first birthday. */
export function getDefaultPhotoMode(dob: IsoDate | undefined, today: IsoDate): PhotoMode {
    return dob !== undefined && countYearsBetween(dob, today) < 1 ? "baby" : "standard"
}

export interface ImageFile {
    uri: string
    width: number
    height: number
}

/** `image` is a temporary file, which the Align screen deletes. */
export interface NewPhotoSource {
    kind: "capture" | "import"
    image: ImageFile
    mode: PhotoMode
    profileId?: string
}

/** The image that the Align screen opens. */
export type AlignSource = NewPhotoSource | { kind: "draft"; draftId: string }
