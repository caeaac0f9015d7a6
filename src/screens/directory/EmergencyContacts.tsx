import type { ReactElement } from "react"
import { PhoneCard } from "../../components/cards/PhoneCard"
import { Notice } from "../../components/feedback/Notice"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import contacts from "../../data/contacts.json"
import { formatPhoneNumber, type Country } from "../../domain/country"
import { PhoneRow } from "./PhoneRow"

interface EmergencyContactsProps {
    country: Country
}

export function EmergencyContacts({ country }: EmergencyContactsProps): ReactElement {
    const { embassyName, city, emergencyPhone, mainPhone, postStatus } = country
    const { overseasFromAbroad, overseasFromUs } = contacts.phones
    const isDepartmentLine = emergencyPhone === overseasFromAbroad.number

    return (
        <Section title="In an emergency">
            <Stack gap="sm">
                {postStatus === "suspended" && (
                    <Notice
                        tone="warning"
                        title="The U.S. embassy here has suspended operations"
                        message="Use this contact in another country instead."
                    />
                )}
                {postStatus === "covered_from_abroad" && (
                    <Notice
                        icon="location-dot"
                        title="Help comes from another country"
                        message={`This contact is outside ${country.name}, so it may be an international call.`}
                    />
                )}
                <PhoneCard
                    isPrimary
                    name={embassyName}
                    detail={`${isDepartmentLine ? "24-hour line" : "Emergency line"} · ${city}`}
                    number={emergencyPhone}
                    displayNumber={formatPhoneNumber(emergencyPhone)}
                />
            </Stack>
            {mainPhone !== null && mainPhone !== emergencyPhone && (
                <PhoneRow
                    name={embassyName}
                    detail="Main number"
                    number={mainPhone}
                    displayNumber={formatPhoneNumber(mainPhone)}
                />
            )}
            {!isDepartmentLine && <PhoneRow {...overseasFromAbroad} />}
            <PhoneRow {...overseasFromUs} />
        </Section>
    )
}
