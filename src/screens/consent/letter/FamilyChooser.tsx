import { useState, type ReactElement } from "react"
import { Keyboard, View } from "react-native"
import { Button } from "../../../components/button/Button"
import { Avatar } from "../../../components/cards/Avatar"
import { OptionRow } from "../../../components/form/OptionRow"
import { BottomSheet } from "../../../components/layout/BottomSheet"
import type { Profile } from "../../../domain/profile"

interface FamilyChooserProps {
    /** For example, "Choose the child". */
    title: string
    candidates: Profile[]
    selectedName: string
    onSelect: (profile: Profile) => void
}

/** A button that lists `candidates` in a sheet. Renders nothing when there are none. */
export function FamilyChooser({
    title,
    candidates,
    selectedName,
    onSelect,
}: FamilyChooserProps): ReactElement | null {
    const [isSheetOpen, setIsSheetOpen] = useState(false)

    function openSheet(): void {
        Keyboard.dismiss()
        setIsSheetOpen(true)
    }

    function selectProfile(profile: Profile): void {
        setIsSheetOpen(false)
        onSelect(profile)
    }

    if (candidates.length === 0) return null
    return (
        <>
            <Button
                variant="text"
                icon="users"
                label="Choose"
                accessibilityLabel={title}
                onPress={openSheet}
            />
            {isSheetOpen && (
                <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
                    <View role="radiogroup" aria-label={title}>
                        {candidates.map((profile) => (
                            <OptionRow
                                key={profile.id}
                                label={profile.name}
                                leading={<Avatar name={profile.name} />}
                                isSelected={profile.name === selectedName}
                                onPress={() => selectProfile(profile)}
                            />
                        ))}
                    </View>
                </BottomSheet>
            )}
        </>
    )
}
