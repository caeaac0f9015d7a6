import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "../../../components/button/Button"
import { Touchable } from "../../../components/button/Touchable"
import { Stack } from "../../../components/layout/Stack"
import { Icon, type IconName } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { MIN_TOUCH_SIZE, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { ChecklistItem, ChecklistLink } from "../../../domain/checklist/items"

interface ChecklistRowProps {
    item: ChecklistItem
    isDone: boolean
    onToggle: () => void
    onOpenLink: (link: ChecklistLink) => void
    /** A diagram below the item. */
    children?: ReactNode
}

const BOX_SIZE = 26
const LINKS: Record<ChecklistLink, { label: string; icon: IconName }> = {
    photo: { label: "Get the photo", icon: "camera" },
    fee: { label: "Fees and options", icon: "money-check-dollar" },
    consent: { label: "Minor consent", icon: "children" },
}

export function ChecklistRow({
    item,
    isDone,
    onToggle,
    onOpenLink,
    children,
}: ChecklistRowProps): ReactElement {
    const { colors } = useTheme()
    const { label, detail, link } = item
    const doneStyle = { backgroundColor: colors.primary, borderColor: colors.primary }
    return (
        <View style={[styles.container, { borderColor: colors.divider }]}>
            <Touchable
                role="checkbox"
                aria-label={`${label}. ${detail}`}
                aria-checked={isDone}
                onPress={onToggle}
                style={styles.row}
            >
                <View
                    style={[styles.box, isDone ? doneStyle : { borderColor: colors.inputBorder }]}
                >
                    {isDone && <Icon name="check" size={14} color="onPrimary" />}
                </View>
                <Stack gap="xxs" fill>
                    <Text variant="bodyStrong">{label}</Text>
                    <Text variant="detail" color="secondaryText">
                        {detail}
                    </Text>
                </Stack>
            </Touchable>
            {link && (
                <Button
                    {...LINKS[link]}
                    variant="text"
                    onPress={() => onOpenLink(link)}
                    style={styles.link}
                />
            )}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { borderTopWidth: StyleSheet.hairlineWidth },
    row: {
        flexDirection: "row",
        gap: SPACING.ms,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: SPACING.ms,
    },
    box: {
        width: BOX_SIZE,
        height: BOX_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 2,
        borderRadius: SPACING.sm,
    },
    link: {
        justifyContent: "flex-start",
        marginTop: -SPACING.ms,
        marginLeft: BOX_SIZE + SPACING.ms,
    },
})
