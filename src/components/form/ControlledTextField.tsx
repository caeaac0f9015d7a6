import type { ComponentProps, ReactElement } from "react"
import {
    useController,
    type Control,
    type FieldPathByValue,
    type FieldValues,
} from "react-hook-form"
import { TextField } from "./TextField"

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends ComponentProps<
    typeof TextField
> {
    control: Control<Values, unknown, Output>
    name: FieldPathByValue<Values, string>
}

/** A TextField bound to react-hook-form. A keystroke re-renders only this field. */
export function ControlledTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: ControlledTextFieldProps<Values, Output>): ReactElement {
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name })
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            {...props}
        />
    )
}
