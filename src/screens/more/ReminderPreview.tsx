import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Card } from "../../components/cards/Card"
import { IconBadge } from "../../components/cards/IconBadge"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import type { ReminderContent } from "../../domain/reminders"

interface ReminderPreviewProps {
    content: ReminderContent
}

/** Draws a reminder as it appears on the lock screen. */
export function ReminderPreview({ content }: ReminderPreviewProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Card tone="primary">
            <View aria-hidden>
                <Text variant="display" color="primary" align="center" allowFontScaling={false}>
                    9:00
                </Text>
            </View>
            <Row gap="ms" style={[styles.notification, { backgroundColor: colors.background }]}>
                <IconBadge icon="passport" />
                <Stack gap="xxs" fill>
                    <Text variant="detailStrong">{content.title}</Text>
                    <Text variant="detail">{content.body}</Text>
                </Stack>
            </Row>
            <Text variant="caption" align="center">
                Arrives 12, 9, 6, 3 and 1 month before expiry, with no name on your lock screen.
            </Text>
        </Card>
    )
}

const styles = StyleSheet.create({
    notification: { padding: SPACING.ms, borderRadius: RADIUS.tile },
})
