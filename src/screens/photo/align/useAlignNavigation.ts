import { CommonActions, StackActions, useNavigation } from "@react-navigation/native"
import type { PhotoMode } from "../../../domain/photo/source"
import { useImportPhoto } from "../useImportPhoto"

/** The screens of one attempt, which the review of a new draft replaces. */
const ATTEMPT_ROUTE_NAMES = ["PhotoCapture", "PhotoAlign", "PhotoReview"]

interface AlignNavigation {
    retakePhoto: () => void
    importPhoto: () => void
    openReview: (draftId: string) => void
}

export function useAlignNavigation(
    profileId: string | undefined,
    mode: PhotoMode,
): AlignNavigation {
    const navigation = useNavigation()
    return {
        retakePhoto: () =>
            navigation.dispatch(StackActions.popTo("PhotoCapture", { profileId, mode })),
        importPhoto: useImportPhoto(profileId, mode),
        openReview(draftId) {
            if (!navigation.isFocused()) return
            navigation.dispatch((state) => {
                const routes = [
                    ...state.routes.filter(({ name }) => !ATTEMPT_ROUTE_NAMES.includes(name)),
                    { name: "PhotoReview", params: { draftId } },
                ]
                return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
            })
        },
    }
}
