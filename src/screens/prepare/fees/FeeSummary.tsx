import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../../components/cards/Card"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import contacts from "../../../data/contacts.json"
import feeTable from "../../../data/fees.json"
import type { ApplicationPlan, PaymentMethod } from "../../../domain/applicationPlan"
import type { SubmissionMethod } from "../../../domain/submission"
import { useFormats } from "../../../hooks/useFormats"
import { AmountRow } from "./AmountRow"

interface FeeSummaryProps {
    plan: ApplicationPlan
}

const TOTAL_LABELS: Record<PaymentMethod, string> = {
    check: "Your check",
    card: "Pay by card",
    embassy: "Total",
    none: "Total",
}

function getFacilityInstruction(submission: SubmissionMethod): string {
    if (submission === "agency") return "Expect this fee too, paid to the agency by card."
    if (submission === "embassy") return "The embassy confirms this fee and how to pay it."
    return `Pay the facility itself, never in the same check. Post offices take a card, or a check to “${feeTable.postOfficePayee}”.`
}

export function FeeSummary({ plan }: FeeSummaryProps): ReactElement {
    const { colors } = useTheme()
    const { formatDate } = useFormats()
    const { payment, submission, fees } = plan
    const hasTwoPayments = submission === "facility"
    const paymentAction = payment === "check" ? "write the check" : "pay"

    return (
        <Stack gap="ms" style={[styles.summary, { borderColor: colors.divider }]}>
            <Stack gap="xs">
                {hasTwoPayments && (
                    <Text variant="captionStrong" color="primary">
                        Payment 1 of 2 · To “{feeTable.stateDepartmentPayee}”
                    </Text>
                )}
                {fees.lines.map(({ code, label, amountCents }) => (
                    <AmountRow key={code} label={label} amountCents={amountCents} />
                ))}
                <Stack aria-live="polite" style={styles.total}>
                    <AmountRow
                        label={TOTAL_LABELS[payment]}
                        amountCents={fees.totalCents}
                        variant="heading"
                    />
                </Stack>
                <Text variant="caption" color="secondaryText">
                    Fees as of {formatDate(feeTable.effectiveDate)} (table {feeTable.version}).
                    {payment !== "none" &&
                        ` Confirm the amount at ${contacts.officialSite} before you ${paymentAction}.`}
                </Text>
            </Stack>
            {fees.facilityLines.map(({ code, label, amountCents }) => (
                <Card key={code} style={styles.facility}>
                    {hasTwoPayments && (
                        <Text variant="captionStrong" color="primary">
                            Payment 2 of 2 · To the acceptance facility
                        </Text>
                    )}
                    <AmountRow label={label} amountCents={amountCents} variant="subheading" />
                    <Text variant="detail" color="secondaryText">
                        {getFacilityInstruction(submission)}
                    </Text>
                </Card>
            ))}
        </Stack>
    )
}

const styles = StyleSheet.create({
    summary: { paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
    total: { paddingTop: SPACING.xs },
    facility: { gap: SPACING.xs },
})
