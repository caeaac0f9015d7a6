import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { getContainerColor, type Tone } from "../../config/theme/colors"
import { RADIUS } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Icon, type IconName } from "../typography/Icon"

interface IconBadgeProps {
    icon: IconName
    tone?: Tone
}

export function IconBadge({ icon, tone = "primary" }: IconBadgeProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={[styles.badge, { backgroundColor: getContainerColor(colors, tone) }]}>
            <Icon name={icon} size={17} color={tone} />
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        width: 40,
        height: 40,
        borderRadius: RADIUS.badge,
        alignItems: "center",
        justifyContent: "center",
    },
})
