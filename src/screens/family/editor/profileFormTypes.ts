import type { UseFormReturn } from "react-hook-form"
import type { ProfileInput } from "../../../domain/profile"
import type { ProfileFormValues } from "../../../domain/profileForm"

export interface ProfileFieldsProps {
    form: UseFormReturn<ProfileFormValues, unknown, ProfileInput>
}
