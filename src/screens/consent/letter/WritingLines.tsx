import type { ReactElement } from "react"
import { StyleSheet, Text, View } from "react-native"
import { Row } from "../../../components/layout/Row"
import { LETTER_COLORS, LETTER_TYPOGRAPHY } from "../../../config/theme/letter"
import { SPACING } from "../../../config/theme/metrics"

interface WritingLinesProps {
    captions: string[]
}

/** One row of lines that are filled in by hand, each above its caption. */
export function WritingLines({ captions }: WritingLinesProps): ReactElement {
    return (
        <Row gap="md" align="flex-start" style={styles.row}>
            {captions.map((caption) => (
                <View key={caption} style={styles.line}>
                    <Text style={styles.caption}>{caption}</Text>
                </View>
            ))}
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { paddingTop: SPACING.lg },
    line: {
        flex: 1,
        paddingTop: SPACING.xxs,
        borderTopWidth: 1,
        borderColor: LETTER_COLORS.faintInk,
    },
    caption: { ...LETTER_TYPOGRAPHY.caption, color: LETTER_COLORS.faintInk },
})
