import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ListRow } from "../../../components/cards/ListRow"
import { Section } from "../../../components/layout/Section"
import { useStores } from "../../../context/StoresContext"
import { formatPlanRoute, getApplicationPlan } from "../../../domain/applicationPlan"
import type { Profile } from "../../../domain/profile"
import { useToday } from "../../../hooks/useClock"
import { usePersonRecord } from "../../../hooks/useStoredData"

interface NextStepsProps {
    profile: Profile
}

export function NextSteps({ profile }: NextStepsProps): ReactElement {
    const navigation = useNavigation()
    const session = usePersonRecord(useStores().quizSessions, profile)
    const today = useToday()
    const profileId = profile.id
    return (
        <Section title="Next steps">
            {session && (
                <ListRow
                    icon="circle-check"
                    tone="success"
                    title={formatPlanRoute(
                        getApplicationPlan({ profile, quizSession: session, today }),
                    )}
                    detail="Your last quiz result"
                    onPress={() =>
                        navigation.navigate("QuizResult", { profileId, answers: session.answers })
                    }
                />
            )}
            <ListRow
                icon="signs-post"
                title="Take quiz"
                detail="Online, by mail or in person?"
                onPress={() => navigation.navigate("Quiz", { profileId })}
            />
            <ListRow
                icon="money-check-dollar"
                title="Calculate fee"
                detail="The exact amount to pay"
                onPress={() => navigation.navigate("Fees", { profileId })}
            />
            <ListRow
                icon="envelope-open-text"
                title="Start checklist"
                detail="What to send or bring"
                hasDivider={false}
                onPress={() => navigation.navigate("Checklist", { profileId })}
            />
        </Section>
    )
}
