import type { ReactElement } from "react"
import { Field } from "../../components/form/Field"
import { SegmentedControl } from "../../components/form/SegmentedControl"
import type { ApplicationPlan } from "../../domain/applicationPlan"
import { getOptionLocks, type AgeGroup } from "../../domain/fees"

interface AgePickerProps {
    plan: ApplicationPlan
    onChange: (ageGroup: AgeGroup) => void
}

/** Renders nothing when a profile or the quiz gives the age. */
export function AgePicker({ plan, onChange }: AgePickerProps): ReactElement | null {
    if (plan.answers.currentAge !== undefined) return null
    const lock = getOptionLocks(plan, plan.answers).ageGroup
    return (
        <Field label="Age" hint={lock?.reason}>
            <SegmentedControl
                label="Age"
                options={[
                    { value: "adult", label: "Adult (16+)" },
                    { value: "under_16", label: "Under 16", isDisabled: lock !== undefined },
                ]}
                value={plan.ageGroup}
                onChange={onChange}
            />
        </Field>
    )
}
