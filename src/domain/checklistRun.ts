import * as v from "valibot"
import { recordOwnerEntries } from "./personRecord"

export const checklistRunSchema = v.object({
    ...recordOwnerEntries,
    /** Includes keys of items that the current options omit, so their ticks can return. */
    doneKeys: v.array(v.string()),
    /** Asked on the checklist when the quiz did not ask. */
    hasNameChanged: v.optional(v.boolean()),
})
export type ChecklistRun = v.InferOutput<typeof checklistRunSchema>

export function toggleKey(doneKeys: string[], key: string): string[] {
    return doneKeys.includes(key)
        ? doneKeys.filter((doneKey) => doneKey !== key)
        : [...doneKeys, key]
}
