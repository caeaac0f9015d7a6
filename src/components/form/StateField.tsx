import { useState, type ReactElement } from "react"
import { findState } from "../../domain/states"
import { useSetting } from "../../hooks/useStoredData"
import { SelectField } from "./SelectField"
import { StateSheet } from "./StateSheet"

interface StateFieldProps {
    hint?: string
}

export function StateField({ hint }: StateFieldProps): ReactElement {
    const stateCode = useSetting("stateCode")
    const [isSheetOpen, setIsSheetOpen] = useState(false)
    return (
        <>
            <SelectField
                label="State of residence"
                placeholder="Choose your state"
                hint={hint}
                valueText={findState(stateCode)?.name}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <StateSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    )
}
