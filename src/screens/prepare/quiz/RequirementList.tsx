import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { CopyRow } from "../../../components/cards/CopyRow"
import { ListRow } from "../../../components/cards/ListRow"
import { Section } from "../../../components/layout/Section"
import type { IconName } from "../../../components/typography/Icon"
import contacts from "../../../data/contacts.json"
import { getApplicationPlan, type PaymentMethod } from "../../../domain/applicationPlan"
import { getChecklist } from "../../../domain/checklist/checklist"
import type { ChecklistItem } from "../../../domain/checklist/items"
import type { QuizResult } from "../../../domain/quizSession"
import { useToday } from "../../../hooks/useClock"

interface RequirementListProps {
    result: QuizResult
    profileId: string | undefined
}

const ICONS: Record<ChecklistItem["kind"], IconName> = {
    form: "file-lines",
    passport: "passport",
    evidence: "stamp",
    identity: "id-card",
    parents: "people-roof",
    photo: "image-portrait",
    appointment: "calendar-check",
    trip: "plane",
    payment: "wallet",
}

const PAYMENT_TITLES: Record<PaymentMethod, string> = {
    none: "No fee",
    check: "A check or money order",
    card: "A credit or debit card",
    embassy: "Payment, as the embassy asks",
}

/** Lists the checklist's items. Amounts are omitted, because the fee options are still open. */
export function RequirementList({ result, profileId }: RequirementListProps): ReactElement {
    const navigation = useNavigation()
    const plan = getApplicationPlan({ quizSession: result, today: useToday() })
    const documents = getChecklist(plan).items.filter(({ kind }) => kind !== "payment")
    return (
        <Section title="What you need">
            {result.route === "opr" && (
                <CopyRow address={contacts.onlineRenewalSite} detail="The only official site" />
            )}
            {documents.map(({ key, kind, label }) => (
                <ListRow key={key} icon={ICONS[kind]} title={label} />
            ))}
            <ListRow
                icon={ICONS.payment}
                title={PAYMENT_TITLES[plan.payment]}
                detail={plan.submission === "facility" ? "And a separate facility fee" : undefined}
            />
            {result.answers.currentAge === "under_16" && (
                <ListRow
                    icon="file-signature"
                    title="Minor consent"
                    detail="Forms and travel letters for a child"
                    onPress={() => navigation.navigate("Consent", { profileId })}
                />
            )}
        </Section>
    )
}
