import type { ReactElement } from "react"
import packageJson from "../../../package.json"
import { CopyRow } from "../../components/cards/CopyRow"
import { ListRow } from "../../components/cards/ListRow"
import { BrandMark } from "../../components/feedback/BrandMark"
import { Notice } from "../../components/feedback/Notice"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import contacts from "../../data/contacts.json"
import { DATA_SETS } from "../../domain/dataSets"
import { useFormats } from "../../hooks/useFormats"

export function AboutScreen(): ReactElement {
    const { formatDate } = useFormats()
    return (
        <Screen header={<ScreenHeader title="About" />}>
            <Stack gap="ms" align="center">
                <BrandMark size={96} />
                <Stack gap="xxs">
                    <Text variant="heading" role="heading" align="center">
                        RenewBy
                    </Text>
                    <Text variant="detail" color="secondaryText" align="center">
                        Version {packageJson.version}
                    </Text>
                </Stack>
            </Stack>
            <Stack gap="xs">
                <Notice
                    title="Not a government app"
                    message="RenewBy isn’t affiliated with any government. The U.S. Department of State is the official source, so confirm there before you pay, mail or travel."
                />
                <CopyRow address={contacts.officialSite} detail="The official site" />
            </Stack>
            <Section title="Built-in data">
                <Text variant="detail" color="secondaryText">
                    It changes only when you update the app.
                </Text>
                {DATA_SETS.map(({ label, version, effectiveDate }) => (
                    <ListRow
                        key={label}
                        title={label}
                        detail={`Version ${version} · ${formatDate(effectiveDate)}`}
                    />
                ))}
            </Section>
        </Screen>
    )
}
