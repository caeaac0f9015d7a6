import type { ReactElement } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/theme/metrics"
import { FONT_FAMILY, TYPOGRAPHY } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"
import { IconButton } from "../button/IconButton"
import { Icon } from "../typography/Icon"

interface SearchFieldProps {
    label: string
    value: string
    onChange: (value: string) => void
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
    const { colors, colorScheme } = useTheme()
    return (
        <View
            style={[
                styles.field,
                { backgroundColor: colors.surface, borderColor: colors.inputBorder },
            ]}
        >
            <Icon name="magnifying-glass" size={16} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.secondaryText}
                keyboardAppearance={colorScheme}
                autoCorrect={false}
                returnKeyType="search"
                value={value}
                onChangeText={onChange}
                style={[styles.input, { color: colors.text }]}
            />
            {value !== "" && (
                <IconButton
                    icon="circle-xmark"
                    color="secondaryText"
                    label="Clear search"
                    onPress={() => onChange("")}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingLeft: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        fontFamily: FONT_FAMILY.regular,
        fontSize: TYPOGRAPHY.body.fontSize,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
})
