import { useState, type ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { Avatar } from "../../../components/cards/Avatar"
import { ListRow } from "../../../components/cards/ListRow"
import { BottomSheet } from "../../../components/layout/BottomSheet"
import type { Profile } from "../../../domain/profile"
import { mergeProfileAnswers } from "../../../domain/profileAnswers"
import type { QuizAnswers } from "../../../domain/quizAnswers"
import { useToday } from "../../../hooks/useClock"
import { useProfiles } from "../../../hooks/useStoredData"

interface SaveToProfileProps {
    answers: QuizAnswers
    /** `answers` includes what the dates of `profile` add. */
    onSave: (profile: Profile, answers: QuizAnswers) => void
    /** Called instead of `onSave` when the dates of `profile` contradict the answers. */
    onRetake: (profile: Profile) => void
}

/** Renders nothing while the family list is empty. */
export function SaveToProfile({
    answers,
    onSave,
    onRetake,
}: SaveToProfileProps): ReactElement | null {
    const profiles = useProfiles()
    const today = useToday()
    const [isSheetOpen, setIsSheetOpen] = useState(false)

    function renderProfile(profile: Profile): ReactElement {
        const mergedAnswers = mergeProfileAnswers(answers, profile, today)
        return (
            <ListRow
                key={profile.id}
                leading={<Avatar name={profile.name} />}
                title={profile.name}
                detail={mergedAnswers ? "Save this result" : "Dates don’t match. Take their quiz."}
                onPress={() => {
                    setIsSheetOpen(false)
                    if (mergedAnswers) onSave(profile, mergedAnswers)
                    else onRetake(profile)
                }}
            />
        )
    }

    if (profiles.length === 0) return null
    return (
        <>
            <Button
                label="Save to a profile"
                icon="user-check"
                variant="outline"
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <BottomSheet title="Whose result is this?" onClose={() => setIsSheetOpen(false)}>
                    {profiles.map(renderProfile)}
                </BottomSheet>
            )}
        </>
    )
}
