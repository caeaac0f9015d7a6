import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { G, Path, Rect } from "react-native-svg"
import { Card } from "../../../components/cards/Card"
import { Illustration } from "../../../components/feedback/Illustration"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { useTheme } from "../../../context/ThemeContext"

interface CardPaymentPanelProps {
    message: string
}

export function CardPaymentPanel({ message }: CardPaymentPanelProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Card tone="primary" style={styles.card}>
            <Illustration label="A payment card" viewBoxWidth={104} viewBoxHeight={80}>
                <G transform="rotate(-8 52 40)">
                    <Rect x={6} y={11} width={92} height={58} rx={9} fill={colors.primary} />
                    <Rect
                        x={16}
                        y={27}
                        width={17}
                        height={13}
                        rx={3}
                        fill={colors.cautionContainer}
                    />
                    <Path
                        d="M17 54h11m7 0h11m7 0h11m7 0h11M77 25q3 5 0 10m6-13q5 8 0 16"
                        fill="none"
                        stroke={colors.onPrimary}
                        strokeWidth={3}
                        strokeLinecap="round"
                    />
                </G>
            </Illustration>
            <Stack gap="xxs" style={styles.text}>
                <Text variant="bodyStrong">No check needed</Text>
                <Text variant="detail">{message}</Text>
            </Stack>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center" },
    text: { flex: 1 },
})
