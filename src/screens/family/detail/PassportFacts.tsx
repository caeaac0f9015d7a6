import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Row } from "../../../components/layout/Row"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { PASSPORT_TYPE_LABELS, type Profile } from "../../../domain/profile"
import { useFormats } from "../../../hooks/useFormats"

interface PassportFactsProps {
    profile: Profile
}

export function PassportFacts({ profile }: PassportFactsProps): ReactElement {
    const { formatDate } = useFormats()
    const facts = [
        { label: "Name", value: profile.name, isWide: true },
        { label: "Born", value: formatDate(profile.dob) },
        { label: "Type", value: PASSPORT_TYPE_LABELS[profile.passportType] },
        {
            label: profile.passportType === "both" ? "Book issued" : "Issued",
            value: profile.issueDate && formatDate(profile.issueDate),
        },
        { label: "Number ends in", value: profile.numberLast4 },
        { label: "Notes", value: profile.notes, isWide: true },
    ].filter(({ value }) => value)

    return (
        <Section title="Passport">
            <Card>
                <Row gap="md" align="flex-start" wrap>
                    {facts.map(({ label, value, isWide }) => (
                        <Stack
                            key={label}
                            accessible
                            gap="xxs"
                            style={isWide ? styles.wideFact : styles.fact}
                        >
                            <Text variant="caption" color="secondaryText">
                                {label}
                            </Text>
                            <Text>{value}</Text>
                        </Stack>
                    ))}
                </Row>
            </Card>
        </Section>
    )
}

const styles = StyleSheet.create({
    fact: { flexGrow: 1, flexBasis: "40%" },
    wideFact: { width: "100%" },
})
