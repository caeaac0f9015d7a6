import type { ReactElement } from "react"
import { Button } from "../../components/button/Button"
import { EmptyState } from "../../components/feedback/EmptyState"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { CROP_SIDE_PIXELS } from "../../domain/photo/geometry"
import { MAX_IMPORT_MEGAPIXELS } from "../../domain/photo/imageFormat"
import { PhotoIllustration } from "./PhotoIllustration"

interface PhotoProblemProps {
    problem: keyof typeof CONTENT
    onRetake: () => void
    onImport?: () => void
}

const CONTENT = {
    too_large: {
        title: "That photo is too large",
        message: `The limit is ${MAX_IMPORT_MEGAPIXELS} megapixels. Import a smaller one, or take a new photo.`,
    },
    unreadable: {
        title: "Couldn’t open that photo",
        message: "The file is damaged or isn’t a photo. Import another, or take a new one.",
    },
    missing: {
        title: "This photo is missing",
        message: "Its file is no longer on this phone. Take a new one to continue.",
    },
    too_small: {
        title: "This photo is too small",
        message: `The square is under ${CROP_SIDE_PIXELS} pixels and would print blurry. Move closer and retake.`,
    },
}

/** A whole screen, shown instead of an image or a draft that cannot be used. */
export function PhotoProblem({ problem, onRetake, onImport }: PhotoProblemProps): ReactElement {
    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <>
                    <Button label="Retake" icon="camera" onPress={onRetake} />
                    {onImport && (
                        <Button label="Import" icon="images" variant="outline" onPress={onImport} />
                    )}
                </>
            }
        >
            <EmptyState
                illustration={<PhotoIllustration subject="photo" badge="warning" />}
                {...CONTENT[problem]}
            />
        </Screen>
    )
}
