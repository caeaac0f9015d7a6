import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"
import { Row } from "../../../components/layout/Row"
import { Text } from "../../../components/typography/Text"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { PAPER_COLORS, PAPER_FONT_SIZE } from "../../../config/theme/paper"
import { FONT_FAMILY } from "../../../config/theme/typography"
import { useTheme } from "../../../context/ThemeContext"
import { PaperPrint } from "../PaperPrint"

interface EnvelopeProps {
    lines: string[]
    isExpedited: boolean
}

export function Envelope({ lines, isExpedited }: EnvelopeProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]
    return (
        <View
            style={[
                styles.envelope,
                { backgroundColor: paper.envelope, borderColor: paper.envelopeBorder },
            ]}
        >
            <Row aria-hidden align="flex-start" justify="space-between">
                <View>
                    <PaperPrint text="YOUR ADDRESS" />
                    <Svg width={96} height={26}>
                        <Path
                            d="M1 9H94M1 20H68"
                            stroke={paper.envelopeBorder}
                            strokeWidth={2}
                            strokeLinecap="round"
                        />
                    </Svg>
                </View>
                <Svg width={104} height={54}>
                    <Rect
                        x={60}
                        y={2}
                        width={42}
                        height={50}
                        fill={paper.page}
                        stroke={paper.envelope}
                        strokeWidth={4}
                        strokeLinecap="round"
                        strokeDasharray={[0.1, 7]}
                    />
                    <Rect x={66} y={8} width={30} height={38} rx={2} fill={paper.highlightBorder} />
                    <Circle cx={87} cy={18} r={4} fill={paper.envelope} />
                    <Path d="M66 46V38l9-12 8 11 5-5 8 9v5Z" fill={paper.highlight} />
                    <Path
                        d="M2 20q8-6 16 0t16 0 16 0 14 0M2 29q8-6 16 0t16 0 16 0 14 0M2 38q8-6 16 0t16 0 16 0 14 0"
                        fill="none"
                        stroke={paper.envelopeBorder}
                        strokeWidth={1.5}
                    />
                </Svg>
            </Row>
            <Text variant="detailStrong" selectable style={[styles.address, { color: paper.ink }]}>
                {lines.join("\n")}
            </Text>
            <View style={styles.footer}>
                {isExpedited && (
                    <Text
                        allowFontScaling={false}
                        style={[
                            styles.expedite,
                            { color: paper.marker, borderColor: paper.marker },
                        ]}
                    >
                        EXPEDITE
                    </Text>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    envelope: { gap: SPACING.ms, padding: SPACING.ms, borderWidth: 1, borderRadius: RADIUS.badge },
    address: { alignSelf: "center" },
    footer: { minHeight: 36, alignItems: "flex-start" },
    expedite: {
        paddingHorizontal: SPACING.sm,
        borderBottomWidth: 2,
        fontFamily: FONT_FAMILY.handwriting,
        fontSize: PAPER_FONT_SIZE.marker,
        lineHeight: 34,
        transform: [{ rotate: "-4deg" }],
    },
})
