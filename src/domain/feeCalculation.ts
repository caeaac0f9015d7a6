import * as v from "valibot"
import { isoDateSchema } from "./dates"
import { ageGroupSchema } from "./fees"
import { recordOwnerEntries } from "./personRecord"
import { passportTypeSchema } from "./profile"
import { routeSchema } from "./route"

/** An absent input follows the quiz or the profile, so a default is never stored as a choice. */
const feeChoicesSchema = v.partial(
    v.object({
        route: routeSchema,
        ageGroup: ageGroupSchema,
        product: passportTypeSchema,
        expedited: v.boolean(),
        fastReturn: v.boolean(),
        memoName: v.string(),
        memoDob: isoDateSchema,
    }),
)
export type FeeChoices = v.InferOutput<typeof feeChoicesSchema>

/** Holds the inputs only, so that totals always come from the current fee table. */
export const feeCalculationSchema = v.object({
    ...recordOwnerEntries,
    ...feeChoicesSchema.entries,
    /** True once saved from the calculator. The checklist saves only a route and an age group. */
    isReviewed: v.optional(v.boolean()),
})
export type FeeCalculation = v.InferOutput<typeof feeCalculationSchema>
