import type { IsoDate } from "../../../domain/dates"
import { getSuggestedExpiryDate } from "../../../domain/profileForm"
import type { ProfileFieldsProps } from "./profileFormTypes"

const DATE_FIELD_NAMES = ["dob", "issueDate", "expiryDate"] as const

/** Also fills in the suggested expiry date, unless the user has chosen a different one. */
export function setProfileDate(
    form: ProfileFieldsProps["form"],
    name: (typeof DATE_FIELD_NAMES)[number],
    date: IsoDate | null,
): void {
    const previousValues = form.getValues()
    const followsSuggestion = [null, getSuggestedExpiryDate(previousValues)].includes(
        previousValues.expiryDate,
    )
    form.setValue(name, date, { shouldDirty: true })

    const suggestedDate = getSuggestedExpiryDate(form.getValues())
    if (name !== "expiryDate" && followsSuggestion && suggestedDate) {
        form.setValue("expiryDate", suggestedDate, { shouldDirty: true })
    }
    // The dates constrain each other, so every date that has a value is validated again.
    void form.trigger(
        DATE_FIELD_NAMES.filter((fieldName) => fieldName === name || form.getValues(fieldName)),
    )
}
