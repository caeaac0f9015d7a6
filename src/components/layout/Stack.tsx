import type { ReactElement } from "react"
import { StyleSheet, View, type FlexStyle, type ViewProps } from "react-native"
import { SPACING, type SpacingName } from "../../config/theme/metrics"

interface StackProps extends ViewProps {
    gap?: SpacingName
    align?: FlexStyle["alignItems"]
    /** Takes the remaining space of the parent, so that its text wraps inside a Row. */
    fill?: boolean
}

export function Stack({
    gap = "md",
    align,
    fill = false,
    style,
    ...props
}: StackProps): ReactElement {
    return (
        <View
            style={[{ gap: SPACING[gap], alignItems: align }, fill && styles.fill, style]}
            {...props}
        />
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
