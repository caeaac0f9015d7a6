import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { useStores } from "../../context/StoresContext"
import { searchStates } from "../../domain/states"
import { useSave } from "../../hooks/useSave"
import { useSetting } from "../../hooks/useStoredData"
import { Notice } from "../feedback/Notice"
import { BottomSheet } from "../layout/BottomSheet"
import { OptionRow } from "./OptionRow"
import { SearchField } from "./SearchField"

interface StateSheetProps {
    onClose: () => void
}

/** Saves the chosen state of residence to the settings. Open while mounted. */
export function StateSheet({ onClose }: StateSheetProps): ReactElement {
    const { settings } = useStores()
    const save = useSave()
    const selectedCode = useSetting("stateCode")
    const [query, setQuery] = useState("")
    const states = searchStates(query)

    function selectState(stateCode: string): void {
        onClose()
        void save(settings.save({ stateCode }))
    }

    return (
        <BottomSheet
            title="State of residence"
            onClose={onClose}
            toolbar={<SearchField label="Search states" value={query} onChange={setQuery} />}
        >
            <View role="radiogroup" aria-label="States and territories">
                {states.map(({ code, name }) => (
                    <OptionRow
                        key={code}
                        label={name}
                        isSelected={code === selectedCode}
                        onPress={() => selectState(code)}
                    />
                ))}
            </View>
            {states.length === 0 && (
                <Notice
                    icon="magnifying-glass"
                    title="No state matches that"
                    message="Check the spelling, or type the two-letter code."
                />
            )}
        </BottomSheet>
    )
}
