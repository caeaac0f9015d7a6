import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Row } from "../../components/layout/Row"
import { Icon } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"

interface FindingLineProps {
    kind: keyof typeof APPEARANCES
    text: string
}

const APPEARANCES = {
    good: { icon: "circle-check", color: "success" },
    hint: { icon: "triangle-exclamation", color: "caution" },
    pending: { icon: "hourglass-half", color: "secondaryText" },
    unknown: { icon: "eye", color: "secondaryText" },
} as const

/** One measured result. */
export function FindingLine({ kind, text }: FindingLineProps): ReactElement {
    const { icon, color } = APPEARANCES[kind]
    return (
        <Row gap="xs">
            <Icon name={icon} size={12} color={color} />
            <Text variant="captionStrong" color={color} style={styles.text}>
                {text}
            </Text>
        </Row>
    )
}

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
})
