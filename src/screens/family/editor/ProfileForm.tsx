import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { useForm, type FieldErrors } from "react-hook-form"
import { Keyboard, View, type ScrollView } from "react-native"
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
import { ProgressResetNotice } from "./ProgressResetNotice"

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
        // react-hook-form skips date fields, and would focus a text field far below the first error.
        shouldFocusError: false,
    })
    const { isDirty, isSubmitting } = form.formState

    // Leaving waits for a render, so that DiscardGuard has been switched off.
    useEffect(() => {
        if (!isFinished) return
        const isAboveProfile = navigation.getState()?.routes.at(-2)?.name === "ProfileDetail"
        navigation.dispatch(StackActions.pop(isAboveProfile ? 2 : 1))
    }, [isFinished, navigation])

    async function saveProfile(input: ProfileInput): Promise<void> {
        if (await save(profiles.save(profileId, input))) setIsFinished(true)
    }

    function scrollToOffset(y: number): void {
        Keyboard.dismiss()
        scrollRef.current?.scrollTo({ y })
    }

    function revealFirstError(errors: FieldErrors<ProfileFormValues>): void {
        showToast("Check the marked fields.", "error")
        if (errors.name ?? errors.dob) scrollToOffset(0)
        else if (errors.issueDate ?? errors.expiryDate) scrollToOffset(passportFieldsY.current)
        else form.setFocus(errors.numberLast4 ? "numberLast4" : "notes")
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
                <>
                    {profile && <ProgressResetNotice form={form} profile={profile} />}
                    <Button
                        label="Save"
                        isBusy={isSubmitting}
                        onPress={() => void form.handleSubmit(saveProfile, revealFirstError)()}
                    />
                </>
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
