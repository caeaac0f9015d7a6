import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { getContainerColor, type Tone } from "../../config/theme/colors"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Button } from "../button/Button"
import { Stack } from "../layout/Stack"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"

interface NoticeProps {
    title: string
    message?: string
    tone?: Tone
    icon?: IconName
    action?: { label: string; onPress: () => void }
    /** Announces the notice to screen readers. Use it for the result of an action. */
    isAlert?: boolean
}

export const TONE_ICONS: Record<Tone, IconName> = {
    primary: "circle-info",
    success: "circle-check",
    caution: "clock",
    warning: "triangle-exclamation",
    error: "circle-exclamation",
}

export function Notice({
    title,
    message,
    tone = "primary",
    icon = TONE_ICONS[tone],
    action,
    isAlert = false,
}: NoticeProps): ReactElement {
    const { colors } = useTheme()

    useEffect(() => {
        if (isAlert) AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ""}`)
    }, [isAlert, title, message])

    return (
        <View style={[styles.notice, { backgroundColor: getContainerColor(colors, tone) }]}>
            <Icon name={icon} color={tone} />
            <Stack gap="xxs" align="flex-start" fill>
                <Text variant="bodyStrong" style={styles.text}>
                    {title}
                </Text>
                {message !== undefined && (
                    <Text variant="detail" style={styles.text}>
                        {message}
                    </Text>
                )}
                {action && <Button variant="text" {...action} style={styles.action} />}
            </Stack>
        </View>
    )
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: SPACING.ms,
        padding: SPACING.md,
        borderRadius: RADIUS.tile,
    },
    text: { alignSelf: "stretch" },
    action: { maxWidth: "100%", marginBottom: -SPACING.ms },
})
