import { useEffect, useImperativeHandle } from "react"
import type { Gravity } from "../../src/domain/photo/level"
import type { CameraServices, ViewfinderProps } from "../../src/services/camera/CameraServices"
import { createDrawnViewfinder } from "../standIns/createDrawnViewfinder"
import { drawSamplePhoto } from "./drawSamplePhoto"
import type { Scenario } from "./Scenario"

const DARK_WALL_COLOR = "#17191C"

function createCameraScenario(description: string, overrides: Partial<CameraServices>): Scenario {
    return {
        description,
        configure(services) {
            services.camera = { ...services.camera, ...overrides }
        },
    }
}

function createLevelScenario(description: string, gravity: Gravity): Scenario {
    return createCameraScenario(description, {
        watchGravity(listener) {
            listener(gravity)
            return () => undefined
        },
    })
}

function MissingViewfinder({ onError }: ViewfinderProps): null {
    useEffect(() => onError(), [onError])
    return null
}

function FailingViewfinder({ ref, onReady }: ViewfinderProps): null {
    useEffect(() => onReady(), [onReady])
    useImperativeHandle(ref, () => ({
        takePicture: () => Promise.reject(new Error("Failure injected by the selected scenario")),
    }))
    return null
}

export const CAPTURE_SCENARIOS: Record<string, Scenario> = {
    "camera-person": createCameraScenario("The camera sees a drawn person", {
        Viewfinder: createDrawnViewfinder(),
    }),
    "camera-baby": createCameraScenario("The camera sees a drawn baby", {
        Viewfinder: createDrawnViewfinder({ isBaby: true }),
    }),
    "camera-dark-room": createCameraScenario("The camera sees a dark room", {
        Viewfinder: createDrawnViewfinder({ wallColor: DARK_WALL_COLOR }),
    }),
    "camera-not-asked": createCameraScenario("Camera permission not asked yet", {
        getPermission: () => Promise.resolve("undetermined"),
        requestPermission: () => Promise.resolve("granted"),
    }),
    "camera-denied": createCameraScenario("Camera permission denied", {
        getPermission: () => Promise.resolve("denied"),
    }),
    "camera-missing": createCameraScenario("The camera cannot start", {
        Viewfinder: MissingViewfinder,
    }),
    "capture-fails": createCameraScenario("Every capture fails", { Viewfinder: FailingViewfinder }),
    "import-portrait": createCameraScenario("The library returns a drawn portrait", {
        pickImage: async () => ({ uri: await drawSamplePhoto({}), width: 1200, height: 1600 }),
    }),
    "import-too-large": createCameraScenario("The library returns a 108 MP photo", {
        pickImage: () => Promise.resolve({ uri: "", width: 12_000, height: 9000 }),
    }),
    "phone-upright": createLevelScenario("The phone is upright", { x: 0, y: -1, z: 0 }),
    "phone-tilted": createLevelScenario("The phone leans right", { x: 0.21, y: -0.98, z: 0 }),
    "phone-almost-flat": createLevelScenario("The phone is almost flat", {
        x: 0.08,
        y: -0.17,
        z: -0.98,
    }),
}
