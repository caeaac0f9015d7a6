import type { ReactElement } from "react"
import { StyleSheet, View, type FlexStyle, type ViewProps } from "react-native"
import { SPACING, type SpacingName } from "../../config/theme/metrics"

interface RowProps extends ViewProps {
    gap?: SpacingName
    align?: FlexStyle["alignItems"]
    justify?: FlexStyle["justifyContent"]
    wrap?: boolean
}

export function Row({
    gap = "sm",
    align = "center",
    justify,
    wrap = false,
    style,
    ...props
}: RowProps): ReactElement {
    return (
        <View
            style={[
                styles.row,
                { gap: SPACING[gap], alignItems: align, justifyContent: justify },
                wrap && styles.wrap,
                style,
            ]}
            {...props}
        />
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    wrap: { flexWrap: "wrap" },
})
