import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from "react"
import type { ViewfinderProps } from "../../src/services/camera/CameraServices"
import { renderCoverImage } from "./canvasImage"

/** expo-camera's web view asks for 640 x 480, which is too small for any crop. */
const VIDEO_CONSTRAINTS = { width: { ideal: 4096 }, height: { ideal: 4096 }, resizeMode: "none" }

export function WebcamViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null)
    const reportError = useEffectEvent(onError)

    useEffect(() => {
        const streamPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS })
        streamPromise.then(
            (stream) => {
                if (videoRef.current) videoRef.current.srcObject = stream
            },
            () => reportError(),
        )
        return () => {
            streamPromise.then(
                (stream) => stream.getTracks().forEach((track) => track.stop()),
                () => undefined,
            )
        }
    }, [])

    useImperativeHandle(ref, () => ({
        takePicture() {
            const video = videoRef.current
            if (!video) throw new Error("takePicture requires a mounted video element")
            return renderCoverImage(video, { width: video.videoWidth, height: video.videoHeight })
        },
    }))

    return (
        <video
            ref={videoRef}
            autoPlay
            muted
            playsInline
            aria-hidden
            onPlaying={onReady}
            style={{
                position: "absolute",
                width: "100%",
                height: "100%",
                objectFit: "cover",
                // A phone mirrors the front preview, but not the capture.
                transform: facing === "front" ? "scaleX(-1)" : undefined,
            }}
        />
    )
}
