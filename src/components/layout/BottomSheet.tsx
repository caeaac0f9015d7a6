import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react"
import {
    Animated,
    Keyboard,
    KeyboardAvoidingView,
    Modal,
    PanResponder,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { RADIUS, SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"
import { useEntranceProgress } from "../../hooks/useEntranceProgress"
import { IconButton } from "../button/IconButton"
import { Text } from "../typography/Text"
import { Row } from "./Row"

interface BottomSheetProps {
    title: string
    onClose: () => void
    children: ReactNode
    /** Pinned above the scrolling content. A sheet that has one takes the full height. */
    toolbar?: ReactNode
    footer?: ReactNode
}

const ENTRANCE_DISTANCE = 96
const DISMISS_DISTANCE = 80

/** Open while mounted. */
export function BottomSheet({
    title,
    onClose,
    children,
    toolbar,
    footer,
}: BottomSheetProps): ReactElement {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const entrance = useEntranceProgress()
    const [dragDistance] = useState(() => new Animated.Value(0))
    const panResponder = useMemo(
        () =>
            PanResponder.create({
                onStartShouldSetPanResponder: () => true,
                onPanResponderMove: (_event, { dy }) => dragDistance.setValue(Math.max(0, dy)),
                onPanResponderRelease: (_event, { dy }) =>
                    dy > DISMISS_DISTANCE ? onClose() : dragDistance.setValue(0),
                onPanResponderTerminate: () => dragDistance.setValue(0),
            }),
        [dragDistance, onClose],
    )
    const entranceOffset = entrance.interpolate({
        inputRange: [0, 1],
        outputRange: [ENTRANCE_DISTANCE, 0],
    })

    // KeyboardAvoidingView does not measure a keyboard that is already open.
    useEffect(() => Keyboard.dismiss(), [])

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <Animated.View
                style={[
                    StyleSheet.absoluteFill,
                    { backgroundColor: colors.scrim, opacity: entrance },
                ]}
            >
                <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
            </Animated.View>
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
            >
                <Animated.View
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        toolbar !== undefined && styles.fill,
                        {
                            backgroundColor: colors.background,
                            borderColor: colors.divider,
                            paddingBottom: insets.bottom + SPACING.md,
                            transform: [{ translateY: Animated.add(entranceOffset, dragDistance) }],
                        },
                    ]}
                >
                    <View {...panResponder.panHandlers}>
                        <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
                        <Row style={styles.titleRow}>
                            <Text
                                variant="heading"
                                role="heading"
                                numberOfLines={3}

                                style={styles.fill}
                            >
                                {title}
                            </Text>
                            <IconButton
                                icon="xmark"
                                label="Close"
                                color="secondaryText"
                                onPress={onClose}
                            />
                        </Row>
                    </View>
                    {toolbar !== undefined && <View style={styles.block}>{toolbar}</View>}
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.block}
                    >
                        {children}
                    </ScrollView>
                    {footer !== undefined && (
                        <View style={[styles.block, styles.footer]}>{footer}</View>
                    )}
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    container: { flex: 1, justifyContent: "flex-end" },
    sheet: {
        flexShrink: 1,
        gap: SPACING.sm,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        borderWidth: StyleSheet.hairlineWidth,
    },
    handle: {
        alignSelf: "center",
        width: 40,
        height: 4,
        marginVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    titleRow: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
    block: { paddingHorizontal: SPACING.md },
    footer: { gap: SPACING.sm, paddingTop: SPACING.md },
})
