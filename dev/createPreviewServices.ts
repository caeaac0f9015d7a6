import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import { toLocalDate } from "../src/domain/dates"
import { expoImageEditor } from "../src/services/imageEditor/expoImageEditor"
import type { Services } from "../src/services/Services"
import { FakeNotificationCenter } from "../test/fakes/FakeNotificationCenter"
import { FakeReminderScheduler } from "../test/fakes/FakeReminderScheduler"
import { SCENARIOS } from "./scenarios"
import type { PreviewServices } from "./scenarios/Scenario"
import { createBrowserCameraServices } from "./standIns/browserCameraServices"
import { createBrowserFileStore } from "./standIns/browserFileStore"
import { browserPhotoLibrary, browserSharing } from "./standIns/browserSharing"
import { browserSystemActions } from "./standIns/browserSystemActions"
import { BrowserDateWheel } from "./standIns/BrowserDateWheel"

const SEEDED_QUERY_KEY = "preview.seededQuery"

/**
 * Reads `scenario` (repeatable) and `today` from `parameters`. Storage is erased and seeded when
 * the parameters differ from the previous load, so a plain reload acts as an app restart.
 */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
    const fixedDate = parameters.get("today")
    const getNow = (): Date => (fixedDate ? toLocalDate(fixedDate) : new Date())
    const notifications = new FakeNotificationCenter()
    const services: PreviewServices = {
        getNow,
        createId: randomUUID,
        storage: AsyncStorage,
        files: await createBrowserFileStore(),
        scheduler: new FakeReminderScheduler(getNow, notifications),
        notifications,
        system: browserSystemActions,
        sharing: browserSharing,
        datePicker: { kind: "wheel", Wheel: BrowserDateWheel },
        camera: createBrowserCameraServices(),
        imageEditor: expoImageEditor,
        photoLibrary: browserPhotoLibrary,
    }
    const scenarios = parameters.getAll("scenario").map((name) => {
        const scenario = SCENARIOS[name]
        if (!scenario) throw new Error(`Unknown scenario "${name}"`)
        return scenario
    })

    if (localStorage.getItem(SEEDED_QUERY_KEY) !== parameters.toString()) {
        localStorage.clear()
        for (const scenario of scenarios) await scenario.seed?.(services)
        localStorage.setItem(SEEDED_QUERY_KEY, parameters.toString())
    }
    for (const scenario of scenarios) scenario.configure?.(services)
    return services
}
