import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { IconButton } from "../../../components/button/IconButton"
import { Touchable } from "../../../components/button/Touchable"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { NEXT_TIMER_SECONDS, type CaptureSettings } from "./captureSettings"
import { ShutterButton, type ShutterState } from "./ShutterButton"

interface CaptureControlsProps {
    settings: CaptureSettings
    shutterState: ShutterState
    onSettingsChange: (changes: Partial<CaptureSettings>) => void
    onShutterPress: () => void
    onImport: () => void
}

const MODE_OPTIONS = [
    { value: "standard", label: "Adult or child" },
    { value: "baby", label: "Baby" },
] as const

export function CaptureControls({
    settings: { mode, facing, timerSeconds },
    shutterState,
    onSettingsChange,
    onShutterPress,
    onImport,
}: CaptureControlsProps): ReactElement {
    const { colors } = useTheme()
    const isLocked = shutterState === "counting" || shutterState === "capturing"
    const isTimerOn = timerSeconds > 0
    const timerColor = isTimerOn ? "onPrimary" : "text"
    const otherFacing = facing === "back" ? "front" : "back"

    return (
        <Stack gap="ms" style={styles.controls}>
            <Row justify="center">
                <View style={styles.modes}>
                    <SegmentedControl
                        label="Who is in the photo"
                        options={MODE_OPTIONS.map((option) => ({
                            ...option,
                            isDisabled: isLocked,
                        }))}
                        value={mode}
                        onChange={(value) => onSettingsChange({ mode: value })}
                    />
                </View>
                <Touchable
                    role="button"
                    aria-label={isTimerOn ? `Timer, ${timerSeconds} seconds` : "Timer, off"}
                    disabled={isLocked}
                    onPress={() =>
                        onSettingsChange({ timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })
                    }
                    style={[
                        styles.timer,
                        { backgroundColor: colors[isTimerOn ? "primary" : "surface"] },
                    ]}
                >
                    <Icon name="stopwatch" size={15} color={timerColor} />
                    <Text variant="detailStrong" color={timerColor}>
                        {isTimerOn ? `${timerSeconds} s` : "Off"}
                    </Text>
                </Touchable>
            </Row>
            <Row justify="space-around">
                <IconButton
                    icon="images"
                    label="Import"
                    color="text"
                    backgroundColor="surface"
                    isDisabled={isLocked}
                    onPress={onImport}
                />
                <ShutterButton state={shutterState} onPress={onShutterPress} />
                <IconButton
                    icon="camera-rotate"
                    label={`Switch to ${otherFacing} camera`}
                    color="text"
                    backgroundColor="surface"
                    isDisabled={isLocked}
                    onPress={() => onSettingsChange({ facing: otherFacing })}
                />
            </Row>
        </Stack>
    )
}

const styles = StyleSheet.create({
    controls: { padding: SPACING.ms },
    modes: { flexBasis: 210, flexGrow: 1, flexShrink: 1, maxWidth: 280 },
    timer: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
        minWidth: 80,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.ms,
        borderRadius: RADIUS.pill,
    },
})
