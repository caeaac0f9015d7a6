import type { ReactElement } from "react"
import { Controller } from "react-hook-form"
import { ControlledTextField } from "../../../components/form/ControlledTextField"
import { SwitchRow } from "../../../components/form/SwitchRow"
import { Stack } from "../../../components/layout/Stack"
import type { ProfileFieldsProps } from "./profileFormTypes"

export function ExtraFields({ form: { control } }: ProfileFieldsProps): ReactElement {
    return (
        <Stack>
            <Controller
                control={control}
                name="remindersOn"
                render={({ field }) => (
                    <SwitchRow
                        label="Reminders"
                        detail="12, 9, 6, 3 and 1 month before expiry"
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <ControlledTextField
                control={control}
                name="numberLast4"
                label="Last 4 digits of the number (optional)"
                inputMode="numeric"
            />
            <ControlledTextField
                control={control}
                name="notes"
                label="Notes (optional)"
                placeholder="For example, where it’s kept"
                multiline
            />
        </Stack>
    )
}
