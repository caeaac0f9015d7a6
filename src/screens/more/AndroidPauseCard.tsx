import type { ReactElement } from "react"
import { Button } from "../../components/button/Button"
import { Card } from "../../components/cards/Card"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { useServices } from "../../context/ServicesContext"

/** Android hibernates an unused app and drops its alarms. Only the user can turn that off. */
export function AndroidPauseCard(): ReactElement {
    const { system } = useServices()
    return (
        <Card>
            <Stack gap="xs">
                <Text variant="subheading" role="heading">
                    Keep Android from pausing RenewBy
                </Text>
                <Text variant="detail" color="secondaryText">
                    Android stops the reminders of an app you haven’t opened for a few months. In
                    settings, turn off{" "}
                    <Text variant="detailStrong">Pause app activity if unused</Text> or{" "}
                    <Text variant="detailStrong">Manage app if unused</Text>.
                </Text>
            </Stack>
            <Button
                label="Open app settings"
                icon="gear"
                variant="outline"
                onPress={() => void system.openSettings()}
            />
        </Card>
    )
}
