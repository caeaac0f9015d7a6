import { useEffect, useState } from "react"
import { useServices } from "../../../context/ServicesContext"
import { useIsAppActive } from "../../../hooks/useIsAppActive"
import type { PermissionState } from "../../../services/permission"

interface CameraPermission {
    /** Null until the OS has been read. */
    permission: PermissionState | null
    requestPermission: () => void
}

/** Reads the OS again on each return to the foreground, since the user may have changed settings. */
export function useCameraPermission(): CameraPermission {
    const { camera } = useServices()
    const isAppActive = useIsAppActive()
    const [permission, setPermission] = useState<PermissionState | null>(null)

    useEffect(() => {
        if (isAppActive) void camera.getPermission().then(setPermission)
    }, [camera, isAppActive])

    return {
        permission,
        requestPermission: () => void camera.requestPermission().then(setPermission),
    }
}
