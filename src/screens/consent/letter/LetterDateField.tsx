import type { ComponentProps, ReactElement } from "react"
import { useController } from "react-hook-form"
import { DateField } from "../../../components/form/DateField"
import type { LetterField, LetterValues } from "../../../domain/consent/templates"

interface LetterDateFieldProps extends Omit<
    ComponentProps<typeof DateField>,
    "value" | "onChange" | "error"
> {
    name: LetterField
}

export function LetterDateField({ name, ...dateProps }: LetterDateFieldProps): ReactElement {
    const { field, fieldState } = useController<LetterValues>({ name })
    return (
        <DateField
            {...dateProps}
            value={field.value || null}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    )
}
