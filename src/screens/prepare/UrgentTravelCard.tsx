import type { ReactElement } from "react"
import { View } from "react-native"
import { CopyRow } from "../../components/cards/CopyRow"
import { PhoneCard } from "../../components/cards/PhoneCard"
import { Notice } from "../../components/feedback/Notice"
import { Stack } from "../../components/layout/Stack"
import contacts from "../../data/contacts.json"
import processingTimes from "../../data/processingTimes.json"

const { agencyAppointmentDays, agencyAppointmentDaysWithVisa } = processingTimes

export function UrgentTravelCard(): ReactElement {
    return (
        <Stack gap="sm">
            <Notice
                tone="warning"
                icon="plane-departure"
                title="Book an agency appointment"
                message={`Don’t mail anything: it would miss the trip. The visit must fall within ${agencyAppointmentDays} days of travel, or ${agencyAppointmentDaysWithVisa} if you need a visa. Appointments are free, but not guaranteed.`}
            />
            <View>
                <CopyRow
                    address={contacts.officialSite}
                    detail="Book here, or call if you’ve applied"
                    icon="calendar-check"
                    hasDivider={false}
                />
                <PhoneCard {...contacts.phones.passportCenter} />
            </View>
        </Stack>
    )
}
