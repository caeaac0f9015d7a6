import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { EmptyState } from "../../../components/feedback/EmptyState"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { MAX_IMPORT_MEGAPIXELS } from "../../../domain/photo/imageFormat"
import { CameraIllustration } from "../CameraIllustration"

interface ImageProblemProps {
    problem: keyof typeof CONTENT
    onRetake: () => void
    onImport: () => void
}

const CONTENT = {
    too_large: {
        title: "That photo is too large",
        message: `The limit is ${MAX_IMPORT_MEGAPIXELS} megapixels. Import a smaller one, or take a new photo.`,
    },
    unreadable: {
        title: "Couldn’t open that photo",
        message: "The file is damaged or isn’t a photo. Import another one, or take a new photo.",
    },
}

export function ImageProblem({ problem, onRetake, onImport }: ImageProblemProps): ReactElement {
    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <>
                    <Button label="Retake" icon="camera" onPress={onRetake} />
                    <Button label="Import" icon="images" variant="outline" onPress={onImport} />
                </>
            }
        >
            <EmptyState
                illustration={<CameraIllustration badge="warning" />}
                {...CONTENT[problem]}
            />
        </Screen>
    )
}
