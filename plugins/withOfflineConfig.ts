import type { ExpoConfig } from "expo/config"
import {
    AndroidConfig,
    CodeGenerator,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withEntitlementsPlist,
    withPlugins,
} from "expo/config-plugins"
import { mkdir, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`

const DOMAIN_EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
    .map((domain) => `        <exclude domain="${domain}" path="."/>`)
    .join("\n")

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${DOMAIN_EXCLUSIONS}
    </cloud-backup>
    <device-transfer>
${DOMAIN_EXCLUSIONS}
    </device-transfer>
</data-extraction-rules>
`

const BACKUP_EXCLUSION_SWIFT = `    var documentsURL = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`

/** `path` is relative to the generated Android project. */
function withAndroidFile(config: ExpoConfig, path: string, content: string): ExpoConfig {
    return withDangerousMod(config, [
        "android",
        async (mod) => {
            const absolutePath = join(mod.modRequest.platformProjectRoot, path)
            await mkdir(dirname(absolutePath), { recursive: true })
            await writeFile(absolutePath, content)
            return mod
        },
    ])
}

/** `blockedPermissions` would also remove INTERNET from debug builds, which need it for Metro. */
function withoutReleaseInternet(config: ExpoConfig): ExpoConfig {
    return withAndroidFile(config, "app/src/release/AndroidManifest.xml", RELEASE_MANIFEST)
}

/** From Android 12 on, `allowBackup="false"` does not stop a device-to-device transfer. */
function withoutDeviceTransfer(config: ExpoConfig): ExpoConfig {
    const rulesPath = "app/src/main/res/xml/data_extraction_rules.xml"
    return withAndroidManifest(withAndroidFile(config, rulesPath, DATA_EXTRACTION_RULES), (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules"
        return mod
    })
}

/** AsyncStorage excludes its own directory, but expo-file-system has no such option. */
function withoutDocumentBackup(config: ExpoConfig): ExpoConfig {
    return withAppDelegate(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            tag: "exclude-documents-from-backup",
            src: mod.modResults.contents,
            newSrc: BACKUP_EXCLUSION_SWIFT,
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: "//",
        }).contents
        return mod
    })
}

/** expo-notifications always adds this entitlement, and local notifications do not need it. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
    return withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"]
        return mod
    })
}

/** Applies the privacy settings that the Expo config has no option for. */
export default function withOfflineConfig(config: ExpoConfig): ExpoConfig {
    return withPlugins(config, [
        withoutReleaseInternet,
        withoutDeviceTransfer,
        withoutDocumentBackup,
        withoutPushEntitlement,
    ])
}
