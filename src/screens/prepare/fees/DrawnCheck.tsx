import type { ReactElement } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import Svg, { Path } from "react-native-svg"
import { Row } from "../../../components/layout/Row"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { PAPER_COLORS } from "../../../config/theme/paper"
import { useTheme } from "../../../context/ThemeContext"
import type { CheckPart } from "../../../domain/check"
import { PaperPrint } from "../PaperPrint"
import { CheckEntry } from "./CheckEntry"

interface DrawnCheckProps {
    entries: Record<CheckPart, string>
    selectedPart: CheckPart
    onSelect: (part: CheckPart) => void
}

const SECURITY_PATTERN = Array.from(
    { length: 22 },
    (_, index) => `M0 ${index * 10}q30-14 60 0t60 0 60 0 60 0 60 0 60 0`,
).join("")

export function DrawnCheck({ entries, selectedPart, onSelect }: DrawnCheckProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]

    function renderEntry(part: CheckPart, style: StyleProp<ViewStyle>): ReactElement {
        return (
            <CheckEntry
                part={part}
                text={entries[part]}
                isSelected={part === selectedPart}
                onPress={() => onSelect(part)}
                style={style}
            />
        )
    }

    return (
        <View
            role="radiogroup"
            aria-label="Sample check"
            style={[styles.paper, { backgroundColor: paper.check, borderColor: paper.checkBorder }]}
        >
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%" viewBox="0 0 360 210" preserveAspectRatio="none">
                    <Path
                        d={SECURITY_PATTERN}
                        fill="none"
                        stroke={paper.checkPattern}
                        strokeWidth={0.8}
                    />
                </Svg>
            </View>
            <View style={[styles.innerFrame, { borderColor: paper.checkBorder }]}>
                <Row gap="xs" align="flex-end">
                    <PaperPrint text="SAMPLE · NOT A CHECK" style={styles.sampleMark} />
                    <PaperPrint text="DATE" style={styles.label} />
                    {renderEntry("date", styles.date)}
                </Row>
                <Row gap="xs" align="flex-end">
                    <PaperPrint text={"PAY TO THE\nORDER OF"} style={styles.label} />
                    {renderEntry("payee", styles.fill)}
                    <PaperPrint text="$" size="symbol" style={styles.dollarSign} />
                    {renderEntry("figures", styles.figures)}
                </Row>
                <Row gap="xs" align="flex-end">
                    {renderEntry("words", styles.fill)}
                    <PaperPrint text="DOLLARS" style={styles.label} />
                </Row>
                <Row gap="xs" align="flex-end">
                    <PaperPrint text="MEMO" style={styles.label} />
                    {renderEntry("memo", styles.fill)}
                    {renderEntry("signature", styles.signature)}
                </Row>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    paper: { padding: SPACING.xs, borderWidth: 1, borderRadius: RADIUS.badge, overflow: "hidden" },
    innerFrame: {
        paddingHorizontal: SPACING.sm,
        paddingBottom: SPACING.sm,
        borderWidth: 1,
        borderRadius: SPACING.sm,
    },
    fill: { flex: 1 },
    sampleMark: { flex: 1, alignSelf: "center" },
    label: { paddingBottom: SPACING.xs },
    dollarSign: { paddingBottom: SPACING.ms },
    date: { width: "35%" },
    figures: { width: "22%" },
    signature: { width: "25%", marginLeft: SPACING.xs },
})
