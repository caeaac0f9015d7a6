import { selectionAsync } from "expo-haptics"
import { useMemo, type Dispatch, type ReactElement } from "react"
import { PanResponder, StyleSheet, View } from "react-native"
import { CAMERA_COLORS } from "../../../config/theme/camera"
import { MIN_TOUCH_SIZE, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { LineLabel } from "../overlay/LineLabel"
import { LANDMARK_LABELS, type AlignmentAction, type LandmarkName } from "./alignmentReducer"

interface LandmarkLineProps {
    name: LandmarkName
    /** From the stage's top edge, or from its left edge for the center line. */
    position: number
    /** The position in the image, for screen readers. */
    percentage: number
    /** Points per image pixel. */
    scale: number
    isSelected: boolean
    dispatch: Dispatch<AlignmentAction>
}

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }]
/** Includes the dark edges, which show the line on a white wall. */
const LINE_WIDTH = 4
/** Wide enough for the center line's label. */
const COLUMN_WIDTH = 88

/** The whole length of the line can be dragged. */
export function LandmarkLine({
    name,
    position,
    percentage,
    scale,
    isSelected,
    dispatch,
}: LandmarkLineProps): ReactElement {
    const { colors } = useTheme()
    const isVertical = name === "centerX"
    const offset = position - (isVertical ? COLUMN_WIDTH : MIN_TOUCH_SIZE) / 2
    const panResponder = useMemo(
        () =>
            PanResponder.create({
                onStartShouldSetPanResponder: () => true,
                onPanResponderTerminationRequest: () => false,
                // Absolute positions survive a change of scale mid-drag, which resets dx and dy.
                onPanResponderGrant(_event, { x0, y0 }) {
                    void selectionAsync()
                    dispatch({ type: "startDrag", name, touchPosition: isVertical ? x0 : y0 })
                },
                onPanResponderMove(_event, { moveX, moveY }) {
                    dispatch({
                        type: "drag",
                        name,
                        touchPosition: isVertical ? moveX : moveY,
                        scale,
                    })
                },
            }),
        [dispatch, name, isVertical, scale],
    )

    return (
        <View
            accessible
            role="slider"
            aria-label={`${LANDMARK_LABELS[name]} line`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percentage)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                dispatch({ type: "nudge", name, direction: actionName === "increment" ? 1 : -1 })
            }
            style={isVertical ? [styles.column, { left: offset }] : [styles.row, { top: offset }]}
            {...panResponder.panHandlers}
        >
            <View
                style={[
                    styles.line,
                    isVertical ? styles.verticalLine : styles.horizontalLine,
                    { backgroundColor: isSelected ? colors.primary : CAMERA_COLORS.white },
                ]}
            />
            <LineLabel
                label={LANDMARK_LABELS[name]}
                icon={isVertical ? "left-right" : "up-down"}
                isSelected={isSelected}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        position: "absolute",
        left: 0,
        right: 0,
        height: MIN_TOUCH_SIZE,
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: SPACING.sm,
    },
    column: {
        position: "absolute",
        top: 0,
        bottom: 0,
        width: COLUMN_WIDTH,
        flexDirection: "row",
        alignItems: "flex-end",
        justifyContent: "center",
        paddingBottom: SPACING.sm,
    },
    line: { position: "absolute", borderWidth: 1, borderColor: CAMERA_COLORS.label },
    horizontalLine: { left: 0, right: 0, height: LINE_WIDTH },
    verticalLine: { top: 0, bottom: 0, width: LINE_WIDTH },
})
