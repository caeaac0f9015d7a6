import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { IconBadge } from "../../../components/cards/IconBadge"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import type { IconName } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"

interface FormSectionProps {
    title: string
    icon: IconName
    /** A text Button at the end of the title row. */
    action?: ReactNode
    children: ReactNode
}

export function FormSection({ title, icon, action, children }: FormSectionProps): ReactElement {
    return (
        <Stack gap="ms">
            <Row justify="space-between" wrap>
                <Row gap="ms" style={styles.shrinkable}>
                    <IconBadge icon={icon} />
                    <Text variant="subheading" role="heading" style={styles.shrinkable}>
                        {title}
                    </Text>
                </Row>
                {action}
            </Row>
            <Stack>{children}</Stack>
        </Stack>
    )
}

const styles = StyleSheet.create({
    shrinkable: { flexShrink: 1 },
})
