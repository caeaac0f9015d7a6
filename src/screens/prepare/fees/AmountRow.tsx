import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Row } from "../../../components/layout/Row"
import { Text } from "../../../components/typography/Text"
import type { TextVariant } from "../../../config/theme/typography"
import { useFormats } from "../../../hooks/useFormats"

interface AmountRowProps {
    label: string
    amountCents: number
    variant?: TextVariant
}

export function AmountRow({ label, amountCents, variant = "body" }: AmountRowProps): ReactElement {
    const amount = useFormats().formatMoney(amountCents)
    return (
        <Row accessible role="group" aria-label={`${label}, ${amount}`} gap="xs" wrap>
            <Text
                variant={variant}
                color={variant === "body" ? "secondaryText" : "text"}
                style={styles.label}
            >
                {label}
            </Text>
            <Text variant={variant} style={styles.amount}>
                {amount}
            </Text>
        </Row>
    )
}

const styles = StyleSheet.create({
    label: { flexShrink: 1 },
    amount: { marginLeft: "auto" },
})
