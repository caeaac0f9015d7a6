import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { ROUTE_LABELS, type Route } from "../../../domain/route"
import { FormPageDrawing } from "./FormPageDrawing"
import { StapledPhotoDrawing } from "./StapledPhotoDrawing"

interface StapleCardProps {
    route: Route
}

const EXAMPLES = [
    { example: "correct", caption: "Right", icon: "circle-check", tone: "success" },
    { example: "incorrect", caption: "Wrong", icon: "circle-xmark", tone: "error" },
] as const

export function StapleCard({ route }: StapleCardProps): ReactElement {
    return (
        <Card style={styles.card}>
            <Row gap="ms" align="flex-end">
                <Stack gap="xs" align="center" style={styles.page}>
                    <FormPageDrawing route={route} />
                    <Text variant="captionStrong" color="secondaryText">
                        {ROUTE_LABELS[route].formName}
                    </Text>
                </Stack>
                {EXAMPLES.map(({ example, caption, icon, tone }) => (
                    <Stack key={example} gap="xs" align="center" fill>
                        <StapledPhotoDrawing example={example} />
                        <Row gap="xs" justify="center" wrap>
                            <Icon name={icon} size={13} color={tone} />
                            <Text variant="captionStrong" color={tone}>
                                {caption}
                            </Text>
                        </Row>
                    </Stack>
                ))}
            </Row>
            <Text variant="detail">
                On page 1, put one vertical staple in each of the four corners, as near the edge as
                you can.
            </Text>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { marginBottom: SPACING.md },
    // Its aspect ratio, so that the page is as tall as the square photos.
    page: { flex: 170 / 220 },
})
