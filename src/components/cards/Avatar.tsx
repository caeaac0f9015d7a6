import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { getInitials } from "../../domain/profile"
import { Icon } from "../typography/Icon"
import { Text } from "../typography/Text"

interface AvatarProps {
    name: string
}

export function Avatar({ name }: AvatarProps): ReactElement {
    const { colors } = useTheme()
    const initials = getInitials(name)
    return (
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
            {initials ? (
                <Text variant="bodyStrong" color="primary" allowFontScaling={false}>
                    {initials}
                </Text>
            ) : (
                <Icon name="user" />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    avatar: {
        width: 44,
        height: 44,
        borderRadius: RADIUS.pill,
        alignItems: "center",
        justifyContent: "center",
    },
})
