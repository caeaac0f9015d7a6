import type { ReactElement } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { IconButton } from "../button/IconButton"
import { Touchable } from "../button/Touchable"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"
import { Field, type FieldProps } from "./Field"
import { inputStyles } from "./inputStyle"

interface SelectFieldProps extends FieldProps {
    valueText: string | undefined
    placeholder: string
    icon?: IconName
    onPress: () => void
    /** Adds a button that empties the field. */
    onClear?: () => void
}

/** A field whose value is chosen in a sheet or a dialog. */
export function SelectField({
    label,
    hint,
    error,
    valueText,
    placeholder,
    icon = "chevron-down",
    onPress,
    onClear,
}: SelectFieldProps): ReactElement {
    const { colors } = useTheme()
    const isClearable = onClear !== undefined && valueText !== undefined

    function handlePress(): void {
        Keyboard.dismiss()
        onPress()
    }

    return (
        <Field label={label} hint={hint} error={error}>
            <View style={styles.container}>
                <Touchable
                    role="button"
                    aria-label={`${label}, ${valueText ?? placeholder}`}
                    accessibilityHint={error ?? hint}
                    onPress={handlePress}
                    style={[
                        inputStyles.box,
                        styles.box,
                        { borderColor: error ? colors.error : colors.inputBorder },
                    ]}
                >
                    <Text color={valueText ? "text" : "secondaryText"} style={styles.value}>
                        {valueText ?? placeholder}
                    </Text>
                    {!isClearable && <Icon name={icon} size={16} />}
                </Touchable>
                {isClearable && (
                    <View style={styles.clearButton}>
                        <IconButton
                            icon="circle-xmark"
                            color="secondaryText"
                            label={`Clear ${label}`}
                            onPress={onClear}
                        />
                    </View>
                )}
            </View>
        </Field>
    )
}

const styles = StyleSheet.create({
    container: { justifyContent: "center" },
    box: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    value: { flex: 1 },
    clearButton: { position: "absolute", right: SPACING.xxs },
})
