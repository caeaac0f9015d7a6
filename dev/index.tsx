import "@expo/metro-runtime"
import { registerRootComponent } from "expo"
import { lazy } from "react"
import { Platform } from "react-native"

// Each side is imported on demand, because it loads modules that the other platform lacks.
const Root =
    Platform.OS === "web" ? lazy(() => import("./BrowserRoot")) : lazy(() => import("./PhoneRoot"))

registerRootComponent(() => <Root />)
