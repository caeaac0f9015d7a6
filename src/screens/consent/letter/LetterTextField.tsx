import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import type { TextInputProps } from "react-native"
import { ControlledTextField } from "../../../components/form/ControlledTextField"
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

export function LetterTextField({ kind, ...fieldProps }: LetterTextFieldProps): ReactElement {
    const { control } = useFormContext<LetterValues>()
    return <ControlledTextField control={control} {...fieldProps} {...INPUT_PROPS[kind]} />
}
