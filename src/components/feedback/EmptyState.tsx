import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import { Stack } from "../layout/Stack"
import { Text } from "../typography/Text"

interface EmptyStateProps {
    illustration: ReactNode
    title: string
    message: string
    /** The actions. */
    children?: ReactNode
}

export function EmptyState({
    illustration,
    title,
    message,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <Stack gap="lg" style={styles.container}>
            <Stack align="center">{illustration}</Stack>
            <Stack gap="sm">
                <Text variant="heading" role="heading" align="center">
                    {title}
                </Text>
                <Text color="secondaryText" align="center">
                    {message}
                </Text>
            </Stack>
            {children !== undefined && <Stack gap="sm">{children}</Stack>}
        </Stack>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.sm },
})
