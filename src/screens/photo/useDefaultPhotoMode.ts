import { getDefaultPhotoMode, type PhotoMode } from "../../domain/photo/source"
import { useToday } from "../../hooks/useClock"
import { useProfile } from "../../hooks/useStoredData"

export function useDefaultPhotoMode(profileId: string | undefined): PhotoMode {
    return getDefaultPhotoMode(useProfile(profileId)?.dob, useToday())
}
