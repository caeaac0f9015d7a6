import { useState, type ReactElement } from "react"
import { Platform, View } from "react-native"
import { useServices } from "../../context/ServicesContext"
import { planCalendarEvents } from "../../domain/calendar"
import type { Profile } from "../../domain/profile"
import { formatCount } from "../../domain/text"
import { useNow } from "../../hooks/useClock"
import { shareCalendar } from "../../services/calendar/shareCalendar"
import { Button } from "../button/Button"
import { ListRow } from "../cards/ListRow"
import { BottomSheet } from "../layout/BottomSheet"
import { Stack } from "../layout/Stack"
import { Text } from "../typography/Text"
import { CalendarIllustration } from "./CalendarIllustration"
import { EmptyState } from "./EmptyState"
import { Notice } from "./Notice"

interface CalendarSheetProps {
    profiles: Profile[]
    onClose: () => void
}

const TITLE = "Add to my calendar"
// The iOS share sheet has no Calendar target, and many Android calendars only open files.
const IMPORT_INSTRUCTIONS =
    Platform.OS === "ios"
        ? "Email the file to yourself, open it in Apple Mail and tap Add All."
        : "Choose your calendar app. If it isn’t listed, email the file to yourself and open it."

/** Shares the dates of `profiles` as an .ics file. Open while mounted. */
export function CalendarSheet({ profiles, onClose }: CalendarSheetProps): ReactElement {
    const services = useServices()
    const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle")
    const events = planCalendarEvents(profiles, useNow())

    // The sheet stays open, because a cancelled share resolves like a completed one.
    function shareEvents(): void {
        setStatus("sharing")
        shareCalendar(services, events).then(
            () => setStatus("idle"),
            () => setStatus("failed"),
        )
    }

    if (events.length === 0) {
        return (
            <BottomSheet
                title={TITLE}
                onClose={onClose}
                footer={<Button label="Done" variant="outline" onPress={onClose} />}
            >
                <EmptyState
                    illustration={<CalendarIllustration />}
                    title="No dates ahead"
                    message="Once you’ve saved a passport that hasn’t expired, you can add its dates here."
                />
            </BottomSheet>
        )
    }

    return (
        <BottomSheet
            title={TITLE}
            onClose={onClose}
            footer={
                <Button
                    label={status === "failed" ? "Try again" : "Share calendar file"}
                    icon="arrow-up-from-bracket"
                    isBusy={status === "sharing"}
                    onPress={shareEvents}
                />
            }
        >
            <Stack>
                {status === "failed" ? (
                    <Notice
                        isAlert
                        tone="error"
                        title="Couldn’t share the file"
                        message="Check that your phone has free storage, then try again."
                    />
                ) : (
                    <Stack align="center">
                        <CalendarIllustration />
                        <Text color="secondaryText" align="center">
                            A passport outlasts a phone. Keep its dates in your calendar too.
                        </Text>
                    </Stack>
                )}
                <View>
                    <ListRow
                        icon="calendar-plus"
                        title={`Add ${formatCount(events.length, "date")} with alerts`}
                        detail={IMPORT_INSTRUCTIONS}
                    />
                    <ListRow
                        icon="cloud"
                        title="Your calendar may sync online"
                        detail="It gets names and these dates, but no birth dates or passport digits."
                        hasDivider={false}
                    />
                </View>
            </Stack>
        </BottomSheet>
    )
}
