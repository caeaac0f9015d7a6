import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Tone } from "../../config/theme/colors"
import { SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Touchable } from "../button/Touchable"
import { Stack } from "../layout/Stack"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"
import { IconBadge } from "./IconBadge"

interface ListRowProps {
    title: string
    detail?: string
    icon?: IconName
    tone?: Tone
    /** Takes the position of the icon. */
    leading?: ReactNode
    /** Defaults to a chevron on a pressable row. */
    trailing?: ReactNode
    onPress?: () => void
    hasDivider?: boolean
}

export function ListRow({
    title,
    detail,
    icon,
    tone,
    leading,
    trailing,
    onPress,
    hasDivider = true,
}: ListRowProps): ReactElement {
    const { colors } = useTheme()
    const rowStyle = [styles.row, hasDivider && styles.divider, { borderColor: colors.divider }]
    const chevron = onPress && <Icon name="chevron-right" size={14} color="secondaryText" />
    const content = (
        <>
            {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
            <Stack gap="xxs" fill>
                <Text variant="bodyStrong" color={tone === "error" ? "error" : "text"}>
                    {title}
                </Text>
                {detail !== undefined && (
                    <Text variant="detail" color="secondaryText">
                        {detail}
                    </Text>
                )}
            </Stack>
            {trailing === undefined ? chevron : trailing}
        </>
    )

    if (!onPress) return <View style={rowStyle}>{content}</View>
    return (
        <Touchable
            role="button"
            aria-label={detail ? `${title}, ${detail}` : title}
            onPress={onPress}
            style={rowStyle}
        >
            {content}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        minHeight: 56,
        paddingVertical: SPACING.ms,
    },
    divider: { borderBottomWidth: StyleSheet.hairlineWidth },
})
