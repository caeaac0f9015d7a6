import * as v from "valibot"

export const photoModeSchema = v.picklist(["standard", "baby"])
export type PhotoMode = v.InferOutput<typeof photoModeSchema>

export interface ImageFile {
    uri: string
    width: number
    height: number
}

/** The image that the Align screen opens: a new temporary file or a stored draft. */
export type AlignSource =
    | { kind: "capture" | "import"; image: ImageFile; mode: PhotoMode; profileId?: string }
    | { kind: "draft"; draftId: string }
