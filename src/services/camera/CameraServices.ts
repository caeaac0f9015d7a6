import type { ComponentType, Ref } from "react"
import type { Gravity } from "../../domain/photo/level"
import type { ImageFile } from "../../domain/photo/source"
import type { FileStore } from "../files/FileStore"
import type { PermissionState } from "../permission"

export type CameraFacing = "back" | "front"

export interface ViewfinderHandle {
    /** Writes a temporary file that is never mirrored. The caller deletes it. */
    takePicture: () => Promise<ImageFile>
}

export interface ViewfinderProps {
    ref: Ref<ViewfinderHandle>
    /** Constant while mounted: iOS reports readiness only once for each view. */
    facing: CameraFacing
    onReady: () => void
    onError: () => void
}

export interface FlattenerProps {
    image: ImageFile
    files: FileStore
    /** Receives a URI that `ImageEditor` can read. It names no file that needs deleting. */
    onFlatten: (uri: string) => void
    onError: () => void
}

export interface CameraServices {
    getPermission: () => Promise<PermissionState>
    requestPermission: () => Promise<PermissionState>
    /** Fills its 3:4 parent. The camera runs for as long as it is mounted. */
    Viewfinder: ComponentType<ViewfinderProps>
    /** Never calls `listener` on a device without an accelerometer. Returns the unsubscribe function. */
    watchGravity: (listener: (gravity: Gravity) => void) => () => void
    /** Returns an undecoded temporary copy, which the caller deletes, or null after a cancel. */
    pickImage: () => Promise<ImageFile | null>
    /** Composites an image over white. It must be mounted on screen, where it may be covered. */
    Flattener: ComponentType<FlattenerProps>
}
