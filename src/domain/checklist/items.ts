export type ChecklistLink = "photo" | "fee" | "consent"

export interface ChecklistItem {
    /** Stored with a tick. It changes whenever a ticked item would have to be prepared again. */
    key: string
    label: string
    detail: string
    /** The screen that helps with this item. */
    link?: ChecklistLink
}

const PRINTING_DETAIL = "Single-sided, in black ink, with no corrections."

export const FORM_ITEMS = {
    ds82: {
        key: "form_ds82",
        label: "Form DS-82, signed and dated",
        detail: `Both application pages. ${PRINTING_DETAIL}`,
    },
    ds11: {
        key: "form_ds11",
        label: "Form DS-11, not signed",
        detail: `Sign only when the agent asks. ${PRINTING_DETAIL}`,
    },
    ds5504: {
        key: "form_ds5504",
        label: "Form DS-5504, signed and dated",
        detail: `Both application pages. ${PRINTING_DETAIL}`,
    },
    ds5504Child: {
        key: "form_ds5504",
        label: "Form DS-5504, signed by a parent",
        detail: `Both application pages. ${PRINTING_DETAIL}`,
    },
} satisfies Record<string, ChecklistItem>

export const EVIDENCE_ITEMS = {
    passport: {
        key: "passport",
        label: "Most recent passport",
        detail: "The original. To renew both a book and a card, include both.",
    },
    passportToCorrect: {
        key: "passport",
        label: "Current passport",
        detail: "The original that needs correcting.",
    },
    passportInHand: {
        key: "passport_in_hand",
        label: "Passport in hand",
        detail: "You keep it, but it is canceled as soon as you submit.",
    },
    citizenship: {
        key: "citizenship",
        label: "Proof of citizenship, and a photocopy",
        detail: "An original or certified copy, such as a birth certificate. Photocopy every printed side.",
    },
    damagedPassport: {
        key: "damaged_passport",
        label: "Damaged passport and a signed note",
        detail: "Explain how the damage happened.",
    },
    lossReport: {
        key: "loss_report",
        label: "Details of the loss, or Form DS-64",
        detail: "Add the police report if there is one.",
    },
    photoId: {
        key: "photo_id",
        label: "Photo ID, and a photocopy",
        detail: "Copy front and back, single-sided. No digital IDs. Out of state? Bring a second ID.",
    },
    parentIds: {
        key: "parent_ids",
        label: "Parents’ photo IDs, and photocopies",
        detail: "Copy front and back, single-sided. No digital IDs.",
    },
    parentage: {
        key: "parentage",
        label: "Proof that you are the parents",
        detail: "Such as a birth certificate that names you.",
    },
    parentConsent: {
        key: "parent_consent",
        label: "Both parents’ consent",
        detail: "Both come with the child. If one can’t, bring consent or custody papers.",
        link: "consent",
    },
    parentAwareness: {
        key: "parent_awareness",
        label: "Proof that a parent knows",
        detail: "At 16 or 17, a parent comes along, or signs a note and adds a copy of their ID.",
    },
} satisfies Record<string, ChecklistItem>

export const CHANGE_ITEMS = {
    nameDocument: {
        key: "name_document",
        label: "Name-change document",
        detail: "A certified copy of the marriage certificate or court order. It is returned.",
    },
    nameAffidavit: {
        key: "name_affidavit",
        label: "Form DS-60 and three public records",
        detail: "The records must show five years of using the new name.",
    },
    correctData: {
        key: "correct_data",
        label: "Proof of the correct details",
        detail: "A document that shows what the passport should say.",
    },
    correctionEvidence: {
        key: "correction_evidence",
        label: "Proof of what needs to change",
        detail: "A certified name-change document, proof of the correct details, or the evidence you were asked for.",
    },
} satisfies Record<string, ChecklistItem>

export const PHOTO_ITEMS = {
    stapled: {
        key: "photo_stapled",
        label: "Photo, stapled to the form",
        detail: "2 x 2 in, under 6 months old, not bent.",
        link: "photo",
    },
    loose: {
        key: "photo_loose",
        label: "Photo, loose",
        detail: "2 x 2 in, under 6 months old. Don’t staple it: the agent does.",
        link: "photo",
    },
    digital: {
        key: "photo_digital",
        label: "Digital photo",
        detail: "The original file, taken in the last 6 months. No scans or filters.",
        link: "photo",
    },
} satisfies Record<string, ChecklistItem>

export const AGENCY_ITEMS: ChecklistItem[] = [
    { key: "appointment", label: "Appointment confirmation", detail: "Bring it printed." },
    { key: "travel_proof", label: "Proof of travel", detail: "Your ticket or itinerary, printed." },
]
