import * as v from "valibot"
import { recordOwnerEntries } from "./personRecord"
import { passportTypeSchema } from "./profile"
import { routeSchema } from "./route"

/** Holds the inputs only, so that totals always come from the current fee table. */
export const feeCalculationSchema = v.object({
    ...recordOwnerEntries,
    route: routeSchema,
    ageGroup: v.picklist(["adult", "under_16"]),
    product: passportTypeSchema,
    expedited: v.boolean(),
    fastReturn: v.boolean(),
})
export type FeeCalculation = v.InferOutput<typeof feeCalculationSchema>
