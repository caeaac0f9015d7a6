import type { Services } from "../../src/services/Services"
import { FakeCameraServices } from "./FakeCameraServices"
import { FakeClock } from "./FakeClock"
import { FakeDatePicker } from "./FakeDatePicker"
import { FakeFileStore } from "./FakeFileStore"
import { FakeImageEditor } from "./FakeImageEditor"
import { FakeNotificationCenter } from "./FakeNotificationCenter"
import { FakePhotoLibrary } from "./FakePhotoLibrary"
import { FakeReminderScheduler } from "./FakeReminderScheduler"
import { FakeSharing } from "./FakeSharing"
import { FakeStorage } from "./FakeStorage"
import { FakeSystemActions } from "./FakeSystemActions"

export function createFakeServices(localTime = "2027-01-10T08:00") {
    const clock = new FakeClock(localTime)
    const files = new FakeFileStore()
    const notifications = new FakeNotificationCenter()
    let idCount = 0
    const services = {
        getNow: clock.getNow,
        createId: () => `id-${++idCount}`,
        storage: new FakeStorage(),
        files,
        scheduler: new FakeReminderScheduler(clock.getNow, notifications),
        notifications,
        system: new FakeSystemActions(),
        sharing: new FakeSharing(files),
        datePicker: new FakeDatePicker(),
        camera: new FakeCameraServices(files),
        imageEditor: new FakeImageEditor(files),
        photoLibrary: new FakePhotoLibrary(files),
    } satisfies Services
    return { ...services, clock }
}

export type FakeServices = ReturnType<typeof createFakeServices>
