import type { ReactElement } from "react"
import { FormProvider, type FieldErrors } from "react-hook-form"
import { Keyboard, View } from "react-native"
import { Button } from "../../components/button/Button"
import { DiscardGuard } from "../../components/feedback/DiscardGuard"
import { Notice } from "../../components/feedback/Notice"
import { SwitchRow } from "../../components/form/SwitchRow"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Stack } from "../../components/layout/Stack"
import { useToast } from "../../context/ToastContext"
import { composeLetter } from "../../domain/consent/letter"
import { getTemplate, type LetterField, type LetterValues } from "../../domain/consent/templates"
import { formatCount } from "../../domain/text"
import type { RootScreenProps } from "../../navigation/routes"
import { ChildSection } from "./letter/ChildSection"
import { CompanionSection } from "./letter/CompanionSection"
import { ExportButtons } from "./letter/ExportButtons"
import { FormSection } from "./letter/FormSection"
import { LetterPreview } from "./letter/LetterPreview"
import { SignerSection } from "./letter/SignerSection"
import { TripSection } from "./letter/TripSection"
import { useLetterDraft } from "./letter/useLetterDraft"
import { useLetterExport, type ExportMethod } from "./letter/useLetterExport"
import { useSectionScroll } from "./letter/useSectionScroll"

type SectionName = "child" | "companion" | "signer" | "secondSigner" | "trip" | "preview"

const FIELD_SECTIONS: Record<LetterField, SectionName> = {
    childName: "child",
    childDob: "child",
    adultName: "companion",
    adultRelationship: "companion",
    adultPhone: "companion",
    parentName: "signer",
    parentPhone: "signer",
    secondParentName: "secondSigner",
    secondParentPhone: "secondSigner",
    destination: "trip",
    purpose: "trip",
    departureDate: "trip",
    returnDate: "trip",
}

const UNEXPORTED_WARNING = {
    title: "Discard this letter?",
    message: "RenewBy doesn’t keep letters. Copy, share or print it before you leave.",
}
const UNCONFIRMED_WARNING = {
    title: "Done with this letter?",
    message: "RenewBy doesn’t keep letters. Check that it printed or was sent before you leave.",
}

export function ConsentLetterScreen({ route }: RootScreenProps<"ConsentLetter">): ReactElement {
    const fullTemplate = getTemplate(route.params.templateId)
    const draft = useLetterDraft(fullTemplate, route.params.profileId)
    const letter = composeLetter(draft.template, draft.values)
    const { exportLetter, isPrinting, editStatus } = useLetterExport(letter)
    const { scrollRef, recordOffset, scrollToSection } = useSectionScroll<SectionName>()
    const showToast = useToast()

    function showErrors(errors: FieldErrors<LetterValues>): void {
        const invalidFields = draft.template.fields.filter((field) => errors[field])
        if (invalidFields[0]) scrollToSection(FIELD_SECTIONS[invalidFields[0]])
        showToast(`Check ${formatCount(invalidFields.length, "marked field")} first.`, "error")
    }

    function exportIfValid(method: ExportMethod): void {
        Keyboard.dismiss()
        void draft.form.handleSubmit(() => exportLetter(method), showErrors)()
    }

    function showPreview(): void {
        Keyboard.dismiss()
        scrollToSection("preview")
    }

    return (
        <FormProvider {...draft.form}>
            <Screen
                scrollRef={scrollRef}
                header={
                    <ScreenHeader
                        title="Travel letter"
                        action={<Button variant="text" label="Preview" onPress={showPreview} />}
                    />
                }
                footer={<ExportButtons isPrinting={isPrinting} onExport={exportIfValid} />}
            >
                <PageTitle
                    title={fullTemplate.title}
                    subtitle="The letter fills in below as you type. It isn’t saved in the app."
                />
                <View onLayout={(event) => recordOffset("child", event)}>
                    <ChildSection draft={draft} />
                </View>
                <View onLayout={(event) => recordOffset("companion", event)}>
                    <CompanionSection draft={draft} />
                </View>
                <Stack onLayout={(event) => recordOffset("signer", event)}>
                    <SignerSection draft={draft} signer="parent" />
                    {fullTemplate.fields.includes("secondParentName") && (
                        <SwitchRow
                            label="A second parent signs"
                            detail="Both sign when neither travels. A sole parent adds proof of custody instead."
                            value={draft.hasSecondParent}
                            onChange={draft.setHasSecondParent}
                        />
                    )}
                </Stack>
                {draft.hasSecondParent && (
                    <View onLayout={(event) => recordOffset("secondSigner", event)}>
                        <SignerSection draft={draft} signer="secondParent" />
                    </View>
                )}
                <View onLayout={(event) => recordOffset("trip", event)}>
                    <TripSection draft={draft} />
                </View>
                <View onLayout={(event) => recordOffset("preview", event)}>
                    <FormSection title="Your letter" icon="file-lines">
                        <LetterPreview letter={letter} />
                        <Notice
                            icon="stamp"
                            title="Print it, then sign at a notary"
                            message="U.S. rules don’t require a notary, but it’s strongly advised. Carry the letter with the child’s passport. This isn’t legal advice."
                        />
                    </FormSection>
                </View>
            </Screen>
            <DiscardGuard
                hasUnsavedChanges={editStatus !== "none"}
                {...(editStatus === "unconfirmed" ? UNCONFIRMED_WARNING : UNEXPORTED_WARNING)}
            />
        </FormProvider>
    )
}
