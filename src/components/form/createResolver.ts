import { get, set, type FieldErrors, type FieldValues, type Resolver } from "react-hook-form"
import * as v from "valibot"

/**
 * Validates a form with `schema` and reports the first issue of each field. It replaces
 * @hookform/resolvers, whose CommonJS build adds a second copy of both libraries to the bundle.
 */
export function createResolver<Values extends FieldValues, Output>(
    schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
    return (values) => {
        const result = v.safeParse(schema, values)
        if (result.success) return { values: result.output, errors: {} }
        const errors: FieldErrors<Values> = {}
        for (const issue of result.issues) {
            const fieldPath = v.getDotPath(issue) ?? "root"
            if (!get(errors, fieldPath))
                set(errors, fieldPath, { type: issue.type, message: issue.message })
        }
        return { values: {}, errors }
    }
}
