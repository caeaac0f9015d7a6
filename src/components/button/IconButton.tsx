import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { ColorName } from "../../config/theme/colors"
import { MIN_TOUCH_SIZE, RADIUS } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { Icon, type IconName } from "../typography/Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
    icon: IconName
    label: string
    onPress: () => void
    color?: ColorName
    backgroundColor?: ColorName
    isDisabled?: boolean
}

export function IconButton({
    icon,
    label,
    onPress,
    color = "primary",
    backgroundColor,
    isDisabled = false,
}: IconButtonProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Touchable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
        >
            <Icon name={icon} color={isDisabled ? "inputBorder" : color} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.pill,
        alignItems: "center",
        justifyContent: "center",
    },
})
