import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import type { TextInputProps } from "react-native"
import { TextField } from "../../../components/form/TextField"
import type { LetterField, LetterValues } from "../../../domain/consent/templates"

interface LetterTextFieldProps {
    name: LetterField
    label: string
    kind: keyof typeof INPUT_PROPS
    hint?: string
}

const INPUT_PROPS = {
    name: { autoCapitalize: "words", autoCorrect: false },
    phone: { inputMode: "tel" },
    phrase: { autoCapitalize: "none" },
} satisfies Record<string, TextInputProps>

export function LetterTextField({ name, kind, ...fieldProps }: LetterTextFieldProps): ReactElement {
    const { field, fieldState } = useController<LetterValues>({ name })
    return (
        <TextField
            {...fieldProps}
            {...INPUT_PROPS[kind]}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
        />
    )
}
