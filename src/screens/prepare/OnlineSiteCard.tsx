import type { ReactElement } from "react"
import { Card } from "../../components/cards/Card"
import { CopyRow } from "../../components/cards/CopyRow"
import { Text } from "../../components/typography/Text"
import contacts from "../../data/contacts.json"

export function OnlineSiteCard(): ReactElement {
    return (
        <Card>
            <Text variant="detail">
                Type this address into your browser and submit it yourself. Nothing is mailed.
            </Text>
            <CopyRow
                address={contacts.onlineRenewalSite}
                detail="The only official site"
                hasDivider={false}
            />
        </Card>
    )
}
