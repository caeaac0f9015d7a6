import { Camera } from "expo-camera"
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker"
import { Accelerometer } from "expo-sensors"
import { Platform } from "react-native"
import { SvgFlattener } from "../imageEditor/SvgFlattener"
import { toPermissionState } from "../permission"
import type { CameraServices } from "./CameraServices"
import { ExpoViewfinder } from "./ExpoViewfinder"

const SAMPLE_INTERVAL_MS = 100
/** iOS reports gravity, and Android reports the force that opposes it. */
const GRAVITY_SIGN = Platform.OS === "android" ? -1 : 1

export const expoCameraServices: CameraServices = {
    getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
    Viewfinder: ExpoViewfinder,
    watchGravity(listener) {
        Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)
        const subscription = Accelerometer.addListener(({ x, y, z }) =>
            listener({ x: x * GRAVITY_SIGN, y: y * GRAVITY_SIGN, z: z * GRAVITY_SIGN }),
        )
        return () => subscription.remove()
    },
    async pickImage() {
        // With these options both platforms copy the file and read its size without decoding it.
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ["images"],
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        })
        const asset = assets?.[0]
        return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null
    },
    Flattener: SvgFlattener,
}
