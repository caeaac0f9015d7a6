import type { ReactElement } from "react"
import { useStore } from "zustand"
import { Section } from "../../../components/layout/Section"
import { useStores } from "../../../context/StoresContext"
import { sortDrafts } from "../../../domain/photo/draft"
import { DraftRow } from "./DraftRow"

export function DraftList(): ReactElement | null {
    const drafts = useStore(useStores().photoDrafts.store, ({ data }) => data)
    if (drafts.length === 0) return null
    return (
        <Section title="Your photos">
            {sortDrafts(drafts).map((draft) => (
                <DraftRow key={draft.id} draft={draft} />
            ))}
        </Section>
    )
}
