import type { ReactElement } from "react"
import { View } from "react-native"
import { Field } from "../../../components/form/Field"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { SwitchRow } from "../../../components/form/SwitchRow"
import type { ApplicationPlan } from "../../../domain/applicationPlan"
import type { FeeChoices } from "../../../domain/feeCalculation"
import { getOptionLocks, getOptionPrice } from "../../../domain/fees"
import { formatProcessingTime } from "../../../domain/processingTime"
import type { PassportType } from "../../../domain/profile"
import { useFormats } from "../../../hooks/useFormats"
import { AgePicker } from "../AgePicker"

interface FeeOptionFieldsProps {
    plan: ApplicationPlan
    onChange: (changes: FeeChoices) => void
}

const PRODUCT_OPTIONS: { value: PassportType; label: string }[] = [
    { value: "book", label: "Book" },
    { value: "card", label: "Card" },
    { value: "both", label: "Both" },
]
const CARD_WARNING = "A card isn’t valid for international flights."

export function FeeOptionFields({ plan, onChange }: FeeOptionFieldsProps): ReactElement {
    const { formatMoney } = useFormats()
    const { productRestriction } = plan
    const locks = getOptionLocks(plan, plan.answers)
    const expeditedPrice = formatMoney(getOptionPrice("expedited"))
    const fastReturnPrice = formatMoney(getOptionPrice("fast_return"))

    return (
        <>
            <AgePicker plan={plan} onChange={(ageGroup) => onChange({ ageGroup })} />
            <Field
                label="Passport"
                hint={plan.product === "card" ? CARD_WARNING : productRestriction?.reason}
            >
                <SegmentedControl
                    label="Passport"
                    options={PRODUCT_OPTIONS.map((option) => ({
                        ...option,
                        isDisabled: productRestriction?.values.includes(option.value),
                    }))}
                    value={plan.product}
                    onChange={(product) => onChange({ product })}
                />
            </Field>
            <View>
                <SwitchRow
                    label="Expedited service"
                    detail={
                        locks.expedited?.reason ??
                        `${expeditedPrice} · ${formatProcessingTime("expedited")}, plus mailing`
                    }
                    value={plan.expedited}
                    isDisabled={locks.expedited !== undefined}
                    onChange={(expedited) => onChange({ expedited })}
                />
                <SwitchRow
                    label="1-3 day delivery"
                    detail={
                        locks.fastReturn?.reason ??
                        `${fastReturnPrice} · Returns the new book faster`
                    }
                    value={plan.fastReturn}
                    isDisabled={locks.fastReturn !== undefined}
                    onChange={(fastReturn) => onChange({ fastReturn })}
                />
            </View>
        </>
    )
}
