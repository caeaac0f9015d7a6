import { isFreeCorrection } from "./fees"
import type { QuizResult } from "./quizSession"
import { ROUTE_LABELS } from "./route"
import { getSubmissionMethod, type SubmissionMethod } from "./submission"

export interface Requirement {
    kind: "form" | "passport" | "evidence" | "identity" | "parents" | "photo" | "trip" | "payment"
    title: string
    detail: string
}

const ONLINE_REQUIREMENTS: Requirement[] = [
    { kind: "passport", title: "The last passport", detail: "In hand. You don’t mail it." },
    { kind: "photo", title: "A digital photo", detail: "The original file, not a scan" },
]

const CONDITION_REQUIREMENTS: Record<"damaged" | "lost_or_stolen", Requirement> = {
    damaged: {
        kind: "passport",
        title: "The damaged passport",
        detail: "With a signed note on what happened",
    },
    lost_or_stolen: {
        kind: "passport",
        title: "Details of the loss",
        detail: "Or Form DS-64, and any police report",
    },
}

const DATA_CHANGE_REQUIREMENTS = {
    name_documented: {
        kind: "evidence",
        title: "Proof of the name change",
        detail: "A certified marriage certificate or court order",
    },
    name_undocumented: {
        kind: "evidence",
        title: "Form DS-60, a name affidavit",
        detail: "With three public records covering five years",
    },
    printing_error: {
        kind: "evidence",
        title: "Proof of the correct details",
        detail: "A document that shows what should be printed",
    },
} satisfies Record<string, Requirement>

const PARENTS_REQUIREMENT: Requirement = {
    kind: "parents",
    title: "The child and both parents",
    detail: "With proof that they are the parents",
}

const APPOINTMENT_REQUIREMENT: Requirement = {
    kind: "trip",
    title: "Proof of travel",
    detail: "Printed, with the appointment confirmation",
}

const PAYMENT_TEXT: Record<SubmissionMethod, Omit<Requirement, "kind">> = {
    online: { title: "A credit or debit card", detail: "Checks aren’t accepted online" },
    mail: { title: "A check or money order", detail: "To “U.S. Department of State”" },
    facility: { title: "Two payments", detail: "A check, and a separate facility fee" },
    agency: { title: "A credit or debit card", detail: "Agencies don’t take checks" },
    embassy: { title: "Payment", detail: "The embassy tells you how to pay" },
}

function listDataChangeRequirements({ answers: { dataChange } }: QuizResult): Requirement[] {
    return dataChange && dataChange !== "none" ? [DATA_CHANGE_REQUIREMENTS[dataChange]] : []
}

function listRenewalRequirements(result: QuizResult): Requirement[] {
    const { formName } = ROUTE_LABELS[result.route]
    return [
        { kind: "form", title: `Form ${formName}`, detail: "Signed and dated" },
        { kind: "passport", title: "The last passport", detail: "It goes in with the form" },
        ...listDataChangeRequirements(result),
        { kind: "photo", title: "One 2 x 2 in photo", detail: "Stapled to the form" },
    ]
}

function listInPersonRequirements(result: QuizResult): Requirement[] {
    const { passportCondition, currentAge } = result.answers
    const isChild = currentAge === "under_16"
    const isUnusable = passportCondition === "damaged" || passportCondition === "lost_or_stolen"
    return [
        { kind: "form", title: "Form DS-11", detail: "Unsigned until the agent asks" },
        {
            kind: "evidence",
            title: "Proof of citizenship",
            detail: "Original or certified, and a photocopy",
        },
        ...(isChild ? [PARENTS_REQUIREMENT] : []),
        {
            kind: "identity",
            title: isChild ? "Each parent’s photo ID" : "Photo ID",
            detail: "And a photocopy of its front and back",
        },
        ...(isUnusable ? [CONDITION_REQUIREMENTS[passportCondition]] : []),
        ...listDataChangeRequirements(result),
        { kind: "photo", title: "One 2 x 2 in photo", detail: "Loose. The agent staples it." },
    ]
}

function listDocumentRequirements(result: QuizResult): Requirement[] {
    if (result.route === "opr") return ONLINE_REQUIREMENTS
    return result.route === "ds11"
        ? listInPersonRequirements(result)
        : listRenewalRequirements(result)
}

function getPaymentText(result: QuizResult): Omit<Requirement, "kind"> {
    const submission = getSubmissionMethod(result.route, result.answers)
    if (result.route !== "ds5504") return PAYMENT_TEXT[submission]
    if (isFreeCorrection(result.route, result.answers)) {
        return { title: "No fee", detail: "Correcting an error is free" }
    }
    // An agency always charges for expedited service.
    if (submission === "agency") return PAYMENT_TEXT.agency
    return { title: "No application fee", detail: "Only faster service costs extra" }
}

/** Summarizes what the applicant has to gather. The packing checklist has the full detail. */
export function listRequirements(result: QuizResult): Requirement[] {
    const submission = getSubmissionMethod(result.route, result.answers)
    return [
        ...listDocumentRequirements(result),
        ...(submission === "agency" ? [APPOINTMENT_REQUIREMENT] : []),
        { kind: "payment", ...getPaymentText(result) },
    ]
}
