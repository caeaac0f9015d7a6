import { useState, type ReactElement } from "react"
import { useServices } from "../../context/ServicesContext"
import { useTheme } from "../../context/ThemeContext"
import type { IsoDate } from "../../domain/dates"
import { useToday } from "../../hooks/useClock"
import { useFormats } from "../../hooks/useFormats"
import { Button } from "../button/Button"
import { BottomSheet } from "../layout/BottomSheet"
import { Stack } from "../layout/Stack"
import type { FieldProps } from "./Field"
import { SelectField } from "./SelectField"

interface DateFieldProps extends FieldProps {
    value: IsoDate | null
    onChange: (date: IsoDate) => void
    onClear?: () => void
    /** Where the picker opens while `value` is null. Defaults to today. */
    initialDate?: IsoDate
    minimumDate?: IsoDate
    maximumDate?: IsoDate
    /** Opens Android's dialog on its year list, for a date that is years away. */
    startsOnYear?: boolean
}

// Both limits are always passed: without a minimum, Android's dialog can stop at 1970.
const EARLIEST_DATE = "1900-01-01"
const LATEST_DATE = "2099-12-31"

function clampDate(date: IsoDate, minimumDate: IsoDate, maximumDate: IsoDate): IsoDate {
    if (date < minimumDate) return minimumDate
    return date > maximumDate ? maximumDate : date
}

export function DateField({
    value,
    onChange,
    initialDate,
    minimumDate = EARLIEST_DATE,
    maximumDate = LATEST_DATE,
    startsOnYear = false,
    ...fieldProps
}: DateFieldProps): ReactElement {
    const { datePicker } = useServices()
    const { colorScheme } = useTheme()
    const { formatDate } = useFormats()
    const today = useToday()
    const [wheelDate, setWheelDate] = useState<IsoDate | null>(null)

    async function openPicker(): Promise<void> {
        const startDate = clampDate(value ?? initialDate ?? today, minimumDate, maximumDate)
        if (datePicker.kind === "wheel") return setWheelDate(startDate)
        const date = await datePicker.pickDate({
            value: startDate,
            minimumDate,
            maximumDate,
            startsOnYear,
        })
        if (date) onChange(date)
    }

    function confirmWheelDate(date: IsoDate): void {
        setWheelDate(null)
        onChange(date)
    }

    return (
        <>
            <SelectField
                {...fieldProps}
                icon="calendar-days"
                placeholder="Choose date"
                valueText={value ? formatDate(value) : undefined}
                onPress={() => void openPicker()}
            />
            {datePicker.kind === "wheel" && wheelDate !== null && (
                <BottomSheet
                    title={fieldProps.label}
                    onClose={() => setWheelDate(null)}
                    footer={<Button label="Done" onPress={() => confirmWheelDate(wheelDate)} />}
                >
                    <Stack align="center">
                        <datePicker.Wheel
                            value={wheelDate}
                            minimumDate={minimumDate}
                            maximumDate={maximumDate}
                            colorScheme={colorScheme}
                            onChange={setWheelDate}
                        />
                    </Stack>
                </BottomSheet>
            )}
        </>
    )
}
