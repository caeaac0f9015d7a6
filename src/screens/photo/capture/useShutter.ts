import { useEffect, useRef, useState, type RefObject } from "react"
import { useServices } from "../../../context/ServicesContext"
import type { ImageFile } from "../../../domain/photo/source"
import type { ViewfinderHandle } from "../../../services/camera/CameraServices"

interface Shutter {
    status: "idle" | "capturing" | "failed"
    capture: () => void
}

/** Takes one picture at a time. A picture that arrives after unmounting is deleted. */
export function useShutter(
    viewfinderRef: RefObject<ViewfinderHandle | null>,
    onCapture: (image: ImageFile) => void,
): Shutter {
    const { files } = useServices()
    const [status, setStatus] = useState<Shutter["status"]>("idle")
    const isCapturingRef = useRef(false)
    const isMountedRef = useRef(false)

    useEffect(() => {
        isMountedRef.current = true
        return () => {
            isMountedRef.current = false
        }
    }, [])

    function handlePicture(image: ImageFile): void {
        if (isMountedRef.current) onCapture(image)
        else files.deleteTemporaryFile(image.uri)
    }

    function handleFailure(): void {
        isCapturingRef.current = false
        setStatus("failed")
    }

    function capture(): void {
        // State would let two taps in one frame both pass.
        if (isCapturingRef.current || !viewfinderRef.current) return
        isCapturingRef.current = true
        setStatus("capturing")
        viewfinderRef.current.takePicture().then(handlePicture, handleFailure)
    }

    return { status, capture }
}
