import type { ReactElement } from "react"
import { Text } from "../typography/Text"
import { Stack } from "./Stack"

interface PageTitleProps {
    title: string
    subtitle?: string
}

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
    return (
        <Stack gap="xs">
            <Text variant="title" role="heading">
                {title}
            </Text>
            {subtitle !== undefined && <Text color="secondaryText">{subtitle}</Text>}
        </Stack>
    )
}
