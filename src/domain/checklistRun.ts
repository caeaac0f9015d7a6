import * as v from "valibot"
import { recordOwnerEntries } from "./personRecord"

export const checklistRunSchema = v.object({
    ...recordOwnerEntries,
    doneKeys: v.array(v.string()),
})
export type ChecklistRun = v.InferOutput<typeof checklistRunSchema>
