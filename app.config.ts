import type { ExpoConfig } from "expo/config"
import packageJson from "./package.json"

const APPLICATION_ID = "app.renewby"
const BRAND_COLOR = "#176B7F"

const cameraPermission = "RenewBy uses the camera to take passport photos. They stay on this phone."
const savePhotosPermission = "RenewBy saves your passport photo to Photos so you can print it."
// The app never requests read access. App Store Connect requires the string because PhotoKit is linked.
const photosPermission = "RenewBy opens only the photo you choose for a passport."

const config: ExpoConfig = {
    name: "RenewBy",
    slug: "renewby",
    version: packageJson.version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    updates: { enabled: false },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: "./assets/adaptive-icon.png",
            backgroundColor: BRAND_COLOR,
        },
        allowBackup: false,
        blockedPermissions: [
            "android.permission.ACTIVITY_RECOGNITION",
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
            "android.permission.SYSTEM_ALERT_WINDOW",
        ],
    },
    plugins: [
        // Mods run in reverse order. Listed first, this one removes what expo-notifications adds.
        "./plugins/withOfflineConfig.ts",
        ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
        [
            "expo-camera",
            {
                cameraPermission,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
        ["expo-media-library", { photosPermission, savePhotosPermission, granularPermissions: [] }],
        ["expo-sensors", { motionPermission: false }],
        [
            "expo-splash-screen",
            {
                image: "./assets/splash-icon.png",
                imageWidth: 160,
                backgroundColor: "#FFFFFF",
                dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0F191C" },
            },
        ],
    ],
}

export default config
