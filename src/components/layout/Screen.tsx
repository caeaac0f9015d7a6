import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use, type ReactElement, type ReactNode, type RefObject } from "react"
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { FormScrollView } from "./FormScrollView"

interface ScreenProps {
    children: ReactNode
    header?: ReactNode
    /** Pinned below the content and above the keyboard. */
    footer?: ReactNode
    /** When false, the content gets no ScrollView and no padding, as a list or the camera needs. */
    isScrollable?: boolean
    scrollRef?: RefObject<ScrollView | null>
}

export function Screen({
    children,
    header,
    footer,
    isScrollable = true,
    scrollRef,
}: ScreenProps): ReactElement {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
    const bottomInset = isAboveTabBar ? 0 : insets.bottom

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingBottom: bottomInset },
            ]}
        >
            {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.fill, { paddingTop: insets.top }]}
            >
                {header}
                {isScrollable ? (
                    <FormScrollView
                        ref={scrollRef}
                        contentContainerStyle={[
                            styles.content,
                            !header && styles.contentWithoutHeader,
                        ]}
                    >
                        {children}
                    </FormScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer ? (
                    <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
                ) : null}
            </KeyboardAvoidingView>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        gap: SPACING.lg,
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.lg,
    },
    contentWithoutHeader: { paddingTop: SPACING.md },
    footer: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.ms,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
})
