import type { PhotoMode } from "../../../domain/photo/source"
import type { CameraFacing } from "../../../services/camera/CameraServices"

export type TimerSeconds = 0 | 3 | 10

export interface CaptureSettings {
    mode: PhotoMode
    facing: CameraFacing
    timerSeconds: TimerSeconds
}

export const NEXT_TIMER_SECONDS: Record<TimerSeconds, TimerSeconds> = { 0: 3, 3: 10, 10: 0 }
