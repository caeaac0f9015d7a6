import * as v from "valibot"
import feeTable from "../data/fees.json"
import type { PassportType } from "./profile"
import type { QuizAnswers } from "./quizAnswers"
import type { Route } from "./route"
import { getSubmissionMethod } from "./submission"

export const ageGroupSchema = v.picklist(["adult", "under_16"])
export type AgeGroup = v.InferOutput<typeof ageGroupSchema>

export interface FeeOptions {
    route: Route
    ageGroup: AgeGroup
    product: PassportType
    expedited: boolean
    fastReturn: boolean
}

interface FeeLine {
    code: string
    label: string
    amountCents: number
    payee: string
}

export interface Fees {
    /** The lines payable to the State Department. They sum to `totalCents`. */
    lines: FeeLine[]
    totalCents: number
    /** Payable separately. */
    facilityLines: FeeLine[]
    facilityFeeCents: number
}

/** An option that the applicant cannot change: its fixed value, and the reason shown beside it. */
interface OptionLock<Value> {
    value: Value
    reason: string
}

interface OptionLocks {
    ageGroup?: OptionLock<AgeGroup>
    expedited?: OptionLock<boolean>
    fastReturn?: OptionLock<boolean>
}

const PRODUCT_DOCUMENTS: Record<PassportType, string[]> = {
    book: ["book"],
    card: ["card"],
    both: ["book", "card"],
}

export function isOpenToChildren(route: Route): boolean {
    return route === "ds11" || route === "ds5504"
}

export function isFreeCorrection(route: Route, answers: QuizAnswers): boolean {
    return route === "ds5504" && answers.dataChange === "printing_error"
}

function lockOff(reason: string): OptionLock<boolean> {
    return { value: false, reason }
}

function getExpeditedLock(route: Route, answers: QuizAnswers): OptionLocks["expedited"] {
    if (route === "opr") return lockOff("Not offered online")
    if (isFreeCorrection(route, answers)) return lockOff("No charge for a printing error")
    const method = getSubmissionMethod(route, answers)
    if (method === "embassy") return lockOff("Not offered through an embassy")
    if (method === "agency") return { value: true, reason: "Always charged at a passport agency" }
    return undefined
}

function getFastReturnLock(
    { route, product }: FeeOptions,
    answers: QuizAnswers,
): OptionLocks["fastReturn"] {
    if (isFreeCorrection(route, answers)) return lockOff("No charge for a printing error")
    if (answers.residence === "abroad") return lockOff("For U.S. addresses only")
    if (product === "card") return lockOff("For books only. Cards go by First Class Mail.")
    return undefined
}

export function getOptionLocks(options: FeeOptions, answers: QuizAnswers): OptionLocks {
    return {
        ageGroup: isOpenToChildren(options.route)
            ? undefined
            : { value: "adult", reason: "Children under 16 can’t renew. They apply in person." },
        expedited: getExpeditedLock(options.route, answers),
        fastReturn: getFastReturnLock(options, answers),
    }
}

/** Replaces each locked option with its fixed value. */
export function applyOptionLocks(options: FeeOptions, answers: QuizAnswers): FeeOptions {
    const locks = getOptionLocks(options, answers)
    return {
        route: options.route,
        product: options.product,
        ageGroup: locks.ageGroup?.value ?? options.ageGroup,
        expedited: locks.expedited?.value ?? options.expedited,
        fastReturn: locks.fastReturn?.value ?? options.fastReturn,
    }
}

function sumAmounts(lines: FeeLine[]): number {
    return lines.reduce((sumCents, { amountCents }) => sumCents + amountCents, 0)
}

export function getOptionPrice(code: "expedited" | "fast_return"): number {
    return sumAmounts(feeTable.items.filter((item) => item.code === code))
}

/** An unavailable option is never charged. `answers` adds the locks that depend on the quiz. */
export function calculateFees(options: FeeOptions, answers: QuizAnswers = {}): Fees {
    const { route, ageGroup, product, expedited, fastReturn } = applyOptionLocks(options, answers)
    const selectedCodes = [
        ...PRODUCT_DOCUMENTS[product].map((document) => `${ageGroup}_${document}`),
        ...(expedited ? ["expedited"] : []),
        ...(fastReturn ? ["fast_return"] : []),
        "correction",
        "acceptance",
    ]
    const items = feeTable.items.filter(
        ({ code, routes }) => selectedCodes.includes(code) && routes.includes(route),
    )
    const lines = items.filter(({ payee }) => payee === "state_dept")
    const facilityLines = items.filter(({ payee }) => payee === "facility")
    return {
        lines,
        totalCents: sumAmounts(lines),
        facilityLines,
        facilityFeeCents: sumAmounts(facilityLines),
    }
}
