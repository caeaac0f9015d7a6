import { StackActions, useNavigation } from "@react-navigation/native"
import type { PhotoDraft } from "../../../domain/photo/draft"
import type { RootStackParams } from "../../../navigation/routes"

/** Returns a function that replaces the screen with the camera, for the same person and mode. */
export function useRetake(draft: PhotoDraft | undefined): () => void {
    const navigation = useNavigation()
    const params: RootStackParams["PhotoCapture"] = {
        profileId: draft?.profileId ?? undefined,
        mode: draft?.mode,
    }
    return () => navigation.dispatch(StackActions.replace("PhotoCapture", params))
}
