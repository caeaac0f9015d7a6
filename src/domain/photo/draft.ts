import * as v from "valibot"
import { addCalendarMonths, timestampSchema, toIsoDate, type IsoDate } from "../dates"
import { CROP_SIDE_PIXELS, PHOTO_SIDE_INCHES, PRINT_DPI } from "./geometry"
import { photoModeSchema } from "./source"

const MAX_PHOTO_AGE_MONTHS = 6

const checkStateSchema = v.picklist(["unchecked", "pass", "fail"])
export type CheckState = v.InferOutput<typeof checkStateSchema>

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

export type PhotoCheck = keyof PhotoDraft["checks"]

/** In display order. */
export const PHOTO_CHECKS: PhotoCheck[] = [
    "background",
    "headSize",
    "lighting",
    "glasses",
    "expression",
]

export function countChecks(draft: PhotoDraft, state: CheckState): number {
    return PHOTO_CHECKS.filter((check) => draft.checks[check] === state).length
}

/** The local date on which the photo was captured or imported. */
export function getDraftDate(draft: PhotoDraft): IsoDate {
    return toIsoDate(new Date(draft.createdAt))
}

export function isDraftOutdated(draft: PhotoDraft, today: IsoDate): boolean {
    return today > addCalendarMonths(getDraftDate(draft), MAX_PHOTO_AGE_MONTHS)
}

/** Keeps each person's drafts together, newest first. The person with the newest draft leads. */
export function sortDrafts(drafts: PhotoDraft[]): PhotoDraft[] {
    const newestFirst = [...drafts].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    )
    const profileIds = [...new Set(newestFirst.map(({ profileId }) => profileId))]
    return profileIds.flatMap((id) => newestFirst.filter(({ profileId }) => profileId === id))
}

export function isCropTooSmall(draft: PhotoDraft): boolean {
    return draft.crop.size < CROP_SIDE_PIXELS
}

/** The detail that reaches the paper: a larger crop is scaled down to 300 dpi. */
export function getPrintDpi(draft: PhotoDraft): number {
    return Math.min(PRINT_DPI, Math.floor(draft.crop.size / PHOTO_SIDE_INCHES))
}
