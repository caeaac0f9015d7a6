import { AndroidConfig } from "expo/config-plugins"
import { execFileSync } from "node:child_process"
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"
import packageJson from "../../package.json"

const PREBUILD_TIMEOUT_MS = 300_000
const MAIN_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml"
const INFO_PLIST_PATH = "ios/RenewBy/Info.plist"

let projectDirectory: string

function readGeneratedFile(path: string) {
    return readFileSync(join(projectDirectory, path), "utf8")
}

function readManifest(path: string) {
    return AndroidConfig.Manifest.readAndroidManifestAsync(join(projectDirectory, path))
}

/** `removed` permissions are also dropped from library manifests when Gradle merges them. */
async function readPermissions(manifestPath: string) {
    const { manifest } = await readManifest(manifestPath)
    const permissions = { requested: [] as string[], removed: [] as string[] }
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
        const kind = attributes["tools:node"] === "remove" ? "removed" : "requested"
        permissions[kind].push(attributes["android:name"].replace("android.permission.", ""))
    }
    return permissions
}

async function readApplicationAttributes() {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest(MAIN_MANIFEST_PATH))
        .$
}

function readUsageDescriptions() {
    const matches = readGeneratedFile(INFO_PLIST_PATH).matchAll(
        /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
    )
    return Object.fromEntries([...matches].map(([, key, text]) => [key, text]))
}

beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), "renewby-prebuild-"))
    for (const path of ["app.config.ts", "package.json", "assets", "plugins"]) {
        cpSync(path, join(projectDirectory, path), { recursive: true })
    }
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"), "junction")
    execFileSync(
        process.execPath,
        [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"],
        {
            cwd: projectDirectory,
            env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
            stdio: "pipe",
        },
    )
}, PREBUILD_TIMEOUT_MS)

afterAll(() => rmSync(projectDirectory, { recursive: true }))

describe("Android", () => {
    test("backup is off", async () => {
        expect(await readApplicationAttributes()).toMatchObject({
            "android:allowBackup": "false",
            "android:dataExtractionRules": "@xml/data_extraction_rules",
        })
    })

    test.each(["cloud-backup", "device-transfer"])(
        "%s excludes every storage domain",
        (section) => {
            const rules = readGeneratedFile(
                "android/app/src/main/res/xml/data_extraction_rules.xml",
            )
            const exclusions =
                rules.split(section)[1]?.matchAll(/<exclude domain="(\w+)" path="\."/g) ?? []
            expect([...exclusions].map(([, domain]) => domain)).toEqual([
                "root",
                "file",
                "database",
                "sharedpref",
                "external",
            ])
        },
    )

    test("the main manifest requests only these permissions, with INTERNET for debug builds", async () => {
        const { requested } = await readPermissions(MAIN_MANIFEST_PATH)
        expect(requested.sort()).toEqual([
            "CAMERA",
            "INTERNET",
            "VIBRATE",
            "WRITE_EXTERNAL_STORAGE",
        ])
    })

    test("the release manifest removes INTERNET", async () => {
        expect(await readPermissions("android/app/src/release/AndroidManifest.xml")).toEqual({
            requested: [],
            removed: ["INTERNET"],
        })
    })

    test.each([
        "RECORD_AUDIO",
        "ACTIVITY_RECOGNITION",
        "READ_EXTERNAL_STORAGE",
        "READ_MEDIA_VISUAL_USER_SELECTED",
    ])("no library can add %s", async (permission) => {
        expect((await readPermissions(MAIN_MANIFEST_PATH)).removed).toContain(permission)
    })

    test("the barcode scanner is off", () => {
        expect(readGeneratedFile("android/gradle.properties")).toContain(
            "expo.camera.barcode-scanner-enabled=false",
        )
    })

    test("expo-camera is built from source, because its prebuilt library includes the scanner", () => {
        expect(packageJson.expo.autolinking.android.buildFromSource).toContain("expo-camera")
    })

    test("over-the-air updates are off", () => {
        expect(readGeneratedFile(MAIN_MANIFEST_PATH)).toContain(
            '"expo.modules.updates.ENABLED" android:value="false"',
        )
    })

    test("notifications have their own icon", () => {
        expect(readGeneratedFile(MAIN_MANIFEST_PATH)).toContain("@drawable/notification_icon")
    })
})

describe("iOS", () => {
    test("the document directory is excluded from backup at launch", () => {
        expect(readGeneratedFile("ios/RenewBy/AppDelegate.swift")).toMatch(
            /didFinishLaunchingWithOptions[^}]*URL\.documentsDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
        )
    })

    test("AsyncStorage keeps its default exclusion from backup", () => {
        expect(readGeneratedFile(INFO_PLIST_PATH)).not.toContain("RCTAsyncStorageExcludeFromBackup")
    })

    test("there is no entitlement, for push or otherwise", () => {
        expect(readGeneratedFile("ios/RenewBy/RenewBy.entitlements")).not.toContain("<key>")
    })

    test("only the camera and photos have a usage description, each in the app's own words", () => {
        expect(readUsageDescriptions()).toEqual({
            NSCameraUsageDescription: expect.stringMatching(/^RenewBy .*passport/),
            NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^RenewBy .*passport/),
            NSPhotoLibraryUsageDescription: expect.stringMatching(/^RenewBy .*passport/),
        })
    })

    test("the barcode scanner and the motion permission code are not compiled", () => {
        expect(JSON.parse(readGeneratedFile("ios/Podfile.properties.json"))).toMatchObject({
            "expo.camera.barcode-scanner-enabled": "false",
            MOTION_PERMISSION: "false",
        })
    })

    test("over-the-air updates are off", () => {
        expect(readGeneratedFile("ios/RenewBy/Supporting/Expo.plist")).toMatch(
            /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
        )
    })
})
