import type { IsoDate } from "../../src/domain/dates"

export class FakeDatePicker {
    readonly kind = "dialog"
    /** The date that the user selects next, or null to dismiss the dialog. */
    nextDate: IsoDate | null = null

    /** Like the system dialog, it cannot return a date outside its limits. */
    async pickDate(limits: {
        minimumDate: IsoDate
        maximumDate: IsoDate
    }): Promise<IsoDate | null> {
        const date = this.nextDate
        return date && date >= limits.minimumDate && date <= limits.maximumDate ? date : null
    }
}
