import type { ReactElement } from "react"
import type { PhotoCheck } from "../../../domain/photo/draft"
import { HINT_TEXTS, NO_HINT_TEXTS } from "./checkTexts"
import { FindingLine } from "../FindingLine"
import type { MeasurementState } from "./useMeasurement"

interface CheckFindingsProps {
    check: PhotoCheck
    measurement: MeasurementState
}

/** Renders nothing for an item that is not measured. */
export function CheckFindings({ check, measurement }: CheckFindingsProps): ReactElement | null {
    const noHintText = NO_HINT_TEXTS[check]
    if (noHintText === undefined) return null
    if (measurement === "measuring") return <FindingLine kind="pending" text="Measuring…" />
    if (measurement === "failed") {
        return <FindingLine kind="unknown" text="Not measured. Check it by eye." />
    }

    const firedHints = Object.entries(HINT_TEXTS).filter(
        ([hint, text]) => text.check === check && measurement.hints.includes(hint),
    )
    if (firedHints.length === 0) return <FindingLine kind="good" text={noHintText} />
    return (
        <>
            {firedHints.map(([hint, { message }]) => (
                <FindingLine key={hint} kind="hint" text={message} />
            ))}
        </>
    )
}
