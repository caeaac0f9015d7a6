import type { ReactElement } from "react"
import type { DateWheelProps } from "../../src/services/datePicker/DatePicker"

export function BrowserDateWheel({
    value,
    minimumDate,
    maximumDate,
    colorScheme,
    onChange,
}: DateWheelProps): ReactElement {
    return (
        <input
            type="date"
            aria-label="Date picker"
            defaultValue={value}
            min={minimumDate}
            max={maximumDate}
            required
            onChange={({ target }) => target.validity.valid && onChange(target.value)}
            style={{ colorScheme, margin: 24, padding: 12, fontSize: 22 }}
        />
    )
}
