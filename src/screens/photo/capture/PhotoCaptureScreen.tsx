import { useIsFocused } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { IconButton } from "../../../components/button/IconButton"
import { BottomSheet } from "../../../components/layout/BottomSheet"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { useServices } from "../../../context/ServicesContext"
import { useIsAppActive } from "../../../hooks/useIsAppActive"
import type { RootScreenProps } from "../../../navigation/routes"
import { DarkTheme } from "../DarkTheme"
import { SetupGuide } from "../guide/SetupGuide"
import { useDefaultPhotoMode } from "../useDefaultPhotoMode"
import { useImportPhoto } from "../useImportPhoto"
import { usePhotoTitle } from "../usePhotoTitle"
import { CameraSession } from "./CameraSession"
import { CameraUnavailable } from "./CameraUnavailable"
import type { CaptureSettings } from "./captureSettings"
import { useCameraPermission } from "./useCameraPermission"

export function PhotoCaptureScreen({
    navigation,
    route,
}: RootScreenProps<"PhotoCapture">): ReactElement {
    const { profileId } = route.params
    const { system } = useServices()
    const title = usePhotoTitle(profileId)
    const defaultMode = useDefaultPhotoMode(profileId)
    const [settings, setSettings] = useState<CaptureSettings>({
        mode: route.params.mode ?? defaultMode,
        facing: "back",
        timerSeconds: 0,
    })
    const [hasCameraFailed, setHasCameraFailed] = useState(false)
    const [isTipSheetOpen, setIsTipSheetOpen] = useState(false)
    const { permission, requestPermission } = useCameraPermission()
    const { mode, facing } = settings
    const importPhoto = useImportPhoto(profileId, mode)
    const isFocused = useIsFocused()
    const isAppActive = useIsAppActive()
    const isRunning = permission === "granted" && isFocused && isAppActive && !isTipSheetOpen

    /** Returns to the back camera, because a failed front camera would otherwise be a dead end. */
    function restartCamera(): void {
        setSettings({ ...settings, facing: "back" })
        setHasCameraFailed(false)
    }

    const failureReason = hasCameraFailed ? "failed" : null
    const reason = permission === "granted" ? failureReason : permission
    if (reason) {
        const resolvers = {
            undetermined: requestPermission,
            denied: () => void system.openSettings(),
            failed: restartCamera,
        }
        return (
            <DarkTheme>
                <CameraUnavailable
                    reason={reason}
                    screenTitle={title}
                    onResolve={resolvers[reason]}
                    onImport={importPhoto}
                />
            </DarkTheme>
        )
    }

    const tipsButton = (
        <IconButton
            icon="circle-question"
            label="Photo tips"
            onPress={() => setIsTipSheetOpen(true)}
        />
    )
    return (
        <DarkTheme>
            <Screen
                isScrollable={false}
                header={<ScreenHeader title={title} leading="close" action={tipsButton} />}
            >
                <CameraSession
                    key={`${facing}-${isRunning}`}
                    settings={settings}
                    isRunning={isRunning}
                    onSettingsChange={(changes) => setSettings({ ...settings, ...changes })}
                    onCapture={(image) =>
                        navigation.push("PhotoAlign", { kind: "capture", image, mode, profileId })
                    }
                    onImport={importPhoto}
                    onCameraError={() => setHasCameraFailed(true)}
                />
            </Screen>
            {isTipSheetOpen && (
                <BottomSheet
                    title={mode === "baby" ? "Baby photo tips" : "Photo tips"}
                    onClose={() => setIsTipSheetOpen(false)}
                >
                    <SetupGuide mode={mode} />
                </BottomSheet>
            )}
        </DarkTheme>
    )
}
