import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { CopyRow } from "../../../components/cards/CopyRow"
import { ListRow } from "../../../components/cards/ListRow"
import { Section } from "../../../components/layout/Section"
import type { IconName } from "../../../components/typography/Icon"
import contacts from "../../../data/contacts.json"
import { listRequirements, type Requirement } from "../../../domain/pathwayRequirements"
import type { QuizResult } from "../../../domain/quizSession"

interface RequirementListProps {
    result: QuizResult
    profileId: string | undefined
}

const ICONS: Record<Requirement["kind"], IconName> = {
    form: "file-lines",
    passport: "passport",
    evidence: "stamp",
    identity: "id-card",
    parents: "people-roof",
    photo: "image-portrait",
    trip: "plane",
    payment: "wallet",
}

export function RequirementList({ result, profileId }: RequirementListProps): ReactElement {
    const navigation = useNavigation()
    return (
        <Section title="What you need">
            {result.route === "opr" && (
                <CopyRow address={contacts.onlineRenewalSite} detail="The only official site" />
            )}
            {listRequirements(result).map(({ kind, title, detail }) => (
                <ListRow key={title} icon={ICONS[kind]} title={title} detail={detail} />
            ))}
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
