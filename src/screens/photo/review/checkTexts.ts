import type { PhotoCheck } from "../../../domain/photo/draft"
import type { PhotoHint } from "../../../domain/photo/quality"
import type { PhotoMode } from "../../../domain/photo/source"

interface CheckText {
    title: string
    guidance: string
    /** Shown after the user crosses the item. */
    fix: string
}

const STANDARD_TEXTS: Record<PhotoCheck, CheckText> = {
    background: {
        title: "Background",
        guidance: "White or off-white, no shadows",
        fix: "Use a bare, well-lit white wall, or hang a white sheet. Don’t edit the background.",
    },
    headSize: {
        title: "Head size",
        guidance: "The lines mark the chin and the top of the head",
        fix: "Move the lines to the chin and the top of the head, not the top of the hair.",
    },
    lighting: {
        title: "Lighting",
        guidance: "Even, with no glare or red-eye",
        fix: "Face a window in daylight, and hold the phone still. Don’t brighten it or add a filter.",
    },
    glasses: {
        title: "No glasses",
        guidance: "Not on the face or on the head",
        fix: "Take them off. Keeping them on for medical reasons needs a signed doctor’s statement.",
    },
    expression: {
        title: "Expression",
        guidance: "Both eyes open, mouth closed",
        fix: "Look straight at the camera with your mouth closed. A natural smile is fine.",
    },
}

export const CHECK_TEXTS: Record<PhotoMode, Record<PhotoCheck, CheckText>> = {
    standard: STANDARD_TEXTS,
    baby: {
        ...STANDARD_TEXTS,
        background: {
            title: "Background",
            guidance: "A plain white sheet, with no hands or other people",
            fix: "Lay your baby on a smooth white sheet, or spread one over a car seat.",
        },
        lighting: {
            ...STANDARD_TEXTS.lighting,
            fix: "Lay your baby near a window, and keep your own shadow off the face.",
        },
        expression: {
            title: "Expression",
            guidance: "Whole face, no pacifier. An infant’s eyes may be closed.",
            fix: "Take the pacifier away and wait for a calm moment. A tilted head is fine.",
        },
    },
}

export const HINT_TEXTS: Record<PhotoHint, { check: PhotoCheck; message: string }> = {
    dark_background: { check: "background", message: "The background looks too dark" },
    colored_background: { check: "background", message: "The background looks tinted" },
    too_dark: { check: "lighting", message: "The photo looks too dark" },
    too_bright: { check: "lighting", message: "The photo looks too bright" },
    left_side_darker: { check: "lighting", message: "The face looks darker on the left" },
    right_side_darker: { check: "lighting", message: "The face looks darker on the right" },
    blurry: { check: "lighting", message: "The face looks blurry" },
}

/** Shown under the measured items when none of their hints fires. */
export const NO_HINT_TEXTS: Partial<Record<PhotoCheck, string>> = {
    background: "Looks light enough",
    lighting: "Looks even and sharp",
}
