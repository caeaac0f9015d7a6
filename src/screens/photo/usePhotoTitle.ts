import { getFirstName } from "../../domain/profile"
import { useProfile } from "../../hooks/useStoredData"

export function usePhotoTitle(profileId: string | undefined): string {
    const profile = useProfile(profileId)
    return profile ? `${getFirstName(profile.name)}’s photo` : "Passport photo"
}
