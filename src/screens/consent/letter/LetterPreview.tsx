import type { ReactElement } from "react"
import { StyleSheet, Text, View } from "react-native"
import { LETTER_COLORS, LETTER_TYPOGRAPHY } from "../../../config/theme/letter"
import { SPACING } from "../../../config/theme/metrics"
import { LETTER_CAPTIONS, type Letter } from "../../../domain/consent/letter"
import { LetterParagraph } from "./LetterParagraph"
import { WritingLines } from "./WritingLines"

interface LetterPreviewProps {
    letter: Letter
}

export function LetterPreview({ letter }: LetterPreviewProps): ReactElement {
    const { signature, signatureDate, signerRole, notaryHeading, notaryRows } = LETTER_CAPTIONS
    return (
        <View style={styles.paper}>
            <View style={styles.letterhead}>
                <Text style={styles.heading}>{letter.heading}</Text>
            </View>
            {letter.paragraphs.map((segments, index) => (
                <LetterParagraph key={index} segments={segments} />
            ))}
            {letter.signers.map(({ name, phone }, index) => (
                <View key={index}>
                    <WritingLines captions={[signature, signatureDate]} />
                    <LetterParagraph segments={[name]} />
                    <LetterParagraph
                        segments={[{ kind: "text", text: `${signerRole}, ` }, phone]}
                    />
                </View>
            ))}
            <View style={styles.notary}>
                <Text style={styles.notaryHeading}>{notaryHeading}</Text>
                {notaryRows.map((captions, index) => (
                    <WritingLines key={index} captions={captions} />
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    paper: {
        gap: SPACING.ms,
        padding: SPACING.lg,
        borderWidth: 1,
        borderRadius: SPACING.xs,
        borderColor: LETTER_COLORS.edge,
        backgroundColor: LETTER_COLORS.paper,
        boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 14, color: LETTER_COLORS.shadow }],
    },
    letterhead: {
        marginBottom: SPACING.xs,
        paddingBottom: SPACING.ms,
        borderBottomWidth: 1.5,
        borderColor: LETTER_COLORS.ink,
    },
    heading: { ...LETTER_TYPOGRAPHY.heading, color: LETTER_COLORS.ink, textAlign: "center" },
    notary: {
        marginTop: SPACING.sm,
        padding: SPACING.ms,
        borderWidth: 1,
        borderColor: LETTER_COLORS.faintInk,
    },
    notaryHeading: {
        ...LETTER_TYPOGRAPHY.caption,
        color: LETTER_COLORS.ink,
        letterSpacing: 1,
        textTransform: "uppercase",
    },
})
