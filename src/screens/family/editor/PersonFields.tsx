import type { ReactElement } from "react"
import { Controller, useWatch } from "react-hook-form"
import { ControlledTextField } from "../../../components/form/ControlledTextField"
import { DateField } from "../../../components/form/DateField"
import { Field } from "../../../components/form/Field"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { Stack } from "../../../components/layout/Stack"
import { addCalendarMonths } from "../../../domain/dates"
import { MONTHS_PER_YEAR } from "../../../domain/expiry"
import { RELATIONSHIP_LABELS, relationshipSchema } from "../../../domain/profile"
import { useToday } from "../../../hooks/useClock"
import { setProfileDate } from "./setProfileDate"
import type { ProfileFieldsProps } from "./profileFormTypes"

const RELATIONSHIP_OPTIONS = relationshipSchema.options.map((value) => ({
    value,
    label: RELATIONSHIP_LABELS[value],
}))
/** The ages that the birth date picker opens on. */
const TYPICAL_AGE = { child: 8, adult: 35 }

export function PersonFields({ form }: ProfileFieldsProps): ReactElement {
    const { control } = form
    const today = useToday()
    const relationship = useWatch({ control, name: "relationship" })
    const typicalAge = relationship === "child" ? TYPICAL_AGE.child : TYPICAL_AGE.adult

    return (
        <Stack>
            <ControlledTextField
                control={control}
                name="name"
                label="Full name"
                placeholder="As on the passport"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            <Controller
                control={control}
                name="relationship"
                render={({ field }) => (
                    <Field label="Relationship">
                        <SegmentedControl
                            label="Relationship"
                            options={RELATIONSHIP_OPTIONS}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    </Field>
                )}
            />
            <Controller
                control={control}
                name="dob"
                render={({ field, fieldState }) => (
                    <DateField
                        label="Date of birth"
                        value={field.value}
                        error={fieldState.error?.message}
                        initialDate={addCalendarMonths(today, -typicalAge * MONTHS_PER_YEAR)}
                        startsOnYear
                        onChange={(dob) => setProfileDate(form, "dob", dob)}
                    />
                )}
            />
        </Stack>
    )
}
