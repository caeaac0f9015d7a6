import { StackActions, useNavigation, useRoute } from "@react-navigation/native"
import { useRef } from "react"
import { useServices } from "../../context/ServicesContext"
import { useToast } from "../../context/ToastContext"
import type { AlignSource, PhotoMode } from "../../domain/photo/source"

/** Returns a function that opens the library and then aligns the picked image. */
export function useImportPhoto(profileId: string | undefined, mode: PhotoMode): () => void {
    const { camera } = useServices()
    const navigation = useNavigation()
    const isOnAlignScreen = useRoute().name === "PhotoAlign"
    const showToast = useToast()
    const isPickingRef = useRef(false)

    async function importPhoto(): Promise<void> {
        if (isPickingRef.current) return
        isPickingRef.current = true
        try {
            const image = await camera.pickImage()
            if (!image) return
            const source: AlignSource = { kind: "import", image, mode, profileId }
            navigation.dispatch(
                StackActions[isOnAlignScreen ? "replace" : "push"]("PhotoAlign", source),
            )
        } catch {
            showToast("Couldn’t open that photo. Try another one.", "error")
        } finally {
            isPickingRef.current = false
        }
    }

    return () => void importPhoto()
}
