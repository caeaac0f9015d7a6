import type { ComponentProps, ReactElement } from "react"
import { View } from "react-native"
import { Text } from "../../components/typography/Text"
import { FindingLine } from "./FindingLine"

interface MeasuredValueProps {
    label: string
    value: string
    finding: ComponentProps<typeof FindingLine>
}

export function MeasuredValue({ label, value, finding }: MeasuredValueProps): ReactElement {
    return (
        <View accessible>
            <Text variant="caption" color="secondaryText">
                {label}
            </Text>
            <Text variant="heading">{value}</Text>
            <FindingLine {...finding} />
        </View>
    )
}
