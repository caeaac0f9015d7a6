import { encode } from "jpeg-js"
import { useEffect, useEffectEvent, useImperativeHandle } from "react"
import type { Size } from "../../src/domain/photo/geometry"
import type { Gravity } from "../../src/domain/photo/level"
import type { ImageFile } from "../../src/domain/photo/source"
import type {
    CameraFacing,
    CameraServices,
    FlattenerProps,
    ViewfinderProps,
} from "../../src/services/camera/CameraServices"
import type { PermissionState } from "../../src/services/permission"
import type { FakeFileStore } from "./FakeFileStore"

/** About the smallest 3:4 picture whose guide square holds a 600 px crop. */
const PICTURE_SIZE = { width: 900, height: 1200 }
const jpegsBySize = new Map<string, Uint8Array>()

export function encodeWhiteJpeg({ width, height }: Size): Uint8Array {
    const sizeKey = `${width}x${height}`
    const bytes =
        jpegsBySize.get(sizeKey) ??
        encode({ width, height, data: new Uint8Array(width * height * 4).fill(255) }).data
    jpegsBySize.set(sizeKey, bytes)
    return bytes
}

function createViewfinder(camera: FakeCameraServices): CameraServices["Viewfinder"] {
    return function FakeViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
        useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }))
        const reportStartup = useEffectEvent(() => {
            if (camera.startup === "ready") onReady()
            if (camera.startup === "error") onError()
        })
        useEffect(() => {
            camera.setRunningFacing(facing)
            reportStartup()
            return () => camera.setRunningFacing(null)
        }, [facing])
        return null
    }
}

function createFlattener(camera: FakeCameraServices): CameraServices["Flattener"] {
    return function FakeFlattener({ image, onFlatten }: FlattenerProps) {
        const flattenImage = useEffectEvent(() => onFlatten(camera.flattenImage(image)))
        useEffect(() => flattenImage(), [])
        return null
    }
}

export class FakeCameraServices implements CameraServices {
    permission: PermissionState = "granted"
    /** The user's answer to the system prompt. */
    promptResult: PermissionState = "granted"
    startup: "ready" | "error" | "pending" = "ready"
    /** Null while no viewfinder is mounted. */
    runningFacing: CameraFacing | null = null
    captureCount = 0
    /** Delay or reject to simulate a slow or failed capture. */
    beforeCapture: () => Promise<void> = () => Promise.resolve()
    /** Null simulates a cancelled picker. `bytes` defaults to a white JPEG. */
    libraryImage: (Size & { bytes?: Uint8Array }) | null = PICTURE_SIZE
    readonly gravityListeners = new Set<(gravity: Gravity) => void>()
    readonly Viewfinder = createViewfinder(this)
    readonly Flattener = createFlattener(this)
    private fileCount = 0

    constructor(private readonly files: FakeFileStore) {}

    async getPermission(): Promise<PermissionState> {
        return this.permission
    }

    async requestPermission(): Promise<PermissionState> {
        this.permission = this.promptResult
        return this.permission
    }

    watchGravity(listener: (gravity: Gravity) => void): () => void {
        this.gravityListeners.add(listener)
        return () => this.gravityListeners.delete(listener)
    }

    async pickImage(): Promise<ImageFile | null> {
        return this.libraryImage && this.writeImage(this.libraryImage, this.libraryImage.bytes)
    }

    async takePicture(): Promise<ImageFile> {
        this.captureCount += 1
        await this.beforeCapture()
        return this.writeImage(PICTURE_SIZE)
    }

    flattenImage(image: ImageFile): string {
        const uri = "data:flattened"
        this.files.bytesByUri.set(uri, encodeWhiteJpeg(image))
        return uri
    }

    setRunningFacing(facing: CameraFacing | null): void {
        this.runningFacing = facing
    }

    emitGravity(gravity: Gravity): void {
        for (const listener of this.gravityListeners) listener(gravity)
    }

    private writeImage(
        { width, height }: Size,
        bytes = encodeWhiteJpeg({ width, height }),
    ): ImageFile {
        const uri = this.files.writeTemporaryFile(`camera-${++this.fileCount}`, bytes)
        return { uri, width, height }
    }
}
