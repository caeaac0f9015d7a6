import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { Platform, View } from "react-native"
import { useStore } from "zustand"
import { Button } from "../../../components/button/Button"
import { ListRow } from "../../../components/cards/ListRow"
import { CalendarSheet } from "../../../components/feedback/CalendarSheet"
import { Notice } from "../../../components/feedback/Notice"
import { ReminderBanner } from "../../../components/feedback/ReminderBanner"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { useStores } from "../../../context/StoresContext"
import { toIsoDate } from "../../../domain/dates"
import type { Profile } from "../../../domain/profile"
import {
    getReminderTimeline,
    MAX_PENDING_REMINDERS,
    type TimelineState,
} from "../../../domain/reminders"
import { formatCount } from "../../../domain/text"
import { useNow } from "../../../hooks/useClock"
import { useFormats } from "../../../hooks/useFormats"
import { useSave } from "../../../hooks/useSave"
import { TimelineRow } from "./TimelineRow"

interface ReminderTimelineProps {
    profile: Profile
}

const STATE_SUFFIXES: Record<TimelineState, string> = {
    past: " · Past",
    off: " · Off",
    unconfirmed: " · Not set yet",
    queued: " · Queued",
    scheduled: "",
}

export function ReminderTimeline({ profile }: ReminderTimelineProps): ReactElement {
    const navigation = useNavigation()
    const { reminders, profiles } = useStores()
    const { formatDate } = useFormats()
    const save = useSave()
    const records = useStore(reminders.store, ({ data }) => data)
    const { permission, hasFailure } = useStore(reminders.delivery)
    const [isCalendarOpen, setIsCalendarOpen] = useState(false)
    const timeline = getReminderTimeline(profile, records, useNow())
    const hasAnyLeft = timeline.some(({ state }) => state !== "past")
    const isPermitted = permission === "granted"
    const isOverLimit =
        isPermitted && !hasFailure && timeline.some(({ state }) => state === "queued")

    return (
        <Section title="Reminders">
            <Stack gap="ms">
                {hasAnyLeft && profile.remindersOn && <ReminderBanner />}
                {hasAnyLeft && !profile.remindersOn && (
                    <Notice
                        tone="caution"
                        icon="bell-slash"
                        title="Reminders are off for this passport"
                        action={{
                            label: "Turn on",
                            onPress: () =>
                                void save(
                                    profiles.save(profile.id, { ...profile, remindersOn: true }),
                                ),
                        }}
                    />
                )}
                {!hasAnyLeft && <Text color="secondaryText">No reminders left</Text>}
                <View>
                    {timeline.map(({ offsetMonths, fireAt, state }, index) => {
                        const shownState = isPermitted || state === "past" ? state : "off"
                        return (
                            <TimelineRow
                                key={offsetMonths}
                                title={`${formatCount(offsetMonths, "month")} before`}
                                detail={formatDate(toIsoDate(fireAt)) + STATE_SUFFIXES[shownState]}
                                isActive={shownState === "scheduled"}
                                isFirst={index === 0}
                                isLast={index === timeline.length - 1}
                            />
                        )
                    })}
                </View>
                {isOverLimit && (
                    <Text variant="caption" color="secondaryText">
                        A phone holds {MAX_PENDING_REMINDERS} reminders at a time. Queued ones are
                        set when you open RenewBy after earlier ones have passed.
                    </Text>
                )}
                {Platform.OS !== "ios" && hasAnyLeft && profile.remindersOn && (
                    <ListRow
                        icon="circle-pause"
                        tone="caution"
                        title="Android can pause reminders"
                        detail="Change one setting to keep them"
                        hasDivider={false}
                        onPress={() => navigation.navigate("NotificationSettings")}
                    />
                )}
                {hasAnyLeft && (
                    <Button
                        label="Add to my calendar"
                        icon="calendar-plus"
                        variant="outline"
                        onPress={() => setIsCalendarOpen(true)}
                    />
                )}
            </Stack>
            {isCalendarOpen && (
                <CalendarSheet profiles={[profile]} onClose={() => setIsCalendarOpen(false)} />
            )}
        </Section>
    )
}
