import type { CameraServices } from "../../src/services/camera/CameraServices"
import type { FakeFileStore } from "./FakeFileStore"

export class FakeCameraServices implements CameraServices {
    constructor(readonly files: FakeFileStore) {}

    async getPermission(): Promise<"granted"> {
        return "granted"
    }
}
