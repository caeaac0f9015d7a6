import type { ReactElement } from "react"
import { assignAdult } from "../../../domain/consent/prefill"
import { FamilyChooser } from "./FamilyChooser"
import { FormSection } from "./FormSection"
import { LetterTextField } from "./LetterTextField"
import type { LetterDraft } from "./useLetterDraft"

interface SignerSectionProps {
    draft: LetterDraft
    signer: keyof typeof SIGNER_LABELS
}

const SIGNER_LABELS = {
    parent: { title: "Who signs", person: "Signing parent" },
    secondParent: { title: "Who else signs", person: "Second parent" },
}

export function SignerSection({ draft, signer }: SignerSectionProps): ReactElement {
    const { template, household, values, form } = draft
    const { title, person } = SIGNER_LABELS[signer]
    return (
        <FormSection
            title={title}
            icon="file-signature"
            action={
                <FamilyChooser
                    title={`Choose ${title.toLowerCase()}`}
                    candidates={household.adults}
                    selectedName={values[`${signer}Name`]}
                    onSelect={({ name }) =>
                        form.setValues(assignAdult(template, values, signer, name))
                    }
                />
            }
        >
            <LetterTextField
                name={`${signer}Name`}
                kind="name"
                label={`${person}’s full name`}
                hint="A parent or legal guardian who stays home."
            />
            <LetterTextField name={`${signer}Phone`} kind="phone" label={`${person}’s phone`} />
        </FormSection>
    )
}
