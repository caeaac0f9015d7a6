import type { Dispatch, ReactElement } from "react"
import { StyleSheet } from "react-native"
import { IconButton } from "../../../components/button/IconButton"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { LANDMARK_LABELS, type AlignmentAction, type LandmarkName } from "./alignmentReducer"

interface NudgeControlsProps {
    selectedName: LandmarkName
    dispatch: Dispatch<AlignmentAction>
}

const OPTIONS = [
    { value: "crownY", label: LANDMARK_LABELS.crownY },
    { value: "chinY", label: LANDMARK_LABELS.chinY },
    { value: "centerX", label: LANDMARK_LABELS.centerX },
] as const

const INSTRUCTIONS: Record<LandmarkName, string> = {
    crownY: "Drag the line to the top of the head, not the hair",
    chinY: "Drag to the bottom of the chin",
    centerX: "Drag to the middle of the face",
}

const VERTICAL_NUDGES = [
    { direction: -1, side: "up" },
    { direction: 1, side: "down" },
] as const
const HORIZONTAL_NUDGES = [
    { direction: -1, side: "left" },
    { direction: 1, side: "right" },
] as const

export function NudgeControls({ selectedName, dispatch }: NudgeControlsProps): ReactElement {
    const nudges = selectedName === "centerX" ? HORIZONTAL_NUDGES : VERTICAL_NUDGES
    return (
        <Stack gap="sm">
            <SegmentedControl
                label="Line to move"
                options={OPTIONS}
                value={selectedName}
                onChange={(name) => dispatch({ type: "select", name })}
            />
            <Row>
                <Text variant="detail" style={styles.instruction}>
                    {INSTRUCTIONS[selectedName]}
                </Text>
                {nudges.map(({ direction, side }) => (
                    <IconButton
                        key={direction}
                        icon={`chevron-${side}`}
                        label={`Move line ${side}`}
                        backgroundColor="surface"
                        onPress={() => dispatch({ type: "nudge", name: selectedName, direction })}
                    />
                ))}
            </Row>
        </Stack>
    )
}

const styles = StyleSheet.create({
    instruction: { flex: 1 },
})
