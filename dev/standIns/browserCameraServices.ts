import type { CameraServices } from "../../src/services/camera/CameraServices"
import { expoCameraServices } from "../../src/services/camera/expoCameraServices"
import { WebcamViewfinder } from "./WebcamViewfinder"

export function createBrowserCameraServices(): CameraServices {
    return {
        ...expoCameraServices,
        Viewfinder: WebcamViewfinder,
        // A computer has no accelerometer. The level scenarios supply readings.
        watchGravity: () => () => undefined,
    }
}
