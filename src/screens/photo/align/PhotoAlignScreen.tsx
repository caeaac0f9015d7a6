import type { ReactElement } from "react"
import type { RootScreenProps } from "../../../navigation/routes"
import { DarkTheme } from "../DarkTheme"
import { DraftAlignment } from "./DraftAlignment"
import { NewPhotoAlignment } from "./NewPhotoAlignment"

export function PhotoAlignScreen({ route }: RootScreenProps<"PhotoAlign">): ReactElement {
    const source = route.params
    return (
        <DarkTheme>
            {source.kind === "draft" ? (
                <DraftAlignment draftId={source.draftId} />
            ) : (
                <NewPhotoAlignment source={source} />
            )}
        </DarkTheme>
    )
}
