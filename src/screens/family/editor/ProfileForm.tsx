import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { useForm, type FieldErrors } from "react-hook-form"
import { View, type ScrollView } from "react-native"
import { Button } from "../../../components/button/Button"
import { DiscardGuard } from "../../../components/feedback/DiscardGuard"
import { createResolver } from "../../../components/form/createResolver"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import { useToast } from "../../../context/ToastContext"
import type { Profile, ProfileInput } from "../../../domain/profile"
import {
    createProfileFormSchema,
    getInitialFormValues,
    type ProfileFormValues,
} from "../../../domain/profileForm"
import { useToday } from "../../../hooks/useClock"
import { useSave } from "../../../hooks/useSave"
import { DeleteProfileButton } from "./DeleteProfileButton"
import { ExtraFields } from "./ExtraFields"
import { PassportFields } from "./PassportFields"
import { PersonFields } from "./PersonFields"

interface ProfileFormProps {
    /** Undefined for a new profile. */
    profile: Profile | undefined
}

export function ProfileForm({ profile }: ProfileFormProps): ReactElement {
    const navigation = useNavigation()
    const { createId } = useServices()
    const { profiles } = useStores()
    const save = useSave()
    const showToast = useToast()
    const scrollRef = useRef<ScrollView>(null)
    const passportFieldsY = useRef(0)
    // The id is fixed before the first save, so that a second tap edits the same profile.
    const [profileId] = useState(() => profile?.id ?? createId())
    const [isFinished, setIsFinished] = useState(false)
    const form = useForm<ProfileFormValues, unknown, ProfileInput>({
        defaultValues: profile ?? getInitialFormValues(profiles.getData()),
        resolver: createResolver(createProfileFormSchema(useToday())),
    })
    const { isDirty, isSubmitting } = form.formState

    // Leaving waits for a render, so that DiscardGuard has been switched off.
    useEffect(() => {
        if (isFinished) navigation.navigate("Tabs", undefined, { pop: true })
    }, [isFinished, navigation])

    async function saveProfile(input: ProfileInput): Promise<void> {
        if (await save(profiles.save(profileId, input))) setIsFinished(true)
    }

    function revealErrors(errors: FieldErrors<ProfileFormValues>): void {
        showToast("Not saved yet. Check the marked fields.", "error")
        // react-hook-form focuses an invalid text field itself, but cannot focus a date field.
        if (errors.name ?? errors.dob) scrollRef.current?.scrollTo({ y: 0 })
        else if (errors.issueDate ?? errors.expiryDate)
            scrollRef.current?.scrollTo({ y: passportFieldsY.current })
    }

    return (
        <Screen
            scrollRef={scrollRef}
            header={
                <ScreenHeader
                    title={profile ? "Edit traveller" : "Add a traveller"}
                    leading="close"
                />
            }
            footer={
                <Button
                    label="Save"
                    isBusy={isSubmitting}
                    onPress={() => void form.handleSubmit(saveProfile, revealErrors)()}
                />
            }
        >
            <PersonFields form={form} />
            <View onLayout={({ nativeEvent }) => (passportFieldsY.current = nativeEvent.layout.y)}>
                <PassportFields form={form} />
            </View>
            <ExtraFields form={form} />
            {profile && (
                <DeleteProfileButton profile={profile} onDeleted={() => setIsFinished(true)} />
            )}
            <DiscardGuard hasUnsavedChanges={isDirty && !isFinished} />
        </Screen>
    )
}
