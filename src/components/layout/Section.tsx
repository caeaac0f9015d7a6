import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Text } from "../typography/Text"
import { Stack } from "./Stack"

interface SectionProps {
    title: string
    children: ReactNode
}

export function Section({ title, children }: SectionProps): ReactElement {
    return (
        <Stack gap="sm">
            <Text variant="subheading" role="heading">
                {title}
            </Text>
            <View>{children}</View>
        </Stack>
    )
}
