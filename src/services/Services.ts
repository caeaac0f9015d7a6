import type { CameraServices } from "./camera/CameraServices"
import type { DatePicker } from "./datePicker/DatePicker"
import type { FileStore } from "./files/FileStore"
import type { ImageEditor } from "./imageEditor/ImageEditor"
import type { NotificationCenter } from "./notifications/NotificationCenter"
import type { ReminderScheduler } from "./notifications/ReminderScheduler"
import type { PhotoLibrary } from "./photoLibrary/PhotoLibrary"
import type { Sharing } from "./sharing/Sharing"
import type { SystemActions } from "./system/SystemActions"

/** The subset of AsyncStorage that the stores use. */
export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>
    setItem: (key: string, value: string) => Promise<void>
    removeItem: (key: string) => Promise<void>
}

/** Every device capability that a test or the browser preview has to replace. */
export interface Services {
    getNow: () => Date
    createId: () => string
    storage: KeyValueStorage
    files: FileStore
    scheduler: ReminderScheduler
    notifications: NotificationCenter
    system: SystemActions
    sharing: Sharing
    datePicker: DatePicker
    camera: CameraServices
    imageEditor: ImageEditor
    photoLibrary: PhotoLibrary
}
