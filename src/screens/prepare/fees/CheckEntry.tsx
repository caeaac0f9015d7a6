import { useState, type ReactElement } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { Touchable } from "../../../components/button/Touchable"
import { selectNamedStyles } from "../../../components/selectNamedStyles"
import { Text } from "../../../components/typography/Text"
import { MIN_TOUCH_SIZE, SPACING } from "../../../config/theme/metrics"
import { PAPER_COLORS } from "../../../config/theme/paper"
import { FONT_FAMILY } from "../../../config/theme/typography"
import { useTheme } from "../../../context/ThemeContext"
import type { CheckPart } from "../../../domain/check"
import { CHECK_PARTS } from "./checkParts"
import { fitFontSize } from "./fitFontSize"

interface CheckEntryProps {
    part: CheckPart
    text: string
    isSelected: boolean
    onPress: () => void
    style: StyleProp<ViewStyle>
}

const LINE_HEIGHT_RATIO = 1.25
/** Caveat slants past its advance width, and Android clips what leaves the text's box. */
const OVERHANG_WIDTH = SPACING.xs

/** One handwritten part of the drawn check. */
export function CheckEntry({
    part,
    text,
    isSelected,
    onPress,
    style,
}: CheckEntryProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]
    const [lineWidth, setLineWidth] = useState(0)
    const { title, tip, placeholder = "" } = CHECK_PARTS[part]
    const displayedText = text || placeholder
    const fontSize = fitFontSize(displayedText, lineWidth - OVERHANG_WIDTH)
    const frameStyles = selectNamedStyles(
        {
            frame: styles.frame,
            underlined: styles.underlined,
            selected: { backgroundColor: paper.highlight, borderColor: paper.highlightBorder },
        },
        "frame",
        { underlined: part !== "figures" && !isSelected, selected: isSelected },
    )

    return (
        <Touchable
            role="radio"
            aria-label={text ? `${title}, ${text}` : title}
            aria-checked={isSelected}
            accessibilityHint={tip}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View aria-hidden style={[{ borderColor: paper.print }, frameStyles]}>
                <View
                    onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
                    style={styles.line}
                >
                    <Text
                        allowFontScaling={false}
                        style={[
                            styles.entry,
                            {
                                color: text ? paper.ink : paper.print,
                                fontSize,
                                lineHeight: fontSize * LINE_HEIGHT_RATIO,
                            },
                        ]}
                    >
                        {displayedText}
                    </Text>
                    {part === "words" && (
                        <View style={[styles.stroke, { backgroundColor: paper.ink }]} />
                    )}
                </View>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "flex-end", paddingBottom: SPACING.xs },
    frame: {
        minHeight: 34,
        justifyContent: "flex-end",
        paddingHorizontal: SPACING.xxs,
        borderWidth: 1,
        borderRadius: SPACING.sm,
    },
    underlined: {
        borderWidth: 0,
        borderBottomWidth: 1,
        borderRadius: 0,
        paddingHorizontal: SPACING.xxs + 1,
    },
    line: { flexDirection: "row", alignItems: "center" },
    entry: { flexShrink: 1, paddingRight: OVERHANG_WIDTH, fontFamily: FONT_FAMILY.handwriting },
    stroke: { flex: 1, height: 1.5, borderRadius: 1 },
})
