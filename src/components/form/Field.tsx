import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { Row } from "../layout/Row"
import { Stack } from "../layout/Stack"
import { Icon } from "../typography/Icon"
import { Text } from "../typography/Text"

export interface FieldProps {
    label: string
    hint?: string
    /** Replaces the hint. */
    error?: string
}

/** The label, hint and error around one input. */
export function Field({
    label,
    hint,
    error,
    children,
}: FieldProps & { children: ReactNode }): ReactElement {
    return (
        <Stack gap="sm">
            <Text variant="detailStrong">{label}</Text>
            {children}
            {error !== undefined && (
                <Row gap="xs" align="flex-start" aria-live="polite">
                    <Icon name="circle-exclamation" size={14} color="error" />
                    <Text variant="caption" color="error" style={styles.error}>
                        {error}
                    </Text>
                </Row>
            )}
            {error === undefined && hint !== undefined && (
                <Text variant="caption" color="secondaryText">
                    {hint}
                </Text>
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    error: { flex: 1 },
})
