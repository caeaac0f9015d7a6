import feeTable from "../../data/fees.json"
import { formatAmountInFigures } from "../amountInWords"
import type { ApplicationPlan } from "../applicationPlan"
import type { ChecklistRun } from "../checklistRun"
import {
    AGENCY_ITEMS,
    CHANGE_ITEMS,
    EVIDENCE_ITEMS,
    FORM_ITEMS,
    PHOTO_ITEMS,
    type ChecklistItem,
} from "./items"

export interface Checklist {
    items: (ChecklistItem & { isDone: boolean })[]
    doneCount: number
    isReady: boolean
}

/** True when a name change would add an item and the quiz has not settled it. */
export function isNameChangeUnknown({ route, answers }: ApplicationPlan): boolean {
    const isPaperApplication = route === "ds82" || route === "ds11"
    return isPaperApplication && !answers.dataChange && answers.passportCondition !== "none"
}

function getNameChangeItems(plan: ApplicationPlan, hasNameChanged: boolean): ChecklistItem[] {
    const { dataChange } = plan.answers
    if (dataChange === "name_undocumented" && plan.route === "ds11")
        return [CHANGE_ITEMS.nameAffidavit]
    if (dataChange === "printing_error") return [CHANGE_ITEMS.correctData]
    const needsDocument = isNameChangeUnknown(plan)
        ? hasNameChanged
        : dataChange === "name_documented" || dataChange === "name_undocumented"
    return needsDocument ? [CHANGE_ITEMS.nameDocument] : []
}

function getInPersonEvidence({ ageGroup, answers }: ApplicationPlan): ChecklistItem[] {
    const { citizenship, passportAsCitizenship, damagedPassport, lossReport, photoId } =
        EVIDENCE_ITEMS
    const { parentage, parentIds, parentConsent, parentAwareness } = EVIDENCE_ITEMS
    return [
        answers.passportCondition === "intact" ? passportAsCitizenship : citizenship,
        ...(answers.passportCondition === "damaged" ? [damagedPassport] : []),
        ...(answers.passportCondition === "lost_or_stolen" ? [lossReport] : []),
        ...(ageGroup === "under_16" ? [parentage, parentIds, parentConsent] : [photoId]),
        ...(answers.currentAge === "16_to_17" ? [parentAwareness] : []),
    ]
}

function getDocumentItems(plan: ApplicationPlan, hasNameChanged: boolean): ChecklistItem[] {
    const changeItems = getNameChangeItems(plan, hasNameChanged)
    switch (plan.route) {
        case "opr":
            return [EVIDENCE_ITEMS.passportInHand, PHOTO_ITEMS.digital]
        case "ds82":
            return [FORM_ITEMS.ds82, EVIDENCE_ITEMS.passport, ...changeItems, PHOTO_ITEMS.stapled]
        case "ds11":
            return [
                FORM_ITEMS.ds11,
                ...getInPersonEvidence(plan),
                ...changeItems,
                PHOTO_ITEMS.loose,
            ]
        case "ds5504":
            return [
                plan.ageGroup === "under_16" ? FORM_ITEMS.ds5504Child : FORM_ITEMS.ds5504,
                EVIDENCE_ITEMS.passportToCorrect,
                changeItems[0] ?? CHANGE_ITEMS.correctionEvidence,
                PHOTO_ITEMS.stapled,
            ]
    }
}

function formatDollars(amountCents: number): string {
    return `$${formatAmountInFigures(amountCents)}`
}

function getPaymentItems({
    payment,
    submission,
    ageGroup,
    fees,
}: ApplicationPlan): ChecklistItem[] {
    const { totalCents, facilityFeeCents } = fees
    const combinedAmount = formatDollars(totalCents + facilityFeeCents)
    if (payment === "none") return []
    if (payment === "embassy") {
        const detail = "The embassy confirms the amount and tells you how to pay."
        return [
            {
                key: "embassy_payment",
                kind: "payment",
                label: `Payment of ${combinedAmount}`,
                detail,
                link: "fee",
            },
        ]
    }
    if (payment === "card") {
        const detail = submission === "agency" ? "Agencies take no checks." : "You pay on the site."
        return [
            {
                key: "card",
                kind: "payment",
                label: `Credit or debit card for ${combinedAmount}`,
                detail,
                link: "fee",
            },
        ]
    }
    const memoOwner = ageGroup === "under_16" ? "child’s" : "applicant’s"
    const check: ChecklistItem = {
        // A check written for another amount has to be written again.
        key: `check_${totalCents}`,
        kind: "payment",
        label: `Check for ${formatDollars(totalCents)}`,
        detail: `Or a money order, to “${feeTable.stateDepartmentPayee}”. Put the ${memoOwner} full name and date of birth in the memo.`,
        link: "fee",
    }
    const facilityPayment: ChecklistItem = {
        key: "facility_fee",
        kind: "payment",
        label: `Separate payment of ${formatDollars(facilityFeeCents)}`,
        detail: `For the facility. Post offices take a card, or a check to “${feeTable.postOfficePayee}”.`,
    }
    return facilityFeeCents > 0 ? [check, facilityPayment] : [check]
}

/** The order is form, passport or proof of citizenship, name change, photo, payment. */
export function getChecklist(
    plan: ApplicationPlan,
    run: Pick<ChecklistRun, "doneKeys" | "hasNameChanged"> = { doneKeys: [] },
): Checklist {
    const items = [
        ...getDocumentItems(plan, run.hasNameChanged ?? false),
        ...getPaymentItems(plan),
        ...(plan.submission === "agency" ? AGENCY_ITEMS : []),
    ].map((item) => ({ ...item, isDone: run.doneKeys.includes(item.key) }))
    const doneCount = items.filter(({ isDone }) => isDone).length
    return { items, doneCount, isReady: doneCount === items.length }
}
