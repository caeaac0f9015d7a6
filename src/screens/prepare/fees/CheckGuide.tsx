import { useState, type ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { Notice } from "../../../components/feedback/Notice"
import { DateField } from "../../../components/form/DateField"
import { TextField } from "../../../components/form/TextField"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import { getCheckEntries, getMemoNameError, type CheckPart } from "../../../domain/check"
import type { IsoDate } from "../../../domain/dates"
import type { FeeChoices } from "../../../domain/feeCalculation"
import { useToday } from "../../../hooks/useClock"
import { useCopy } from "../../../hooks/useCopy"
import { CHECK_PARTS } from "./checkParts"
import { DrawnCheck } from "./DrawnCheck"

interface CheckGuideProps {
    plan: ApplicationPlan
    memoName: string
    memoDob: IsoDate | null
    onChange: (changes: FeeChoices) => void
}

export function CheckGuide({ plan, memoName, memoDob, onChange }: CheckGuideProps): ReactElement {
    const today = useToday()
    const copyText = useCopy()
    const [pickedDate, setPickedDate] = useState<IsoDate | null>(null)
    const [selectedPart, setSelectedPart] = useState<CheckPart>("words")
    const date = pickedDate ?? today
    const entries = getCheckEntries({ amountCents: plan.fees.totalCents, date, memoName, memoDob })
    const { title, icon, tip } = CHECK_PARTS[selectedPart]
    const entry = entries[selectedPart]
    const memoOwner = plan.ageGroup === "under_16" ? "Child’s" : "Applicant’s"
    const { dataChange } = plan.answers
    const hasNewName = dataChange === "name_documented" || dataChange === "name_undocumented"

    function changeMemo(changes: FeeChoices): void {
        setSelectedPart("memo")
        onChange(changes)
    }

    function changeDate(newDate: IsoDate): void {
        setSelectedPart("date")
        setPickedDate(newDate)
    }

    return (
        <Stack gap="ms">
            <Stack gap="xxs">
                <Text variant="subheading" role="heading">
                    Write it like this
                </Text>
                <Text variant="detail" color="secondaryText">
                    Tap any part for a tip.
                </Text>
            </Stack>
            <DrawnCheck entries={entries} selectedPart={selectedPart} onSelect={setSelectedPart} />
            {/* The check ignores the phone's text size, so the tip repeats the entry. */}
            <Stack aria-live="polite">
                <Notice icon={icon} title={entry || title} message={tip} />
            </Stack>
            <Button
                label="Copy amount in words"
                icon="copy"
                variant="outline"
                onPress={() => copyText(entries.words, "Amount")}
            />
            <TextField
                label={`${memoOwner} full name`}
                hint={hasNewName ? "Use the new name, as on the form." : undefined}
                value={memoName}
                error={getMemoNameError(memoName)}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={(text) => changeMemo({ memoName: text })}
            />
            <DateField
                label={`${memoOwner} date of birth`}
                value={memoDob}
                maximumDate={today}
                startsOnYear
                onChange={(dob) => changeMemo({ memoDob: dob })}
            />
            <DateField label="Date of check" value={date} onChange={changeDate} />
        </Stack>
    )
}
