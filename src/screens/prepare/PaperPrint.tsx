import type { ReactElement } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { Text } from "../../components/typography/Text"
import { PAPER_COLORS, PAPER_FONT_SIZE } from "../../config/theme/paper"
import { useTheme } from "../../context/ThemeContext"

interface PaperPrintProps {
    text: string
    size?: "print" | "symbol"
    style?: StyleProp<ViewStyle>
}

/** A preprinted label on a drawn check or envelope. Screen readers skip it. */
export function PaperPrint({ text, size = "print", style }: PaperPrintProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]
    const fontSize = PAPER_FONT_SIZE[size]
    return (
        <View aria-hidden style={style}>
            <Text
                variant="captionStrong"
                allowFontScaling={false}
                style={[styles.text, { color: paper.print, fontSize, lineHeight: fontSize + 2 }]}
            >
                {text}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    text: { letterSpacing: 0.2 },
})
