import { useCallback, useEffect, useState } from "react"
import { useServices } from "../../../context/ServicesContext"
import { exceedsImportLimit, inspectImage } from "../../../domain/photo/imageFormat"
import type { ImageFile, NewPhotoSource } from "../../../domain/photo/source"
import type { FlattenerProps } from "../../../services/camera/CameraServices"

const SOURCE_JPEG_QUALITY = 0.95

interface RenderInput {
    inputUri: string
    rotationDegrees: number
}

type Step =
    | { name: "inspecting" | "flattening" | "too_large" | "unreadable" }
    | ({ name: "rendering" } & RenderInput)
    | ({ name: "ready"; image: ImageFile } & RenderInput)

interface PreparedImage {
    step: Step
    /** For the Flattener, which the caller mounts during the `flattening` step. */
    flattenerProps: FlattenerProps
    rotateImage: () => void
}

function createRenderingStep(inputUri: string, rotationDegrees = 0): Step {
    return { name: "rendering", inputUri, rotationDegrees }
}

function getFirstStep({ kind, image }: NewPhotoSource): Step {
    if (kind === "capture") return createRenderingStep(image.uri)
    return { name: exceedsImportLimit(image) ? "too_large" : "inspecting" }
}

function getStepAfterInspection(uri: string, bytes: Uint8Array): Step {
    const { isTruncated, canBeTransparent } = inspectImage(bytes)
    if (isTruncated) return { name: "unreadable" }
    return canBeTransparent ? { name: "flattening" } : createRenderingStep(uri)
}

/** Turns a capture or import into an upright, opaque JPEG. Unmounting deletes both files. */
export function usePreparedImage(source: NewPhotoSource): PreparedImage {
    const { files, imageEditor } = useServices()
    const [step, setStep] = useState(() => getFirstStep(source))
    const originalUri = source.image.uri
    const preparedUri = step.name === "ready" ? step.image.uri : null
    const handleError = useCallback(() => setStep({ name: "unreadable" }), [])

    useEffect(() => () => files.deleteTemporaryFile(originalUri), [files, originalUri])

    useEffect(() => {
        if (preparedUri !== null) return () => files.deleteTemporaryFile(preparedUri)
    }, [files, preparedUri])

    useEffect(() => {
        if (step.name !== "inspecting") return
        files
            .readBytes(originalUri)
            .then((bytes) => setStep(getStepAfterInspection(originalUri, bytes)), handleError)
    }, [step, files, originalUri, handleError])

    useEffect(() => {
        if (step.name !== "rendering") return
        let isCancelled = false
        const { inputUri, rotationDegrees } = step
        imageEditor
            .renderJpeg(inputUri, { rotationDegrees, quality: SOURCE_JPEG_QUALITY })
            .then((image) => {
                if (isCancelled) files.deleteTemporaryFile(image.uri)
                else setStep({ ...step, name: "ready", image })
            }, handleError)
        return () => {
            isCancelled = true
        }
    }, [step, files, imageEditor, handleError])

    return {
        step,
        flattenerProps: {
            image: source.image,
            files,
            onFlatten: (uri) => setStep(createRenderingStep(uri)),
            onError: handleError,
        },
        // Each rotation starts from the original, so that compression loss does not accumulate.
        rotateImage() {
            if (step.name !== "ready") return
            setStep(createRenderingStep(step.inputUri, (step.rotationDegrees + 90) % 360))
        },
    }
}
