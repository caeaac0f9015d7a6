import type { ReactElement } from "react"
import { StyleSheet, Text } from "react-native"
import { LETTER_COLORS, LETTER_TYPOGRAPHY } from "../../../config/theme/letter"
import type { LetterSegment } from "../../../domain/consent/letter"

interface LetterParagraphProps {
    segments: LetterSegment[]
}

export function LetterParagraph({ segments }: LetterParagraphProps): ReactElement {
    return (
        <Text style={styles.paragraph}>
            {segments.map(({ kind, text }, index) => (
                <Text
                    key={index}
                    style={[kind === "value" && styles.value, kind === "blank" && styles.blank]}
                >
                    {kind === "blank" ? `[${text}]` : text}
                </Text>
            ))}
        </Text>
    )
}

const styles = StyleSheet.create({
    paragraph: { ...LETTER_TYPOGRAPHY.body, color: LETTER_COLORS.ink },
    value: { color: LETTER_COLORS.valueInk },
    blank: { color: LETTER_COLORS.blankInk, backgroundColor: LETTER_COLORS.blankHighlight },
})
