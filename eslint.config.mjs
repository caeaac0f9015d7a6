import javascript from "@eslint/js"
import reactHooks from "eslint-plugin-react-hooks"
import reactNative from "eslint-plugin-react-native"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import typescript from "typescript-eslint"

const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"]
const NETWORK_METHODS = [
    "sendBeacon",
    "downloadFileAsync",
    "downloadAsync",
    "upload",
    "uploadAsync",
    "UploadTask",
    "DownloadTask",
    "createDownloadTask",
    "createUploadTask",
    "getExpoPushTokenAsync",
    "getDevicePushTokenAsync",
]
const NETWORK_MESSAGE = "RenewBy makes no network calls."

export default defineConfig(
    globalIgnores(["**/.expo", "**/dist", "android", "ios", "test-results"]),
    { linterOptions: { noInlineConfig: true } },
    javascript.configs.recommended,
    typescript.configs.strict,
    reactHooks.configs.flat.recommended,
    {
        files: ["**/*.{js,mjs}"],
        languageOptions: { globals: globals.node },
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
    {
        files: ["index.ts", "{src,dev,bench,plugins,scripts}/**/*.{ts,tsx}"],
        extends: [typescript.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { project: "./tsconfig.json" } },
        rules: {
            "@typescript-eslint/no-empty-object-type": [
                "error",
                { allowInterfaces: "with-single-extends" },
            ],
            "@typescript-eslint/explicit-function-return-type": [
                "error",
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ["src/**/*.tsx"],
        plugins: { "react-native": reactNative },
        rules: {
            "react-native/no-color-literals": "error",
            "react-native/no-inline-styles": "error",
            "react-native/no-raw-text": ["error", { skip: ["SvgText"] }],
            "react-native/no-single-element-style-arrays": "error",
            "react-native/no-unused-styles": "error",
        },
    },
    {
        files: ["index.ts", "src/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                ...NETWORK_APIS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            ],
            "no-restricted-properties": [
                "error",
                ...[...NETWORK_APIS, ...NETWORK_METHODS].map((property) => ({
                    property,
                    message: NETWORK_MESSAGE,
                })),
            ],
            "no-restricted-imports": [
                "error",
                {
                    paths: [
                        { name: "expo/fetch", message: NETWORK_MESSAGE },
                        { name: "date-fns", message: "Import by subpath: the root adds 0.25 MB." },
                    ],
                    patterns: [
                        {
                            group: ["expo-*"],
                            importNames: NETWORK_METHODS,
                            message: NETWORK_MESSAGE,
                        },
                    ],
                },
            ],
        },
    },
)
