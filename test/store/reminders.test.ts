import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { flushPromises, launchStores } from "../support/launchStores"

async function launchWithProfiles(profiles = [buildProfile()]) {
    const services = createFakeServices()
    services.storage.seedCollection("profiles", profiles)
    return { services, stores: await launchStores(services) }
}

async function saveProfile(stores, profile) {
    await stores.profiles.save(profile.id, profile)
    await flushPromises()
}

function listFireDates({ scheduler }) {
    return scheduler.entries.map(({ fireAt }) => fireAt.slice(0, 10))
}

describe("with more reminders than the OS limit", () => {
    const profiles = Array.from({ length: 13 }, (_, index) =>
        buildProfile({ id: `p${index}`, expiryDate: `${2030 + index}-01-15` }),
    )

    test("the farthest one is queued", async () => {
        const { stores } = await launchWithProfiles(profiles)
        expect(stores.reminders.getData().filter(({ state }) => state === "queued")).toEqual([
            expect.objectContaining({ profileId: "p12", offsetMonths: 1 }),
        ])
    })

    test("a nearer profile displaces the farthest reminders", async () => {
        const { services, stores } = await launchWithProfiles(profiles)
        await saveProfile(stores, buildProfile({ id: "near" }))
        const profileIds = services.scheduler.entries.map(({ profileId }) => profileId)
        expect(profileIds).toHaveLength(64)
        expect(profileIds.slice(0, 5)).toEqual(Array(5).fill("near"))
        expect(profileIds).not.toContain("p12")
    })

    test("a queued reminder is scheduled at the launch after an earlier one fired", async () => {
        const { services } = await launchWithProfiles(profiles)
        services.clock.setTime("2029-01-16T08:00")
        await launchStores(services)
        expect(services.scheduler.entries.at(-1)).toMatchObject({
            profileId: "p12",
            offsetMonths: 1,
        })
    })
})

describe("with a slow scheduler", () => {
    async function startSlowSave() {
        const { services, stores } = await launchWithProfiles([])
        const resume = services.scheduler.suspendScheduling()
        await saveProfile(stores, buildProfile())
        return { services, stores, resume }
    }

    test("no reminder is recorded as scheduled before the call resolves", async () => {
        const { stores } = await startSlowSave()
        expect(stores.reminders.getData()).toEqual([])
    })

    test("only the reminders of a second edit remain", async () => {
        const { services, stores, resume } = await startSlowSave()
        await saveProfile(stores, buildProfile({ expiryDate: "2027-05-10" }))
        resume()
        await flushPromises()
        expect(listFireDates(services)).toEqual(["2027-02-10", "2027-04-10"])
    })

    test("no reminder remains after a deletion", async () => {
        const { services, stores, resume } = await startSlowSave()
        await stores.profiles.remove("ana")
        resume()
        await flushPromises()
        expect(services.scheduler.entries).toEqual([])
    })
})

describe("when the third of five calls throws", () => {
    async function saveWithFailure() {
        const { services, stores } = await launchWithProfiles([])
        let callCount = 0
        services.scheduler.beforeCall = (operation) => {
            if (operation === "schedule" && ++callCount === 3) throw new Error("Injected failure")
        }
        await saveProfile(stores, buildProfile())
        return { services, stores }
    }

    test("the other four are scheduled", async () => {
        const { services } = await saveWithFailure()
        expect(services.scheduler.entries.map(({ offsetMonths }) => offsetMonths)).toEqual([
            12, 9, 3, 1,
        ])
    })

    test("the next reconciliation gives five without duplicates", async () => {
        const { services, stores } = await saveWithFailure()
        await stores.reminders.reconcile()
        expect(services.scheduler.entries.map(({ offsetMonths }) => offsetMonths)).toEqual([
            12, 9, 6, 3, 1,
        ])
    })
})

test("alarms that Android lists but has lost are submitted again at launch", async () => {
    const { services } = await launchWithProfiles()
    services.scheduler.disarmAlarms()
    await launchStores(services)
    expect(services.scheduler.entries.map(({ isArmed }) => isArmed)).toEqual(Array(5).fill(true))
})

test("after a time zone change, reminders move to 09:00 in the new zone", async () => {
    const { services, stores } = await launchWithProfiles()
    setTimeZone("Pacific/Guam")
    await stores.reminders.reconcile()
    expect(services.scheduler.entries[0]?.fireAt).toBe("2027-03-30T23:00:00.000Z")
})

test("an unchanged plan makes no schedule or cancel call", async () => {
    const { services, stores } = await launchWithProfiles()
    const operations = []
    services.scheduler.beforeCall = (operation) => void operations.push(operation)
    await stores.reminders.reconcile()
    expect(operations).toEqual(["pending"])
})

test("turning reminders off cancels them", async () => {
    const { services, stores } = await launchWithProfiles()
    await saveProfile(stores, buildProfile({ remindersOn: false }))
    expect(services.scheduler.entries).toEqual([])
})
