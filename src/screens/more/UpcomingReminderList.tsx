import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Avatar } from "../../components/cards/Avatar"
import { ListRow } from "../../components/cards/ListRow"
import { Section } from "../../components/layout/Section"
import { toIsoDate } from "../../domain/dates"
import { formatCount } from "../../domain/text"
import { useFormats } from "../../hooks/useFormats"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import type { UpcomingReminder } from "./useUpcomingReminders"

interface UpcomingReminderListProps {
    reminders: UpcomingReminder[]
}

const MAX_ROW_COUNT = 3

export function UpcomingReminderList({ reminders }: UpcomingReminderListProps): ReactElement {
    const navigation = useNavigation()
    const { formatDate } = useFormats()
    // Android accepts a reminder without permission, and then does not show it.
    const isPermitted = useNotificationPermission().permission === "granted"

    function formatTitle({ fireAt, state }: UpcomingReminder): string {
        const dateText = formatDate(toIsoDate(new Date(fireAt)))
        return isPermitted && state === "scheduled" ? dateText : `${dateText} · Not set`
    }

    return (
        <Section title="Next reminders">
            {reminders.slice(0, MAX_ROW_COUNT).map((reminder) => (
                <ListRow
                    key={`${reminder.profileId}:${reminder.offsetMonths}`}
                    leading={<Avatar name={reminder.profile.name} />}
                    title={formatTitle(reminder)}
                    detail={`${reminder.profile.name} · ${formatCount(reminder.offsetMonths, "month")} before`}
                    onPress={() =>
                        navigation.navigate("ProfileDetail", { profileId: reminder.profileId })
                    }
                />
            ))}
            {reminders.length === 0 && (
                <ListRow
                    icon="user-plus"
                    title="No reminders ahead"
                    detail="Add a passport to get them"
                    onPress={() => navigation.navigate("ProfileEditor", {})}
                />
            )}
        </Section>
    )
}
