import type { ReactElement } from "react"
import { Controller, useWatch } from "react-hook-form"
import { Notice } from "../../../components/feedback/Notice"
import { DateField } from "../../../components/form/DateField"
import { Field } from "../../../components/form/Field"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { Stack } from "../../../components/layout/Stack"
import type { PassportType } from "../../../domain/profile"
import { getSuggestedExpiryDate } from "../../../domain/profileForm"
import { useFormats } from "../../../hooks/useFormats"
import type { ProfileFieldsProps } from "./profileFormTypes"
import { setProfileDate } from "./setProfileDate"

const TYPE_OPTIONS: { value: PassportType; label: string }[] = [
    { value: "book", label: "Book" },
    { value: "card", label: "Card" },
    { value: "both", label: "Both" },
]
const TYPE_HINTS: Partial<Record<PassportType, string>> = {
    card: "A card is not valid for international flights.",
    both: "Enter the book’s dates. The card’s can differ.",
}

export function PassportFields({ form }: ProfileFieldsProps): ReactElement {
    const { control } = form
    const { formatDate } = useFormats()
    const [passportType, dob, issueDate, expiryDate] = useWatch({
        control,
        name: ["passportType", "dob", "issueDate", "expiryDate"],
    })
    const suggestedDate = getSuggestedExpiryDate({ dob, issueDate })
    const isBoth = passportType === "both"

    return (
        <Stack>
            <Controller
                control={control}
                name="passportType"
                render={({ field }) => (
                    <Field label="Passport type" hint={TYPE_HINTS[field.value]}>
                        <SegmentedControl
                            label="Passport type"
                            options={TYPE_OPTIONS}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    </Field>
                )}
            />
            <Controller
                control={control}
                name="issueDate"
                render={({ field, fieldState }) => (
                    <DateField
                        label={isBoth ? "Book issue date (optional)" : "Issue date (optional)"}
                        hint={
                            field.value
                                ? undefined
                                : "Fills in the expiry date and shortens the quiz."
                        }
                        value={field.value}
                        error={fieldState.error?.message}
                        startsOnYear
                        onChange={(date) => setProfileDate(form, "issueDate", date)}
                        onClear={() => setProfileDate(form, "issueDate", null)}
                    />
                )}
            />
            <Controller
                control={control}
                name="expiryDate"
                render={({ field, fieldState }) => (
                    <DateField
                        label={isBoth ? "Book expiry date" : "Expiry date"}
                        hint={
                            fieldState.isDirty && field.value === suggestedDate
                                ? "Based on the issue date. Check the passport."
                                : undefined
                        }
                        value={field.value}
                        error={fieldState.error?.message}
                        startsOnYear
                        onChange={(date) => setProfileDate(form, "expiryDate", date)}
                    />
                )}
            />
            {suggestedDate !== null && suggestedDate !== expiryDate && (
                <Notice
                    title="Check the expiry date"
                    message={`A passport issued on that day usually expires ${formatDate(suggestedDate)}.`}
                    action={{
                        label: "Use that date",
                        onPress: () => setProfileDate(form, "expiryDate", suggestedDate),
                    }}
                />
            )}
        </Stack>
    )
}
