import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../components/cards/Card"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { SPACING } from "../../config/theme/metrics"
import type { Country } from "../../domain/country"
import { describeBlankPages, describeRule } from "./ruleText"

interface RuleSummaryProps {
    country: Country
}

export function RuleSummary({ country }: RuleSummaryProps): ReactElement {
    const tiles = [
        { ...describeRule(country), style: styles.wideTile },
        { lead: "Blank pages", ...describeBlankPages(country), style: styles.narrowTile },
    ]
    return (
        <Stack gap="ms">
            <Row wrap align="stretch">
                {tiles.map(({ lead, value, qualifier, style }) => (
                    <Card key={lead} accessible style={[styles.tile, style]}>
                        <Text variant="caption" color="secondaryText">
                            {lead}
                        </Text>
                        <Text variant="heading">{value}</Text>
                        <Text variant="caption" color="secondaryText">
                            {qualifier}
                        </Text>
                    </Card>
                ))}
            </Row>
            <Text>{country.validityNote}</Text>
        </Stack>
    )
}

const styles = StyleSheet.create({
    tile: { gap: SPACING.xxs, maxWidth: "100%" },
    wideTile: { flexGrow: 4 },
    narrowTile: { flexGrow: 1 },
})
