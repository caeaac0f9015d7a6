import type { CameraServices } from "../../src/services/camera/CameraServices"
import { expoCameraServices } from "../../src/services/camera/expoCameraServices"

export function createBrowserCameraServices(): CameraServices {
    return expoCameraServices
}
