import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Touchable } from "../../components/button/Touchable"
import { Avatar } from "../../components/cards/Avatar"
import { Chip } from "../../components/feedback/Chip"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Icon, type IconName } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"
import type { Tone } from "../../config/theme/colors"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/theme/metrics"
import { useStores } from "../../context/StoresContext"
import { useTheme } from "../../context/ThemeContext"
import type { Profile } from "../../domain/profile"
import { checkTrip, isNewPassportRequired, type Trip, type TripStatus } from "../../domain/trip"
import { getTravelWindow, getTripChoices, selectTripService } from "../../domain/tripService"
import { useToday } from "../../hooks/useClock"
import { useFormats } from "../../hooks/useFormats"
import { usePersonRecord } from "../../hooks/useStoredData"
import { describeCheck, describeService } from "./travellerText"

interface TravellerRowProps {
    profile: Profile
    trip: Trip
}

const STATUS_CHIPS: Record<TripStatus, { label: string; tone: Tone; icon: IconName }> = {
    meets_rule: { label: "Meets rule", tone: "success", icon: "circle-check" },
    renew_first: { label: "Renew first", tone: "warning", icon: "triangle-exclamation" },
    book_required: { label: "Book needed", tone: "warning", icon: "passport" },
    unknown_rule: { label: "Read the rule", tone: "caution", icon: "circle-question" },
}

export function TravellerRow({ profile, trip }: TravellerRowProps): ReactElement {
    const navigation = useNavigation()
    const { colors } = useTheme()
    const { formatDate } = useFormats()
    const today = useToday()
    const quizSession = usePersonRecord(useStores().quizSessions, profile)
    const { id: profileId, name, passportType, expiryDate } = profile
    const check = checkTrip({ ...trip, passportType, expiryDate })
    const chip = STATUS_CHIPS[check.status]
    const explanation = describeCheck(profile, trip, check, today, formatDate)
    const rowStyle = [styles.row, { borderColor: colors.divider }]
    const summaryLabel = `${name}, ${chip.label}. ${explanation}`
    const summary = (
        <Row gap="ms" align="flex-start">
            <Avatar name={name} />
            <Stack gap="xxs" fill>
                <Row wrap gap="xs" justify="space-between">
                    <Text variant="bodyStrong" style={styles.name}>
                        {name}
                    </Text>
                    <Chip {...chip} />
                </Row>
                <Text variant="detail" color="secondaryText">
                    {explanation}
                </Text>
            </Stack>
        </Row>
    )

    if (!isNewPassportRequired(check)) {
        return (
            <Stack accessible role="group" aria-label={summaryLabel} style={rowStyle}>
                {summary}
            </Stack>
        )
    }

    const tripService = selectTripService(trip.arrivalDate, today)
    const service = describeService(profile, tripService, today, formatDate)

    function openQuiz(): void {
        const travelWindow = getTravelWindow(trip.arrivalDate, today)
        const tripChoices = getTripChoices(tripService, passportType)
        if (quizSession?.answers.travelWindow === travelWindow) {
            navigation.navigate("QuizResult", {
                profileId,
                answers: quizSession.answers,
                tripChoices,
            })
        } else {
            navigation.navigate("Quiz", { profileId, travelWindow, tripChoices })
        }
    }

    return (
        <Touchable
            role="button"
            aria-label={`${summaryLabel} ${service.title}. ${service.detail}`}
            accessibilityHint="Shows how to apply"
            onPress={openQuiz}
            style={rowStyle}
        >
            {summary}
            <Row style={[styles.service, { backgroundColor: colors.surface }]}>
                <Stack gap="xxs" fill>
                    <Text variant="detailStrong" color="primary">
                        {service.title}
                    </Text>
                    <Text variant="detail">{service.detail}</Text>
                </Stack>
                <Icon name="chevron-right" size={14} />
            </Row>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        gap: SPACING.sm,
        paddingVertical: SPACING.ms,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    name: { flexShrink: 1 },
    service: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.ms,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.field,
    },
})
