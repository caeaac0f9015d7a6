import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useStore } from "zustand"
import { Touchable } from "../../components/button/Touchable"
import { Avatar } from "../../components/cards/Avatar"
import { Card } from "../../components/cards/Card"
import { Chip } from "../../components/feedback/Chip"
import { ProgressBar } from "../../components/feedback/ProgressBar"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Icon } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"
import { SPACING } from "../../config/theme/metrics"
import { useStores } from "../../context/StoresContext"
import { PASSPORT_TYPE_LABELS, RELATIONSHIP_LABELS, type Profile } from "../../domain/profile"
import { hasRemindersLeft } from "../../domain/reminders"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { STATUS_APPEARANCE } from "./statusAppearance"
import { useExpirySummary } from "./useExpirySummary"

interface ProfileCardProps {
    profile: Profile
}

const BELL_LABELS = { on: "Reminders on", off: "Reminders off", finished: "No reminders left" }

function useBellState({ expiryDate, remindersOn }: Profile): keyof typeof BELL_LABELS {
    const hasAnyLeft = useStore(useStores().clock, ({ now }) => hasRemindersLeft(expiryDate, now))
    const { permission } = useNotificationPermission()
    if (!hasAnyLeft) return "finished"
    return remindersOn && permission === "granted" ? "on" : "off"
}

export function ProfileCard({ profile }: ProfileCardProps): ReactElement {
    const navigation = useNavigation()
    const { status, countdownText, expiryText, remainingFraction } = useExpirySummary(profile)
    const bellState = useBellState(profile)
    const appearance = STATUS_APPEARANCE[status]
    const description = `${RELATIONSHIP_LABELS[profile.relationship]} · ${PASSPORT_TYPE_LABELS[profile.passportType]}`
    const cardWarning =
        profile.passportType === "card" ? "Not valid for international flights" : undefined
    const label = [
        profile.name,
        description,
        appearance.label,
        countdownText,
        expiryText,
        cardWarning,
        BELL_LABELS[bellState],
    ]

    return (
        <Touchable
            role="button"
            aria-label={label.filter(Boolean).join(", ")}
            onPress={() => navigation.navigate("ProfileDetail", { profileId: profile.id })}
            style={styles.touchable}
        >
            <Card>
                <Row wrap>
                    <Row gap="ms" style={styles.identity}>
                        <Avatar name={profile.name} />
                        <Stack gap="xxs" style={styles.shrink}>
                            <Text variant="subheading" numberOfLines={3}>
                                {profile.name}
                            </Text>
                            <Text variant="caption" color="secondaryText">
                                {description}
                            </Text>
                        </Stack>
                    </Row>
                    <Chip {...appearance} />
                </Row>
                <Stack gap="sm">
                    <Row justify="space-between">
                        <Text variant="heading" style={styles.shrink}>
                            {countdownText}
                        </Text>
                        <Icon
                            name={bellState === "on" ? "bell" : "bell-slash"}
                            color={bellState === "on" ? "primary" : "secondaryText"}
                        />
                    </Row>
                    <ProgressBar fraction={remainingFraction} tone={appearance.tone} />
                    <Row justify="space-between" gap="xs" wrap>
                        <Text variant="caption" color="secondaryText" style={styles.shrink}>
                            {expiryText}
                        </Text>
                        {bellState !== "on" && (
                            <Text variant="caption" color="secondaryText">
                                {BELL_LABELS[bellState]}
                            </Text>
                        )}
                    </Row>
                    {cardWarning !== undefined && (
                        <Row gap="xs">
                            <Icon name="plane-slash" size={12} color="caution" />
                            <Text variant="captionStrong" color="caution" style={styles.shrink}>
                                {cardWarning}
                            </Text>
                        </Row>
                    )}
                </Stack>
            </Card>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    touchable: { marginBottom: SPACING.ms },
    identity: { flexGrow: 1, maxWidth: "100%" },
    shrink: { flexShrink: 1 },
})
