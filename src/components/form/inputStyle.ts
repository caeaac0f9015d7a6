import { StyleSheet } from "react-native"
import { RADIUS, SPACING } from "../../config/theme/metrics"

export const inputStyles = StyleSheet.create({
    box: {
        minHeight: 52,
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.field,
    },
})
