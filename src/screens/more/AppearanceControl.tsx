import type { ReactElement } from "react"
import { SegmentedControl } from "../../components/form/SegmentedControl"
import { useStores } from "../../context/StoresContext"
import { useSave } from "../../hooks/useSave"
import { useSetting } from "../../hooks/useStoredData"

const APPEARANCE_OPTIONS = [
    { value: "system", label: "System" },
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
] as const

export function AppearanceControl(): ReactElement {
    const { settings } = useStores()
    const save = useSave()
    return (
        <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={useSetting("appearance")}
            onChange={(appearance) => void save(settings.save({ appearance }))}
        />
    )
}
