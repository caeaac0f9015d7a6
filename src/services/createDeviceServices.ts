import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import { installRandomUuid } from "./calendar/installRandomUuid"
import { expoCameraServices } from "./camera/expoCameraServices"
import { nativeDatePicker } from "./datePicker/nativeDatePicker"
import { expoFileStore } from "./files/expoFileStore"
import { expoImageEditor } from "./imageEditor/expoImageEditor"
import { createExpoNotificationCenter } from "./notifications/createExpoNotificationCenter"
import { expoReminderScheduler } from "./notifications/expoReminderScheduler"
import { expoPhotoLibrary } from "./photoLibrary/expoPhotoLibrary"
import type { Services } from "./Services"
import { expoSharing } from "./sharing/expoSharing"
import { expoSystemActions } from "./system/expoSystemActions"

export function createDeviceServices(): Services {
    installRandomUuid()
    return {
        getNow: () => new Date(),
        createId: randomUUID,
        storage: AsyncStorage,
        files: expoFileStore,
        scheduler: expoReminderScheduler,
        notifications: createExpoNotificationCenter(),
        system: expoSystemActions,
        sharing: expoSharing,
        datePicker: nativeDatePicker,
        camera: expoCameraServices,
        imageEditor: expoImageEditor,
        photoLibrary: expoPhotoLibrary,
    }
}
