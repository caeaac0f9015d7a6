import * as v from "valibot"
import { timestampSchema } from "../dates"
import { photoModeSchema } from "./source"

const checkStateSchema = v.picklist(["unchecked", "pass", "fail"])

export const photoDraftSchema = v.object({
    id: v.string(),
    profileId: v.nullable(v.string()),
    mode: photoModeSchema,
    /** The whole image: upright, opaque and without metadata. */
    sourceFileName: v.string(),
    /** The 600 x 600 px crop. */
    cropFileName: v.string(),
    imageWidth: v.number(),
    imageHeight: v.number(),
    /** Landmarks and crop are in pixels of the source image. */
    landmarks: v.object({ crownY: v.number(), chinY: v.number(), centerX: v.number() }),
    crop: v.object({ x: v.number(), y: v.number(), size: v.number() }),
    checks: v.object({
        background: checkStateSchema,
        headSize: checkStateSchema,
        lighting: checkStateSchema,
        glasses: checkStateSchema,
        expression: checkStateSchema,
    }),
    /** Null until the current crop has been measured. */
    measurement: v.nullable(v.object({ meanLuma: v.number(), hints: v.array(v.string()) })),
    createdAt: timestampSchema,
})
export type PhotoDraft = v.InferOutput<typeof photoDraftSchema>

export const UNCHECKED_PHOTO_CHECKS: PhotoDraft["checks"] = {
    background: "unchecked",
    headSize: "unchecked",
    lighting: "unchecked",
    glasses: "unchecked",
    expression: "unchecked",
}
