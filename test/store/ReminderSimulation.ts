import { addHours } from "date-fns/addHours"
import { addCalendarDays, toIsoDate } from "../../src/domain/dates"
import type { Profile } from "../../src/domain/profile"
import { createStores, type Stores } from "../../src/store/createStores"
import { deleteAllData } from "../../src/store/deleteAllData"
import { loadStores, startSynchronization } from "../../src/store/lifecycle"
import { buildProfile } from "../builders/buildProfile"
import { createFakeServices } from "../fakes/createFakeServices"
import { flushPromises } from "../support/launchStores"

export type SimulationCommand =
    | { type: "add"; daysToExpiry: number }
    | { type: "edit"; profileIndex: number; daysToExpiry: number }
    | { type: "toggle" | "delete"; profileIndex: number }
    | { type: "deleteAll" | "restart" }
    | { type: "setPermission"; isGranted: boolean }
    | { type: "advanceClock"; hourCount: number }
    | { type: "delayCalls"; tickCount: number }
    | { type: "injectFailure"; target: "scheduler" | "storage"; skippedCallCount: number }

type ModelProfile = Pick<Profile, "id" | "expiryDate" | "remindersOn">

/**
 * Drives the real stores against the fakes, and records in `acknowledgedProfiles` what the user was
 * told is saved. A command waits only for its own write, so reconciliations overlap later commands.
 */
export class ReminderSimulation {
    readonly services = createFakeServices()
    acknowledgedProfiles: ModelProfile[] = []
    private stores: Stores = createStores(this.services)
    private launchCount = 0
    private delayTickCount = 0
    /** The number of calls that succeed before one fails. Negative when no failure is due. */
    private callsUntilFailure = { scheduler: -1, storage: -1 }

    static async launch(initialDaysToExpiry: number[]) {
        const simulation = new ReminderSimulation()
        await simulation.restart()
        for (const daysToExpiry of initialDaysToExpiry)
            await simulation.run({ type: "add", daysToExpiry })
        return simulation
    }

    async run(command: SimulationCommand) {
        switch (command.type) {
            case "add":
                return this.saveProfile({
                    id: this.services.createId(),
                    expiryDate: this.getDateAfter(command.daysToExpiry),
                    remindersOn: true,
                })
            case "edit":
                return this.editProfile(command.profileIndex, () => ({
                    expiryDate: this.getDateAfter(command.daysToExpiry),
                }))
            case "toggle":
                return this.editProfile(command.profileIndex, ({ remindersOn }) => ({
                    remindersOn: !remindersOn,
                }))
            case "delete":
                return this.deleteProfile(command.profileIndex)
            case "deleteAll":
                return this.deleteAll()
            case "restart":
                return this.restart()
            case "setPermission":
                this.services.notifications.permission = command.isGranted ? "granted" : "denied"
                return this.enterForeground()
            case "advanceClock":
                this.services.clock.setTime(addHours(this.services.getNow(), command.hourCount))
                return this.enterForeground()
            case "delayCalls":
                this.delayTickCount = command.tickCount
                return
            case "injectFailure":
                this.callsUntilFailure[command.target] = command.skippedCallCount
        }
    }

    /** Lets running calls finish. Reconciles again only if the app shows a reminder warning. */
    async settle() {
        await flushPromises()
        const { permission, hasFailure } = this.stores.reminders.delivery.getState()
        if (permission === "granted" && !hasFailure) return
        this.callsUntilFailure = { scheduler: -1, storage: -1 }
        this.services.notifications.permission = "granted"
        await this.stores.reminders.reconcile()
    }

    private enterForeground() {
        void this.stores.reminders.reconcile()
    }

    /** A force-stop: running calls never finish, and Android keeps its list but drops the alarms. */
    private async restart() {
        const { scheduler, storage } = this.services
        const launchNumber = ++this.launchCount
        await flushPromises()
        scheduler.disarmAlarms()

        const intercept =
            <Arguments extends unknown[], Result>(
                target: "scheduler" | "storage",
                call: (...args: Arguments) => Promise<Result>,
            ) =>
            async (...args: Arguments) => {
                const tickCount = target === "scheduler" ? this.delayTickCount : 0
                for (let tick = 0; tick < tickCount; tick++) await Promise.resolve()
                if (launchNumber !== this.launchCount) await new Promise(() => undefined)
                if (this.callsUntilFailure[target]-- === 0)
                    throw new Error(`Injected ${target} failure`)
                return call(...args)
            }

        this.stores = createStores({
            ...this.services,
            scheduler: {
                schedule: intercept("scheduler", scheduler.schedule.bind(scheduler)),
                cancel: intercept("scheduler", scheduler.cancel.bind(scheduler)),
                cancelAll: intercept("scheduler", scheduler.cancelAll.bind(scheduler)),
                pending: intercept("scheduler", scheduler.pending.bind(scheduler)),
            },
            storage: {
                getItem: storage.getItem.bind(storage),
                setItem: intercept("storage", storage.setItem.bind(storage)),
                removeItem: intercept("storage", storage.removeItem.bind(storage)),
            },
        })
        await loadStores(this.stores)
        startSynchronization(this.stores, this.services)
    }

    private getDateAfter(dayCount: number) {
        return addCalendarDays(toIsoDate(this.services.getNow()), dayCount)
    }

    private findProfile(profileIndex: number) {
        return this.acknowledgedProfiles[profileIndex % this.acknowledgedProfiles.length]
    }

    private async saveProfile(profile: ModelProfile) {
        if (!(await isFulfilled(this.stores.profiles.save(profile.id, buildProfile(profile)))))
            return
        const index = this.acknowledgedProfiles.findIndex(({ id }) => id === profile.id)
        this.acknowledgedProfiles[index < 0 ? this.acknowledgedProfiles.length : index] = profile
    }

    private async editProfile(
        profileIndex: number,
        getChanges: (profile: ModelProfile) => Partial<ModelProfile>,
    ) {
        const profile = this.findProfile(profileIndex)
        if (profile) await this.saveProfile({ ...profile, ...getChanges(profile) })
    }

    private async deleteProfile(profileIndex: number) {
        const profile = this.findProfile(profileIndex)
        if (profile && (await isFulfilled(this.stores.profiles.remove(profile.id)))) {
            this.acknowledgedProfiles = this.acknowledgedProfiles.filter(
                ({ id }) => id !== profile.id,
            )
        }
    }

    private async deleteAll() {
        const isComplete = await deleteAllData(this.stores, this.services)
        // After a partial failure, the family list shows whether the profiles were deleted.
        if (isComplete || this.stores.profiles.getData().length === 0)
            this.acknowledgedProfiles = []
    }
}

function isFulfilled(promise: Promise<void>) {
    return promise.then(
        () => true,
        () => false,
    )
}
