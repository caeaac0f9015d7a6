import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useServices } from "../../context/ServicesContext"
import { useCopy } from "../../hooks/useCopy"
import { Button } from "../button/Button"
import { Notice } from "../feedback/Notice"
import { Row } from "../layout/Row"
import { Stack } from "../layout/Stack"
import { Text } from "../typography/Text"
import { Card } from "./Card"

interface PhoneCardProps {
    name: string
    detail: string
    /** In E.164 format. */
    number: string
    displayNumber: string
    /** Fills the Call button. Use it for one card on a screen. */
    isPrimary?: boolean
}

export function PhoneCard({
    name,
    detail,
    number,
    displayNumber,
    isPrimary = false,
}: PhoneCardProps): ReactElement {
    const { system } = useServices()
    const copyText = useCopy()
    const [hasDialFailed, setHasDialFailed] = useState(false)

    function dialNumber(): void {
        setHasDialFailed(false)
        system.dialNumber(number).catch(() => setHasDialFailed(true))
    }

    return (
        <Card>
            <Stack gap="xxs">
                <Text variant="subheading">{name}</Text>
                <Text variant="detail" color="secondaryText">
                    {detail}
                </Text>
            </Stack>
            <Text variant="heading" selectable>
                {displayNumber}
            </Text>
            {hasDialFailed && (
                <Notice
                    isAlert
                    tone="caution"
                    icon="phone-slash"
                    title="This device didn’t place the call"
                    message="Copy the number and dial it from a phone."
                />
            )}
            <Row wrap>
                <Button
                    label="Call"
                    accessibilityLabel={`Call ${displayNumber}`}
                    icon="phone"
                    variant={isPrimary ? "filled" : "outline"}
                    onPress={dialNumber}
                    style={styles.button}
                />
                <Button
                    label="Copy"
                    accessibilityLabel={`Copy ${displayNumber}`}
                    icon="copy"
                    variant="outline"
                    onPress={() => copyText(displayNumber, "Number")}
                    style={styles.button}
                />
            </Row>
        </Card>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
})
