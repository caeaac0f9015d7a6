import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { Notice } from "../../../components/feedback/Notice"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { useStores } from "../../../context/StoresContext"
import { useTheme } from "../../../context/ThemeContext"
import type { CheckState, PhotoCheck, PhotoDraft } from "../../../domain/photo/draft"
import { useSave } from "../../../hooks/useSave"
import { CheckFindings } from "./CheckFindings"
import { CHECK_TEXTS } from "./checkTexts"
import type { MeasurementState } from "./useMeasurement"
import { VerdictButton } from "./VerdictButton"

interface CheckRowProps {
    draft: PhotoDraft
    check: PhotoCheck
    measurement: MeasurementState
    fixAction: { label: string; onPress: () => void }
}

/** With less room than this for the text, the buttons wrap below it. */
const MIN_TEXT_WIDTH = 130
/** Keeps the scaled width inside a 320 pt screen. */
const MAX_WIDTH_SCALE = 2

export function CheckRow({ draft, check, measurement, fixAction }: CheckRowProps): ReactElement {
    const { colors } = useTheme()
    const { fontScale } = useWindowDimensions()
    const { photoDrafts } = useStores()
    const save = useSave()
    const { title, guidance, fix } = CHECK_TEXTS[draft.mode][check]
    const minWidth = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE)
    const state = draft.checks[check]

    function saveVerdict(verdict: CheckState): void {
        void save(
            photoDrafts.edit(draft.id, (stored) => ({
                ...stored,
                checks: { ...stored.checks, [check]: verdict },
            })),
        )
    }

    const buttonProps = {
        check,
        title,
        state,
        isBaby: draft.mode === "baby",
        onSelect: saveVerdict,
    }
    return (
        <Stack gap="ms" style={[styles.row, { borderColor: colors.divider }]}>
            <Row gap="ms" wrap>
                <Stack gap="xxs" fill style={{ minWidth }}>
                    <Text variant="bodyStrong">{title}</Text>
                    <Text variant="caption" color="secondaryText">
                        {guidance}
                    </Text>
                    <CheckFindings check={check} measurement={measurement} />
                </Stack>
                <Row role="radiogroup" aria-label={title}>
                    <VerdictButton verdict="pass" {...buttonProps} />
                    <VerdictButton verdict="fail" {...buttonProps} />
                </Row>
            </Row>
            {state === "fail" && (
                <Notice
                    tone="error"
                    icon="lightbulb"
                    title="How to fix it"
                    message={fix}
                    action={fixAction}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.ms, borderBottomWidth: StyleSheet.hairlineWidth },
})
