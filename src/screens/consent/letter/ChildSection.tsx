import type { ReactElement } from "react"
import { useToday } from "../../../hooks/useClock"
import { FamilyChooser } from "./FamilyChooser"
import { FormSection } from "./FormSection"
import { LetterDateField } from "./LetterDateField"
import { LetterTextField } from "./LetterTextField"
import type { LetterDraft } from "./useLetterDraft"

interface ChildSectionProps {
    draft: LetterDraft
}

export function ChildSection({ draft }: ChildSectionProps): ReactElement {
    const { household, values, form } = draft
    const today = useToday()
    return (
        <FormSection
            title="The child"
            icon="child-reaching"
            action={
                <FamilyChooser
                    title="Choose the child"
                    candidates={household.children}
                    selectedName={values.childName}
                    onSelect={({ name, dob }) => form.setValues({ childName: name, childDob: dob })}
                />
            }
        >
            <LetterTextField
                name="childName"
                kind="name"
                label="Child’s full name"
                hint="As in the passport. Write one letter for each child."
            />
            <LetterDateField
                name="childDob"
                label="Date of birth"
                maximumDate={today}
                startsOnYear
            />
        </FormSection>
    )
}
