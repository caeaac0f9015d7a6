import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { MIN_TOUCH_SIZE, SPACING } from "../../config/theme/metrics"
import { IconButton } from "../button/IconButton"
import { Text } from "../typography/Text"

interface ScreenHeaderProps {
    title?: string
    /** `close` marks a screen that the user abandons instead of stepping back from. */
    leading?: "back" | "close"
    /** Defaults to leaving the screen. */
    onLeadingPress?: () => void
    /** An IconButton or a text Button. */
    action?: ReactNode
}

/** Equal on both sides, which centers the title. */
const MIN_SIDE_WIDTH = MIN_TOUCH_SIZE + SPACING.lg

export function ScreenHeader({
    title,
    leading = "back",
    onLeadingPress,
    action,
}: ScreenHeaderProps): ReactElement {
    const navigation = useNavigation()
    return (
        <View style={styles.header}>
            <View style={styles.side}>
                <View style={styles.leading}>
                    <IconButton
                        icon={leading === "back" ? "chevron-left" : "xmark"}
                        label={leading === "back" ? "Go back" : "Close"}
                        onPress={onLeadingPress ?? (() => navigation.goBack())}
                    />
                </View>
            </View>
            {title !== undefined && (
                <Text
                    variant="subheading"
                    role="heading"
                    numberOfLines={2}
                    align="center"
                    maxFontSizeMultiplier={1.5}
                    style={styles.title}
                >
                    {title}
                </Text>
            )}
            <View style={styles.side}>
                <View style={styles.trailing}>{action}</View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingVertical: SPACING.xs,
    },
    side: { flexGrow: 1, flexShrink: 0 },
    leading: { minWidth: MIN_SIDE_WIDTH },
    trailing: { minWidth: MIN_SIDE_WIDTH, alignItems: "flex-end", paddingRight: SPACING.md },
    title: { flexShrink: 1 },
})
