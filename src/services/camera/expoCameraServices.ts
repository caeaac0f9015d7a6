import { Camera } from "expo-camera"
import { toPermissionState } from "../permission"
import type { CameraServices } from "./CameraServices"

export const expoCameraServices: CameraServices = {
    getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
}
