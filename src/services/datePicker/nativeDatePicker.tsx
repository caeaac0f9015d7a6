import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform } from "react-native"
import { toIsoDate, toLocalDate } from "../../domain/dates"
import type { DatePicker, DateWheelProps } from "./DatePicker"

const FIRST_HOUR = 0
const LAST_HOUR = 23

function IosDateWheel({
    value,
    minimumDate,
    maximumDate,
    colorScheme,
    onChange,
}: DateWheelProps): ReactElement {
    return (
        <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant={colorScheme}
            value={toLocalDate(value)}
            minimumDate={toLocalDate(minimumDate, FIRST_HOUR)}
            maximumDate={toLocalDate(maximumDate, LAST_HOUR)}
            onValueChange={(_event, date) => onChange(toIsoDate(date))}
        />
    )
}

const androidDateDialog: DatePicker = {
    kind: "dialog",
    pickDate: ({ value, minimumDate, maximumDate, startsOnYear }) =>
        new Promise((resolve, reject) => {
            DateTimePickerAndroid.open({
                mode: "date",
                value: toLocalDate(value),
                minimumDate: toLocalDate(minimumDate, FIRST_HOUR),
                maximumDate: toLocalDate(maximumDate, LAST_HOUR),
                startOnYearSelection: startsOnYear,
                onValueChange: (_event, date) => resolve(toIsoDate(date)),
                onDismiss: () => resolve(null),
                onError: reject,
            })
        }),
}

export const nativeDatePicker: DatePicker =
    Platform.OS === "android" ? androidDateDialog : { kind: "wheel", Wheel: IosDateWheel }
