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

/** Headings start large, so they grow less than body text and keep numbers on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.5, heading: 1.5 }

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
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
            {...props}
        />
    )
}
