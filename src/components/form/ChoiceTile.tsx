import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Touchable } from "../button/Touchable"
import { Stack } from "../layout/Stack"
import { Icon, type IconName } from "../typography/Icon"
import { Text } from "../typography/Text"

interface ChoiceTileProps {
    title: string
    detail?: string
    icon: IconName
    isSelected: boolean
    onPress: () => void
}

/** One option of a radio group. */
export function ChoiceTile({
    title,
    detail,
    icon,
    isSelected,
    onPress,
}: ChoiceTileProps): ReactElement {
    const { colors } = useTheme()
    const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    return (
        <Touchable
            role="radio"
            aria-label={detail ? `${title}, ${detail}` : title}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, isSelected ? selectedStyle : { borderColor: colors.divider }]}
        >
            {isSelected && <View style={[styles.edge, { backgroundColor: colors.primary }]} />}
            <Icon name={icon} size={20} />
            <Stack gap="xxs" fill>
                <Text variant="bodyStrong">{title}</Text>
                {detail !== undefined && (
                    <Text variant="detail" color="secondaryText">
                        {detail}
                    </Text>
                )}
            </Stack>
            <View style={!isSelected && styles.invisible}>
                <Icon name="circle-check" size={20} />
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    tile: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.ms,
        minHeight: 64,
        paddingVertical: SPACING.ms,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.ms,
        borderWidth: 1.5,
        borderRadius: RADIUS.tile,
        overflow: "hidden",
    },
    edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 5 },
    invisible: { opacity: 0 },
})
