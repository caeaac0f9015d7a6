import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { nativeDatePicker } from "../../src/services/datePicker/nativeDatePicker"

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}))

const SELECTION = { value: "2027-01-10", minimumDate: "1900-01-01", maximumDate: "2099-12-31" }

/** Selects `date` in the picker of the current platform. */
async function selectDate(date: Date) {
    if (nativeDatePicker.kind === "dialog") {
        jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) =>
            onValueChange({}, date),
        )
        return nativeDatePicker.pickDate({ ...SELECTION, startsOnYear: true })
    }
    const onChange = jest.fn()
    render(<nativeDatePicker.Wheel {...SELECTION} colorScheme="light" onChange={onChange} />)
    fireEvent(screen.root, "valueChange", {}, date)
    return onChange.mock.calls[0][0]
}

test.each(["2027-07-10T19:30", "1955-03-04T00:00"])(
    "the local time %s is returned as its calendar date",
    async (localTime) => {
        expect(await selectDate(new Date(localTime))).toBe(localTime.slice(0, 10))
    },
)
