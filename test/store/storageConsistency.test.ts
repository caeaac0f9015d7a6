import { getRecordOwner } from "../../src/domain/personRecord"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { createVersion1Services } from "../fixtures/createVersion1Services"
import { flushPromises, launchStores } from "../support/launchStores"

describe("when a profile write fails", () => {
    async function failProfileEdit() {
        const services = createVersion1Services()
        const stores = await launchStores(services)
        const previous = {
            profiles: stores.profiles.getData(),
            reminders: services.scheduler.entries,
        }
        services.storage.shouldFail = (operation) => operation === "write"
        await expect(
            stores.profiles.save("ana", buildProfile({ expiryDate: "2035-01-01" })),
        ).rejects.toThrow("Write")
        await flushPromises()
        return { services, stores, previous }
    }

    test("the list is unchanged", async () => {
        const { stores, previous } = await failProfileEdit()
        expect(stores.profiles.getData()).toEqual(previous.profiles)
    })

    test("the reminders are unchanged", async () => {
        const { services, previous } = await failProfileEdit()
        expect(services.scheduler.entries).toEqual(previous.reminders)
    })
})

test("overlapping saves of two profiles are both kept after a restart", async () => {
    const services = createFakeServices()
    const { profiles } = await launchStores(services)
    await Promise.all(["ana", "ben"].map((id) => profiles.save(id, buildProfile({ id }))))
    expect((await launchStores(services)).profiles.getData()).toMatchObject([
        { id: "ana" },
        { id: "ben" },
    ])
})

describe("after a kill between deleting a profile and deleting its records", () => {
    async function launchWithoutProfiles() {
        const services = createVersion1Services()
        await launchStores(services)
        services.storage.seedCollection("profiles", [])
        await launchStores(services)
        return services
    }

    test.each(["reminders", "quizSessions", "checklistRuns", "photoDrafts"])(
        "the next launch removes its %s",
        async (name) => {
            const { storage } = await launchWithoutProfiles()
            expect(storage.readCollection(name)).toEqual([])
        },
    )

    test("the next launch keeps only the fee record that belongs to nobody", async () => {
        const { storage } = await launchWithoutProfiles()
        expect(storage.readCollection("feeCalculations")).toMatchObject([{ profileId: null }])
    })

    test("the next launch deletes its photo files", async () => {
        expect((await launchWithoutProfiles()).files.listPhotos()).toEqual([])
    })

    test("the next launch cancels its reminders", async () => {
        expect((await launchWithoutProfiles()).scheduler.entries).toEqual([])
    })
})

test("a launch deletes a photo file that no draft names", async () => {
    const services = createVersion1Services()
    services.files.seedPhoto("orphan.jpg")
    await launchStores(services)
    expect(services.files.listPhotos()).toEqual(["draft-source.jpg", "draft-crop.jpg"])
})

test("a launch deletes earlier exports", async () => {
    const services = createFakeServices()
    services.files.writeTemporaryFile("passport-reminders.ics", "BEGIN:VCALENDAR")
    await launchStores(services)
    expect(services.files.listTemporaryUris()).toEqual([])
})

test("a record collection keeps only the latest record of each person", async () => {
    const { checklistRuns, profiles } = await launchStores(createVersion1Services())
    for (const doneKey of ["first", "second"]) {
        for (const profile of [...profiles.getData(), undefined]) {
            await checklistRuns.save(profile, () => ({
                ...getRecordOwner(profile),
                doneKeys: [doneKey],
            }))
        }
    }
    expect(checklistRuns.getData()).toMatchObject(
        ["ana", "ben", null].map((profileId) => ({ profileId, doneKeys: ["second"] })),
    )
})
