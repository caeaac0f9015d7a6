import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Touchable } from "../../components/button/Touchable"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Icon } from "../../components/typography/Icon"
import { Text } from "../../components/typography/Text"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { ConsentIllustration, type ConsentIllustrationProps } from "./drawings/ConsentIllustration"

interface ConsentKindCardProps {
    title: string
    detail: string
    illustration: ConsentIllustrationProps
    onPress: () => void
}

export function ConsentKindCard({
    title,
    detail,
    illustration,
    onPress,
}: ConsentKindCardProps): ReactElement {
    const { colors } = useTheme()
    return (
        <Touchable
            role="button"
            aria-label={`${title}, ${detail}`}
            onPress={onPress}
            style={[styles.card, { borderColor: colors.divider }]}
        >
            <View aria-hidden>
                <ConsentIllustration {...illustration} />
            </View>
            <Row style={styles.caption}>
                <Stack gap="xxs" fill>
                    <Text variant="subheading">{title}</Text>
                    <Text variant="detail" color="secondaryText">
                        {detail}
                    </Text>
                </Stack>
                <Icon name="chevron-right" size={14} />
            </Row>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    card: { padding: SPACING.xs, borderWidth: 1.5, borderRadius: RADIUS.card + SPACING.xs },
    caption: { padding: SPACING.ms },
})
