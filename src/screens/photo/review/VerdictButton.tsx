import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Touchable } from "../../../components/button/Touchable"
import { Icon } from "../../../components/typography/Icon"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import type { CheckState, PhotoCheck } from "../../../domain/photo/draft"
import { ExampleDrawing } from "./ExampleDrawing"

interface VerdictButtonProps {
    check: PhotoCheck
    title: string
    verdict: keyof typeof VERDICTS
    state: CheckState
    isBaby: boolean
    onSelect: (verdict: CheckState) => void
}

const VERDICTS = {
    pass: { label: "looks right", icon: "check", tone: "success" },
    fail: { label: "needs fixing", icon: "xmark", tone: "error" },
} as const

const DRAWING_SIZE = 52
const BORDER_WIDTH = 2

/** The tick or the cross, under a drawing of the photo that it stands for. */
export function VerdictButton({
    check,
    title,
    verdict,
    state,
    isBaby,
    onSelect,
}: VerdictButtonProps): ReactElement {
    const { colors } = useTheme()
    const { label, icon, tone } = VERDICTS[verdict]
    const isSelected = state === verdict
    const isRejected = !isSelected && state !== "unchecked"
    const selectedStyle = { borderColor: colors[tone], backgroundColor: colors[tone] }
    const unselectedStyle = { borderColor: colors.divider, backgroundColor: colors.surface }
    return (
        <Touchable
            role="radio"
            aria-label={`${title} ${label}`}
            aria-checked={isSelected}
            onPress={() => onSelect(verdict)}
            style={[styles.button, isSelected ? selectedStyle : unselectedStyle]}
        >
            <View aria-hidden style={isRejected && styles.dimmed}>
                <ExampleDrawing
                    check={check}
                    isWrong={verdict === "fail"}
                    isBaby={isBaby}
                    size={DRAWING_SIZE}
                />
            </View>
            <View style={styles.mark}>
                <Icon name={icon} size={14} color={isSelected ? "background" : "secondaryText"} />
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.badge, overflow: "hidden" },
    dimmed: { opacity: 0.4 },
    mark: { alignItems: "center", paddingTop: SPACING.xxs },
})
