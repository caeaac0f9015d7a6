import type { ReactElement } from "react"
import { CopyRow } from "../../components/cards/CopyRow"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import contacts from "../../data/contacts.json"

export function OnlineSiteGuide(): ReactElement {
    return (
        <Stack gap="xs">
            <Text variant="detail">
                Type this address into your browser and submit it yourself. Nothing is mailed.
            </Text>
            <CopyRow
                address={contacts.onlineRenewalSite}
                detail="The only official site"
                hasDivider={false}
            />
        </Stack>
    )
}
