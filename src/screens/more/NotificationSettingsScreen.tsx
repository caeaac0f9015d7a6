import { useState, type ReactElement } from "react"
import { Platform } from "react-native"
import { Button } from "../../components/button/Button"
import { CalendarSheet } from "../../components/feedback/CalendarSheet"
import { Chip } from "../../components/feedback/Chip"
import { ReminderBanner } from "../../components/feedback/ReminderBanner"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Stack } from "../../components/layout/Stack"
import { useServices } from "../../context/ServicesContext"
import { useToast } from "../../context/ToastContext"
import { getReminderContent, type ReminderContent } from "../../domain/reminders"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { useProfiles } from "../../hooks/useStoredData"
import { AndroidPauseCard } from "./AndroidPauseCard"
import { ReminderPreview } from "./ReminderPreview"
import { UpcomingReminderList } from "./UpcomingReminderList"
import { useUpcomingReminders } from "./useUpcomingReminders"

const TEST_CONTENT: ReminderContent = {
    title: "Test reminder",
    body: "Your passport reminders will arrive like this.",
}

export function NotificationSettingsScreen(): ReactElement {
    const { notifications } = useServices()
    const showToast = useToast()
    const profiles = useProfiles()
    const reminders = useUpcomingReminders()
    const isAllowed = useNotificationPermission().permission === "granted"
    const [isCalendarOpen, setIsCalendarOpen] = useState(false)
    const nextExpiryDate = reminders[0]?.profile.expiryDate

    function sendTestReminder(): void {
        notifications.present(TEST_CONTENT).then(
            () => showToast("Test reminder sent"),
            () => showToast("Couldn’t send the test. Try again.", "error"),
        )
    }

    return (
        <Screen
            header={<ScreenHeader title="Notifications" />}
            footer={
                <Button
                    label="Add to my calendar"
                    icon="calendar-plus"
                    onPress={() => setIsCalendarOpen(true)}
                />
            }
        >
            <ReminderBanner />
            <Stack gap="ms">
                {isAllowed && (
                    <Stack align="center">
                        <Chip tone="success" icon="circle-check" label="Notifications are on" />
                    </Stack>
                )}
                <ReminderPreview
                    content={nextExpiryDate ? getReminderContent(nextExpiryDate) : TEST_CONTENT}
                />
                {isAllowed && (
                    <Button
                        label="Send a test reminder"
                        icon="bell"
                        variant="outline"
                        onPress={sendTestReminder}
                    />
                )}
            </Stack>
            {Platform.OS !== "ios" && <AndroidPauseCard />}
            <UpcomingReminderList reminders={reminders} />
            {isCalendarOpen && (
                <CalendarSheet profiles={profiles} onClose={() => setIsCalendarOpen(false)} />
            )}
        </Screen>
    )
}
