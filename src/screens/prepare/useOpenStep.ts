import { useNavigation } from "@react-navigation/native"
import type { PrepareStep } from "../../domain/prepareSteps"
import type { Application } from "../../hooks/useApplication"

/** Returns a function that opens a step, at its saved result where it has one. */
export function useOpenStep({
    profile,
    quizSession,
    draft,
}: Application): (step: PrepareStep) => void {
    const navigation = useNavigation()
    const profileId = profile?.id
    return (step) => {
        switch (step) {
            case "route":
                return quizSession
                    ? navigation.navigate("QuizResult", { profileId, answers: quizSession.answers })
                    : navigation.navigate("Quiz", { profileId })
            case "fee":
                return navigation.navigate("Fees", { profileId })
            case "photo":
                return draft
                    ? navigation.navigate("PhotoReview", { draftId: draft.id })
                    : navigation.navigate("PhotoGuide", { profileId })
            case "checklist":
                // The calculator may have been opened from a checklist, which is then reused.
                return navigation.navigate("Checklist", { profileId }, { pop: true })
        }
    }
}
