import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Chip } from "../../../components/feedback/Chip"
import { ProgressRing } from "../../../components/feedback/ProgressRing"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { getCountdownParts } from "../../../domain/expiry"
import type { Profile } from "../../../domain/profile"
import { STATUS_APPEARANCE } from "../statusAppearance"
import { useExpirySummary } from "../useExpirySummary"

interface ExpiryHeroProps {
    profile: Profile
}

const RING_SIZE = 120

export function ExpiryHero({ profile }: ExpiryHeroProps): ReactElement {
    const { status, countdown, countdownText, expiryText, remainingFraction } =
        useExpirySummary(profile)
    const appearance = STATUS_APPEARANCE[status]
    const largestPart = countdown && getCountdownParts(countdown)[0]

    return (
        <Row gap="md" wrap>
            <ProgressRing size={RING_SIZE} fraction={remainingFraction} tone={appearance.tone}>
                {largestPart ? (
                    <>
                        <Text variant="display" allowFontScaling={false}>
                            {largestPart.count}
                        </Text>
                        <Text variant="caption" color="secondaryText" allowFontScaling={false}>
                            {largestPart.count === 1 ? largestPart.unit : `${largestPart.unit}s`}
                        </Text>
                    </>
                ) : (
                    <Icon name="hourglass-end" size={36} color={appearance.tone} />
                )}
            </ProgressRing>
            <Stack gap="sm" align="flex-start" style={styles.summary}>
                <Chip {...appearance} />
                <Stack gap="xxs" style={styles.lines}>
                    <Text variant="subheading">{countdownText}</Text>
                    <Text variant="detail" color="secondaryText">
                        {expiryText}
                    </Text>
                </Stack>
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({
    summary: { flexGrow: 1, flexBasis: 140 },
    lines: { alignSelf: "stretch" },
})
