import type { ComponentType } from "react"
import type { ColorScheme } from "../../config/theme/colors"
import type { IsoDate } from "../../domain/dates"

interface DateSelection {
    value: IsoDate
    minimumDate: IsoDate
    maximumDate: IsoDate
}

export interface DateWheelProps extends DateSelection {
    colorScheme: ColorScheme
    onChange: (date: IsoDate) => void
}

/** Android shows a system dialog. iOS provides a wheel that the app places in a sheet. */
export type DatePicker =
    | {
          kind: "dialog"
          /** Resolves to null when the dialog is dismissed. */
          pickDate: (
              selection: DateSelection & { startsOnYear: boolean },
          ) => Promise<IsoDate | null>
      }
    | { kind: "wheel"; Wheel: ComponentType<DateWheelProps> }
