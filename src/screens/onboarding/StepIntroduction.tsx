import type { ReactElement, ReactNode } from "react"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"

interface StepIntroductionProps {
    illustration: ReactNode
    title: string
    message: string
}

export function StepIntroduction({
    illustration,
    title,
    message,
}: StepIntroductionProps): ReactElement {
    return (
        <Stack gap="lg">
            <Stack align="center">{illustration}</Stack>
            <Stack gap="sm">
                <Text variant="title" role="heading" align="center">
                    {title}
                </Text>
                <Text color="secondaryText" align="center">
                    {message}
                </Text>
            </Stack>
        </Stack>
    )
}
