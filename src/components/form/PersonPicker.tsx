import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import { useProfile, useProfiles } from "../../hooks/useStoredData"
import { Touchable } from "../button/Touchable"
import { Avatar } from "../cards/Avatar"
import { Card } from "../cards/Card"
import { BottomSheet } from "../layout/BottomSheet"
import { Stack } from "../layout/Stack"
import { Icon } from "../typography/Icon"
import { Text } from "../typography/Text"
import { OptionRow } from "./OptionRow"

interface PersonPickerProps {
    /** For example, "Whose photo?". */
    label: string
    profileId: string | null
    onChange: (profileId: string | null) => void
}

const NOBODY_LABEL = "No one in particular"

/** Renders nothing while the family list is empty. */
export function PersonPicker({
    label,
    profileId,
    onChange,
}: PersonPickerProps): ReactElement | null {
    const profiles = useProfiles()
    const profile = useProfile(profileId)
    const [isSheetOpen, setIsSheetOpen] = useState(false)
    const selectedName = profile?.name ?? NOBODY_LABEL

    function selectPerson(selectedId: string | null): void {
        setIsSheetOpen(false)
        onChange(selectedId)
    }

    if (profiles.length === 0) return null
    return (
        <>
            <Touchable
                role="button"
                aria-label={`${label} ${selectedName}`}
                onPress={() => setIsSheetOpen(true)}
            >
                <Card style={styles.card}>
                    <Avatar name={profile?.name ?? ""} />
                    <Stack gap="xxs" fill>
                        <Text variant="caption" color="secondaryText">
                            {label}
                        </Text>
                        <Text variant="subheading" numberOfLines={2}>
                            {selectedName}
                        </Text>
                    </Stack>
                    <Icon name="chevron-down" size={14} />
                </Card>
            </Touchable>
            {isSheetOpen && (
                <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
                    <View role="radiogroup" aria-label={label}>
                        {profiles.map(({ id, name }) => (
                            <OptionRow
                                key={id}
                                label={name}
                                leading={<Avatar name={name} />}
                                isSelected={id === profileId}
                                onPress={() => selectPerson(id)}
                            />
                        ))}
                        <OptionRow
                            label={NOBODY_LABEL}
                            leading={<Avatar name="" />}
                            isSelected={!profile}
                            onPress={() => selectPerson(null)}
                        />
                    </View>
                </BottomSheet>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.ms },
})
