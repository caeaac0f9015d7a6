import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native"
import type { ColorName } from "../../config/theme/colors"
import { TYPOGRAPHY, type TextVariant } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"

interface TextProps extends NativeTextProps {
    variant?: TextVariant
    color?: ColorName
    align?: TextStyle["textAlign"]
}

export function Text({
    variant = "body",
    color = "text",
    align,
    style,
    ...props
}: TextProps): ReactElement {
    const { colors } = useTheme()
    return (
        <NativeText
            style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
            {...props}
        />
    )
}
