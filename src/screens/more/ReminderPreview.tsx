import type { ReactElement } from "react"
import { View } from "react-native"
import { Card } from "../../components/cards/Card"
import { NotificationCard } from "../../components/feedback/NotificationCard"
import { Text } from "../../components/typography/Text"
import type { ReminderContent } from "../../domain/reminders"

interface ReminderPreviewProps {
    content: ReminderContent
}

/** Draws a reminder as it appears on the lock screen. */
export function ReminderPreview({ content }: ReminderPreviewProps): ReactElement {
    return (
        <Card tone="primary">
            <View aria-hidden>
                <Text variant="display" color="primary" align="center" allowFontScaling={false}>
                    9:00
                </Text>
            </View>
            <NotificationCard content={content} backgroundColor="background" />
            <Text variant="caption" align="center">
                Arrives 12, 9, 6, 3 and 1 month before expiry, with no name on your lock screen.
            </Text>
        </Card>
    )
}
