import contacts from "../../data/contacts.json"

export type ChecklistLink = "photo" | "fee" | "consent"

export interface ChecklistItem {
    /** Stored with a tick. It changes whenever a ticked item would have to be prepared again. */
    key: string
    kind:
        | "form"
        | "passport"
        | "evidence"
        | "identity"
        | "parents"
        | "photo"
        | "payment"
        | "appointment"
        | "trip"
    label: string
    detail: string
    /** The screen that helps with this item. */
    link?: ChecklistLink
}

const FORM_DETAIL = `Print it single-sided from ${contacts.officialSite}. Use black ink, give the Social Security number, and cross nothing out.`

export const FORM_ITEMS = {
    ds82: {
        key: "form_ds82",
        kind: "form",
        label: "Form DS-82, signed and dated",
        detail: `Both application pages. ${FORM_DETAIL}`,
    },
    ds11: {
        key: "form_ds11",
        kind: "form",
        label: "Form DS-11, not signed",
        detail: `Sign only when the agent asks. ${FORM_DETAIL}`,
    },
    ds5504: {
        key: "form_ds5504",
        kind: "form",
        label: "Form DS-5504, signed and dated",
        detail: `Both application pages. ${FORM_DETAIL}`,
    },
    ds5504Child: {
        key: "form_ds5504",
        kind: "form",
        label: "Form DS-5504, signed by a parent",
        detail: `Both application pages. ${FORM_DETAIL}`,
    },
} satisfies Record<string, ChecklistItem>

export const EVIDENCE_ITEMS = {
    passport: {
        key: "passport",
        kind: "passport",
        label: "Most recent passport",
        detail: "The original. To renew both a book and a card, include both.",
    },
    passportToCorrect: {
        key: "passport",
        kind: "passport",
        label: "Current passport",
        detail: "The original that needs correcting.",
    },
    passportInHand: {
        key: "passport_in_hand",
        kind: "passport",
        label: "Passport in hand",
        detail: "You keep it, but it is canceled as soon as you submit.",
    },
    citizenship: {
        key: "citizenship",
        kind: "evidence",
        label: "Proof of citizenship, and a photocopy",
        detail: "An original or certified copy, such as a birth certificate. Photocopy every printed side.",
    },
    passportAsCitizenship: {
        key: "citizenship",
        kind: "passport",
        label: "Last passport, and a photocopy",
        detail: "It proves citizenship, even when expired. So does a certified birth certificate.",
    },
    damagedPassport: {
        key: "damaged_passport",
        kind: "passport",
        label: "Damaged passport and a signed note",
        detail: "Explain how the damage happened.",
    },
    lossReport: {
        key: "loss_report",
        kind: "passport",
        label: "Details of the loss, or Form DS-64",
        detail: "Add the police report if there is one.",
    },
    photoId: {
        key: "photo_id",
        kind: "identity",
        label: "Photo ID, and a photocopy",
        detail: "Copy front and back, single-sided. No digital IDs. Out of state? Bring a second ID.",
    },
    parentIds: {
        key: "parent_ids",
        kind: "identity",
        label: "Parents’ photo IDs, and photocopies",
        detail: "Copy front and back, single-sided. No digital IDs.",
    },
    parentage: {
        key: "parentage",
        kind: "evidence",
        label: "Proof that you are the parents",
        detail: "Such as a birth certificate that names you.",
    },
    parentConsent: {
        key: "parent_consent",
        kind: "parents",
        label: "Both parents’ consent",
        detail: "Both come with the child. If one can’t, bring consent or custody papers.",
        link: "consent",
    },
    parentAwareness: {
        key: "parent_awareness",
        kind: "parents",
        label: "Proof that a parent knows",
        detail: "At 16 or 17, a parent comes along, or signs a note and adds a copy of their ID.",
    },
} satisfies Record<string, ChecklistItem>

export const CHANGE_ITEMS = {
    nameDocument: {
        key: "name_document",
        kind: "evidence",
        label: "Name-change document",
        detail: "A certified copy of the marriage certificate or court order. It is returned.",
    },
    nameAffidavit: {
        key: "name_affidavit",
        kind: "evidence",
        label: "Form DS-60 and three public records",
        detail: "The records must show five years of using the new name.",
    },
    correctData: {
        key: "correct_data",
        kind: "evidence",
        label: "Proof of the correct details",
        detail: "A document that shows what the passport should say.",
    },
    correctionEvidence: {
        key: "correction_evidence",
        kind: "evidence",
        label: "Proof of what needs to change",
        detail: "A certified name-change document, proof of the correct details, or the evidence you were asked for.",
    },
} satisfies Record<string, ChecklistItem>

export const PHOTO_ITEMS = {
    stapled: {
        key: "photo_stapled",
        kind: "photo",
        label: "Photo, stapled to the form",
        detail: "2 x 2 in, under 6 months old, not bent.",
        link: "photo",
    },
    loose: {
        key: "photo_loose",
        kind: "photo",
        label: "Photo, loose and unstapled",
        detail: "2 x 2 in, under 6 months old. The agent staples it.",
        link: "photo",
    },
    digital: {
        key: "photo_digital",
        kind: "photo",
        label: "Digital photo",
        detail: "The original file, taken in the last 6 months. No scans or filters.",
        link: "photo",
    },
} satisfies Record<string, ChecklistItem>

export const AGENCY_ITEMS: ChecklistItem[] = [
    {
        key: "appointment",
        kind: "appointment",
        label: "Appointment confirmation",
        detail: "Bring it printed.",
    },
    {
        key: "travel_proof",
        kind: "trip",
        label: "Proof of travel",
        detail: "Your ticket or itinerary, printed.",
    },
]
