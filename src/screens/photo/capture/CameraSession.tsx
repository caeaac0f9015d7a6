import { useRef, useState, type ReactElement } from "react"
import { useServices } from "../../../context/ServicesContext"
import type { ImageFile } from "../../../domain/photo/source"
import type { ViewfinderHandle } from "../../../services/camera/CameraServices"
import { CaptureControls } from "./CaptureControls"
import { CaptureHint } from "./CaptureHint"
import type { CaptureSettings } from "./captureSettings"
import { CountdownBadge } from "./CountdownBadge"
import { LevelIndicator } from "./LevelIndicator"
import { PreviewFrame } from "./PreviewFrame"
import type { ShutterState } from "./ShutterButton"
import { useCountdown } from "./useCountdown"
import { useShutter } from "./useShutter"

interface CameraSessionProps {
    settings: CaptureSettings
    /** False stops the camera and the sensor, and leaves the overlay and the controls visible. */
    isRunning: boolean
    onSettingsChange: (changes: Partial<CaptureSettings>) => void
    onCapture: (image: ImageFile) => void
    onImport: () => void
    onCameraError: () => void
}

/** One run of one camera. Remounting it resets readiness, the countdown and a pending capture. */
export function CameraSession({
    settings,
    isRunning,
    onSettingsChange,
    onCapture,
    onImport,
    onCameraError,
}: CameraSessionProps): ReactElement {
    const { Viewfinder } = useServices().camera
    const { mode, facing, timerSeconds } = settings
    const viewfinderRef = useRef<ViewfinderHandle>(null)
    const [isReady, setIsReady] = useState(false)
    const { status, capture } = useShutter(viewfinderRef, onCapture)
    const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(capture)

    function getShutterState(): ShutterState {
        if (!isReady) return "starting"
        if (status === "capturing") return "capturing"
        return remainingSeconds === null ? "ready" : "counting"
    }

    function handleShutterPress(): void {
        if (remainingSeconds !== null) cancelCountdown()
        else if (timerSeconds > 0) startCountdown(timerSeconds)
        else capture()
    }

    return (
        <>
            <PreviewFrame
                mode={mode}
                viewfinder={
                    isRunning && (
                        <Viewfinder
                            ref={viewfinderRef}
                            facing={facing}
                            onReady={() => setIsReady(true)}
                            onError={onCameraError}
                        />
                    )
                }
                aboveSquare={
                    remainingSeconds === null ? (
                        <CaptureHint settings={settings} hasFailed={status === "failed"} />
                    ) : (
                        <CountdownBadge
                            remainingSeconds={remainingSeconds}
                            durationSeconds={timerSeconds}
                        />
                    )
                }
                belowSquare={isRunning && <LevelIndicator mode={mode} />}
            />
            <CaptureControls
                settings={settings}
                shutterState={getShutterState()}
                onSettingsChange={onSettingsChange}
                onShutterPress={handleShutterPress}
                onImport={onImport}
            />
        </>
    )
}
