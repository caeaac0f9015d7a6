import { useState, type ReactElement } from "react"
import { CopyRow } from "../../components/cards/CopyRow"
import { PhoneCard } from "../../components/cards/PhoneCard"
import { SegmentedControl } from "../../components/form/SegmentedControl"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import contacts from "../../data/contacts.json"

const TOPICS = [
    { value: "passports", label: "Passports" },
    { value: "emergencies", label: "Emergencies" },
] as const

export function ContactsScreen(): ReactElement {
    const [topic, setTopic] = useState<(typeof TOPICS)[number]["value"]>("passports")
    const { phones } = contacts
    return (
        <Screen header={<ScreenHeader title="Contacts" />}>
            <SegmentedControl label="Topic" options={TOPICS} value={topic} onChange={setTopic} />
            {topic === "passports" ? (
                <>
                    <PhoneCard {...phones.passportCenter} isPrimary />
                    <Section title="Online">
                        <CopyRow
                            address={contacts.officialSite}
                            detail="Official rules, forms and fees"
                        />
                        <CopyRow
                            icon="laptop"
                            address={contacts.onlineRenewalSite}
                            detail="Renew online"
                        />
                        <CopyRow
                            icon="magnifying-glass"
                            address={contacts.statusSite}
                            detail="Check an application"
                        />
                        <CopyRow
                            icon="envelope"
                            address={contacts.passportCenterEmail}
                            detail="Email a question"
                            hasDivider={false}
                        />
                    </Section>
                    <PhoneCard {...phones.passportCenterTty} />
                </>
            ) : (
                <>
                    <Section title="Someone needs help overseas">
                        <Stack gap="ms">
                            <PhoneCard {...phones.overseasFromAbroad} isPrimary />
                            <PhoneCard {...phones.overseasFromUs} />
                        </Stack>
                    </Section>
                    <Section title="Emergency passport after hours">
                        <PhoneCard {...phones.lifeOrDeath} />
                    </Section>
                </>
            )}
        </Screen>
    )
}
