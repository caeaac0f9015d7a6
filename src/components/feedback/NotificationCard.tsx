import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { ColorName } from "../../config/theme/colors"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import type { ReminderContent } from "../../domain/reminders"
import { Row } from "../layout/Row"
import { Stack } from "../layout/Stack"
import { Text } from "../typography/Text"
import { BrandMark } from "./BrandMark"

interface NotificationCardProps {
    content: ReminderContent
    backgroundColor: ColorName
}

const MARK_SIZE = 40

/** Draws a reminder as the OS shows it. */
export function NotificationCard({
    content,
    backgroundColor,
}: NotificationCardProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Row gap="ms" style={[styles.card, { backgroundColor: colors[backgroundColor] }]}>
            <View aria-hidden style={styles.mark}>
                <BrandMark size={MARK_SIZE} />
            </View>
            <Stack gap="xxs" fill>
                <Text variant="detailStrong">{content.title}</Text>
                <Text variant="detail">{content.body}</Text>
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({
    card: { padding: SPACING.ms, borderRadius: RADIUS.tile },
    mark: { width: MARK_SIZE },
})
