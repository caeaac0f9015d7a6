import { useEffect, useState } from "react"
import { useForm, useWatch, type UseFormReturn } from "react-hook-form"
import { createResolver } from "../../../components/form/createResolver"
import { createLetterSchema } from "../../../domain/consent/letterSchema"
import {
    groupByAge,
    prefillLetter,
    prefillTrip,
    type Household,
} from "../../../domain/consent/prefill"
import {
    omitSecondParent,
    type ConsentTemplate,
    type LetterValues,
} from "../../../domain/consent/templates"
import { useToday } from "../../../hooks/useClock"
import { usePlannedTrip } from "../../../hooks/usePlannedTrip"
import { useProfiles } from "../../../hooks/useStoredData"

export interface LetterDraft {
    form: UseFormReturn<LetterValues>
    /** Lists the second parent's fields only while `hasSecondParent` is true. */
    template: ConsentTemplate
    household: Household
    values: LetterValues
    hasSecondParent: boolean
    setHasSecondParent: (hasSecondParent: boolean) => void
}

/** Holds the state of one letter in memory. Nothing is written to storage. */
export function useLetterDraft(
    fullTemplate: ConsentTemplate,
    profileId: string | undefined,
): LetterDraft {
    const household = groupByAge(useProfiles(), useToday())
    const [prefill] = useState(() => prefillLetter(fullTemplate, household, profileId))
    const plannedTrip = usePlannedTrip()
    const [hasSecondParent, setHasSecondParent] = useState(prefill.hasSecondParent)
    const template = hasSecondParent ? fullTemplate : omitSecondParent(fullTemplate)
    const form = useForm({
        defaultValues: { ...prefill.values, ...prefillTrip(fullTemplate, plannedTrip) },
        resolver: createResolver(createLetterSchema(template)),
        // The screen scrolls to the first error, which can be a date field that takes no focus.
        shouldFocusError: false,
    })
    const { control, trigger, formState } = form
    const { isSubmitted } = formState
    const values = useWatch({ control, compute: (formValues: LetterValues) => formValues })

    // A change to one field can cause or resolve the error of another.
    useEffect(() => {
        if (isSubmitted) void trigger()
        else if (values.returnDate !== "") void trigger("returnDate")
    }, [values, isSubmitted, trigger])

    return { form, template, household, values, hasSecondParent, setHasSecondParent }
}
