import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Touchable } from "../button/Touchable"
import { Text } from "../typography/Text"

interface SegmentedControlProps<Value extends string> {
    /** Names the group for screen readers. */
    label: string
    options: readonly { value: Value; label: string; isDisabled?: boolean }[]
    value: Value
    onChange: (value: Value) => void
}

/** Segments wrap onto further lines when large text does not fit. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const { colors } = useTheme()
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, { backgroundColor: colors.surface }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        disabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, option.isDisabled && styles.disabled]}
                    >
                        <View
                            style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}
                        >
                            <Text
                                variant="detailStrong"
                                color={isSelected ? "onPrimary" : "text"}
                                align="center"
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        paddingHorizontal: SPACING.xs,
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    segment: {
        flexGrow: 1,
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: "100%",
        paddingVertical: SPACING.xs,
    },
    pill: {
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.card,
    },
    disabled: { opacity: 0.45 },
})
