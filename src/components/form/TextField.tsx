import { useState, type ReactElement, type Ref } from "react"
import { StyleSheet, TextInput, type TextInputProps } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import { FONT_FAMILY, TYPOGRAPHY } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"
import { Field, type FieldProps } from "./Field"
import { inputStyles } from "./inputStyle"

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
    ref?: Ref<TextInput>
}

export function TextField({
    label,
    hint,
    error,
    multiline,
    ...inputProps
}: TextFieldProps): ReactElement {
    const { colors, colorScheme } = useTheme()
    const [isFocused, setIsFocused] = useState(false)
    const validBorderColor = isFocused ? colors.primary : colors.inputBorder
    return (
        <Field label={label} hint={hint} error={error}>
            <TextInput
                aria-label={label}
                accessibilityHint={error ?? hint}
                multiline={multiline}
                keyboardAppearance={colorScheme}
                placeholderTextColor={colors.secondaryText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    inputStyles.box,
                    styles.input,
                    multiline && styles.multiline,
                    { color: colors.text, borderColor: error ? colors.error : validBorderColor },
                ]}
                {...inputProps}
            />
        </Field>
    )
}

const styles = StyleSheet.create({
    // A lineHeight would misalign the text of a single-line iOS input.
    input: {
        fontFamily: FONT_FAMILY.regular,
        fontSize: TYPOGRAPHY.body.fontSize,
        paddingVertical: SPACING.ms,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
    multiline: { minHeight: 96, textAlignVertical: "top" },
})
