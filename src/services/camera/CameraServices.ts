import type { PermissionState } from "../permission"

export interface CameraServices {
    getPermission: () => Promise<PermissionState>
}
