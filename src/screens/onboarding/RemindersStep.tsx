import type { ReactElement } from "react"
import { NotificationCard } from "../../components/feedback/NotificationCard"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { addCalendarMonths } from "../../domain/dates"
import { MONTHS_PER_YEAR } from "../../domain/expiry"
import { getReminderContent } from "../../domain/reminders"
import { useToday } from "../../hooks/useClock"
import { ReminderIllustration } from "./ReminderIllustration"
import { EmptyState } from "../../components/feedback/EmptyState"

export function RemindersStep(): ReactElement {
    const exampleContent = getReminderContent(addCalendarMonths(useToday(), MONTHS_PER_YEAR))
    return (
        <>
            <EmptyState
                illustration={<ReminderIllustration />}
                title="Hear about it in time"
                message="Many countries want six months left on a passport, so reminders start a year ahead."
            />
            <Stack gap="sm">
                <NotificationCard content={exampleContent} backgroundColor="surface" />
                <Text variant="caption" color="secondaryText" align="center">
                    An example. Reminders never show a name or number.
                </Text>
            </Stack>
        </>
    )
}
