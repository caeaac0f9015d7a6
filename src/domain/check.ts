import feeTable from "../data/fees.json"
import { formatAmountInFigures, formatAmountInWords } from "./amountInWords"
import type { IsoDate } from "./dates"
import { MAX_NAME_LENGTH } from "./profile"

export type CheckPart = "date" | "payee" | "figures" | "words" | "memo" | "signature"

interface CheckDetails {
    amountCents: number
    date: IsoDate
    memoName: string
    memoDob: IsoDate | null
}

/** Returns MM/DD/YYYY in every locale, as a U.S. check requires. */
function formatUsDate(date: IsoDate): string {
    const [year, month, day] = date.split("-")
    return `${month}/${day}/${year}`
}

function normalizeName(name: string): string {
    return name.trim().replace(/\s+/g, " ")
}

export function getMemoNameError(memoName: string): string | undefined {
    return [...normalizeName(memoName)].length > MAX_NAME_LENGTH
        ? `Only ${MAX_NAME_LENGTH} characters fit on the sample. Write the full name on your check.`
        : undefined
}

/** Returns the text of each part. A part that the user has yet to fill in is empty. */
export function getCheckEntries({
    amountCents,
    date,
    memoName,
    memoDob,
}: CheckDetails): Record<CheckPart, string> {
    const name = getMemoNameError(memoName) ? "" : normalizeName(memoName)
    return {
        date: formatUsDate(date),
        payee: feeTable.stateDepartmentPayee,
        figures: formatAmountInFigures(amountCents),
        words: formatAmountInWords(amountCents),
        memo: `${name} ${memoDob ? formatUsDate(memoDob) : ""}`.trim(),
        signature: "",
    }
}
