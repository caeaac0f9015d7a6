import type { ReactElement } from "react"
import { View } from "react-native"
import { ListRow } from "../../components/cards/ListRow"
import { BrandMark } from "../../components/feedback/BrandMark"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"

export function WelcomeStep(): ReactElement {
    return (
        <>
            <Stack align="center">
                <BrandMark size={112} />
                <Stack gap="xs">
                    <Text
                        variant="display"
                        role="heading"
                        align="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        RenewBy
                    </Text>
                    <Text color="secondaryText" align="center">
                        Passport renewal assistant
                    </Text>
                </Stack>
            </Stack>
            <View>
                <ListRow
                    icon="bell"
                    title="Never miss an expiry"
                    detail="Reminders for the whole family"
                />
                <ListRow
                    icon="signs-post"
                    title="Find your route and fee"
                    detail="Online, by mail or in person"
                />
                <ListRow
                    icon="camera"
                    title="Take the photo at home"
                    detail="Framed to the official size"
                    hasDivider={false}
                />
            </View>
        </>
    )
}
