import { CameraView } from "expo-camera"
import { useImperativeHandle, useRef, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { ViewfinderProps } from "./CameraServices"

export function ExpoViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
    const cameraRef = useRef<CameraView>(null)

    useImperativeHandle(ref, () => ({
        async takePicture() {
            const picture = await cameraRef.current?.takePictureAsync()
            if (!picture) throw new Error("takePictureAsync returned no picture")
            return { uri: picture.uri, width: picture.width, height: picture.height }
        },
    }))

    return (
        <CameraView
            ref={cameraRef}
            facing={facing}
            mirror={false}
            ratio="4:3"
            onCameraReady={onReady}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
        />
    )
}
