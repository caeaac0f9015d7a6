import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "../../../components/button/Button"
import { ListRow } from "../../../components/cards/ListRow"
import { Notice } from "../../../components/feedback/Notice"
import { StateField } from "../../../components/form/StateField"
import { Stack } from "../../../components/layout/Stack"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { getProcessingAddress, isStateRequired } from "../../../domain/processingAddress"
import { useCopy } from "../../../hooks/useCopy"
import { useSetting } from "../../../hooks/useStoredData"
import { Envelope } from "./Envelope"

interface AddressCardProps {
    plan: ApplicationPlan
}

export function AddressCard({ plan }: AddressCardProps): ReactElement {
    const copyText = useCopy()
    const stateCode = useSetting("stateCode")
    const { route, speed, expedited } = plan
    const needsState = isStateRequired(plan)
    const address =
        needsState && !stateCode ? null : getProcessingAddress({ route, speed, stateCode })

    return (
        <Stack gap="ms">
            {address ? (
                <>
                    <Envelope lines={address.lines} isExpedited={expedited} />
                    <Button
                        label="Copy address"
                        icon="copy"
                        variant="outline"
                        onPress={() => copyText(address.lines.join("\n"), "Address")}
                    />
                </>
            ) : (
                <Notice
                    icon="location-dot"
                    title="Which state do you live in?"
                    message="It decides where this envelope goes."
                />
            )}
            {needsState && <StateField />}
            <View>
                {expedited && (
                    <ListRow
                        icon="marker"
                        tone="warning"
                        title="Write EXPEDITE on the outside"
                        detail="Your check includes the fee for it."
                    />
                )}
                <ListRow
                    icon="truck"
                    title="USPS only"
                    detail="UPS, FedEx and DHL can’t deliver to this box. Add tracking."
                />
                <ListRow
                    icon="envelope"
                    title="Keep the form flat"
                    detail="Use a large envelope, with no return envelope inside."
                    hasDivider={false}
                />
            </View>
        </Stack>
    )
}
