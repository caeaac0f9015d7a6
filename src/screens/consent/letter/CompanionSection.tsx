import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { assignAdult, swapParents } from "../../../domain/consent/prefill"
import { FamilyChooser } from "./FamilyChooser"
import { FormSection } from "./FormSection"
import { LetterTextField } from "./LetterTextField"
import type { LetterDraft } from "./useLetterDraft"

interface CompanionSectionProps {
    draft: LetterDraft
}

export function CompanionSection({ draft }: CompanionSectionProps): ReactElement {
    const { template, household, values, hasSecondParent, form } = draft
    const companionLabel = template.companion === "parent" ? "Traveling parent" : "Traveling adult"
    const canSwapParents = template.companion !== "other_adult" && !hasSecondParent
    return (
        <FormSection
            title="Who travels"
            icon="person-walking-luggage"
            action={
                <FamilyChooser
                    title="Choose who travels"
                    candidates={household.adults}
                    selectedName={values.adultName}
                    onSelect={({ name }) =>
                        form.setValues(assignAdult(template, values, "adult", name))
                    }
                />
            }
        >
            <LetterTextField name="adultName" kind="name" label={`${companionLabel}’s full name`} />
            {template.fields.includes("adultRelationship") && (
                <LetterTextField
                    name="adultRelationship"
                    kind="phrase"
                    label="Relationship to the child"
                    hint="For example, grandmother or soccer coach."
                />
            )}
            {template.fields.includes("adultPhone") && (
                <LetterTextField
                    name="adultPhone"
                    kind="phone"
                    label={`${companionLabel}’s phone`}
                />
            )}
            {canSwapParents && (
                <Button
                    variant="text"
                    icon="right-left"
                    label="Swap which parent travels"
                    onPress={() => form.setValues(swapParents(values))}
                />
            )}
        </FormSection>
    )
}
