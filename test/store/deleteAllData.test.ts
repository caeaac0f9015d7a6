import { DEFAULT_SETTINGS } from "../../src/domain/settings"
import { deleteAllData } from "../../src/store/deleteAllData"
import { buildProfile } from "../builders/buildProfile"
import type { FakeServices } from "../fakes/createFakeServices"
import { createVersion1Services } from "../fixtures/createVersion1Services"
import { flushPromises, launchStores } from "../support/launchStores"

async function launchWithData() {
    const services = createVersion1Services()
    const stores = await launchStores(services)
    services.files.writeTemporaryFile("sheet.jpg", new Uint8Array(1))
    await services.notifications.present({ title: "Delivered", body: "Earlier" })
    return { services, stores }
}

/** Names everything on the phone that a fresh, onboarded install does not have. */
function listRemainingData({ storage, files, scheduler, notifications }: FakeServices) {
    const clearedSettings = JSON.stringify({
        version: 1,
        data: { ...DEFAULT_SETTINGS, onboardingDone: true },
    })
    return [
        ...[...storage.items].filter(([, text]) => text !== clearedSettings).map(([key]) => key),
        ...files.listPhotos(),
        ...files.listTemporaryUris(),
        ...scheduler.entries.map(({ osNotificationId }) => osNotificationId),
        ...notifications.delivered.map(({ title }) => title),
    ]
}

function throwInjectedFailure(): never {
    throw new Error("Injected failure")
}

test("every collection, file and notification is deleted", async () => {
    const { services, stores } = await launchWithData()
    expect(await deleteAllData(stores, services)).toBe(true)
    expect(listRemainingData(services)).toEqual([])
})

test("a slow reconciliation that resolves during the deletion leaves nothing behind", async () => {
    const { services, stores } = await launchWithData()
    const resumeScheduling = services.scheduler.suspendScheduling()
    await stores.profiles.save("cy", buildProfile({ id: "cy" }))
    await flushPromises()
    const deletion = deleteAllData(stores, services)
    await flushPromises()
    resumeScheduling()
    await deletion
    await flushPromises()
    expect(listRemainingData(services)).toEqual([])
})

describe.each<[string, (services: FakeServices) => jest.SpyInstance, string[]]>([
    [
        "a collection",
        ({ storage }) =>
            jest
                .spyOn(storage, "shouldFail")
                .mockImplementation(
                    (operation, key) => operation === "remove" && key === "renewby.feeCalculations",
                ),
        ["renewby.feeCalculations"],
    ],
    [
        "the settings",
        ({ storage }) =>
            jest
                .spyOn(storage, "shouldFail")
                .mockImplementation((_operation, key) => key === "renewby.settings"),
        ["renewby.settings"],
    ],
    [
        "the cache",
        ({ files }) =>
            jest.spyOn(files, "clearTemporaryFiles").mockImplementation(throwInjectedFailure),
        ["file:///cache/sheet.jpg"],
    ],
    [
        "one photo",
        ({ files }) =>
            jest.spyOn(files, "deletePhoto").mockImplementation((fileName) => {
                if (fileName === "draft-source.jpg") throwInjectedFailure()
                files.bytesByUri.delete(files.getPhotoUri(fileName))
            }),
        ["draft-source.jpg"],
    ],
    [
        "the pending reminders",
        ({ scheduler }) =>
            jest.spyOn(scheduler, "beforeCall").mockImplementation(throwInjectedFailure),
        ["ana:12", "ana:9", "ana:6", "ana:3", "ana:1"],
    ],
    [
        "the delivered notifications",
        ({ notifications }) =>
            jest.spyOn(notifications, "dismissDelivered").mockImplementation(throwInjectedFailure),
        ["Delivered"],
    ],
])("when deleting %s fails", (_description, injectFailure, expectedRemainder) => {
    test("the failure is reported and everything else is deleted", async () => {
        const { services, stores } = await launchWithData()
        injectFailure(services)
        expect(await deleteAllData(stores, services)).toBe(false)
        expect(listRemainingData(services)).toEqual(expectedRemainder)
    })

    test("a retry deletes the rest", async () => {
        const { services, stores } = await launchWithData()
        const failure = injectFailure(services)
        await deleteAllData(stores, services)
        failure.mockRestore()
        expect(await deleteAllData(stores, services)).toBe(true)
        expect(listRemainingData(services)).toEqual([])
    })
})

test("profiles that could not be deleted keep their reminders", async () => {
    const { services, stores } = await launchWithData()
    services.storage.shouldFail = (_operation, key) => key === "renewby.profiles"
    await deleteAllData(stores, services)
    expect(services.scheduler.entries).toHaveLength(5)
})
