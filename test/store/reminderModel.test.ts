import fc from "fast-check"
import { planReminders } from "../../src/domain/reminders"
import { ReminderSimulation, type SimulationCommand } from "./ReminderSimulation"

const SEED = 20270110
const SEQUENCE_COUNT = 1000

const profileIndex = fc.nat()
const daysToExpiry = fc.integer({ min: -60, max: 900 })

const commandArbitrary: fc.Arbitrary<SimulationCommand> = fc.oneof(
    { weight: 4, arbitrary: fc.record({ type: fc.constant("add"), daysToExpiry }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant("edit"), profileIndex, daysToExpiry }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant("toggle"), profileIndex }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant("delete"), profileIndex }) },
    fc.record({ type: fc.constant("deleteAll") }),
    fc.record({ type: fc.constant("setPermission"), isGranted: fc.boolean() }),
    fc.record({ type: fc.constant("advanceClock"), hourCount: fc.integer({ min: 1, max: 5000 }) }),
    fc.record({ type: fc.constant("restart") }),
    { weight: 2, arbitrary: fc.record({ type: fc.constant("delayCalls"), tickCount: fc.nat(40) }) },
    {
        weight: 2,
        arbitrary: fc.record({
            type: fc.constant("injectFailure"),
            target: fc.constantFrom("scheduler", "storage"),
            skippedCallCount: fc.nat(8),
        }),
    },
)

/** Up to 15 initial profiles, so that some sequences exceed the limit of 64 pending reminders. */
const sequenceArbitrary = fc.record({
    initialDaysToExpiry: fc.oneof(
        { weight: 4, arbitrary: fc.array(daysToExpiry, { maxLength: 3 }) },
        fc.array(fc.integer({ min: 400, max: 900 }), { minLength: 12, maxLength: 15 }),
    ),
    commands: fc.array(commandArbitrary, { minLength: 4, maxLength: 20, size: "max" }),
})

test(`after each of ${SEQUENCE_COUNT} random sequences, the pending reminders equal the plan and no acknowledged save is lost`, async () => {
    await fc.assert(
        fc.asyncProperty(sequenceArbitrary, async ({ initialDaysToExpiry, commands }) => {
            const simulation = await ReminderSimulation.launch(initialDaysToExpiry)
            for (const command of commands) await simulation.run(command)
            await simulation.settle()

            const { services, acknowledgedProfiles } = simulation
            const expectedReminders = planReminders(acknowledgedProfiles, services.getNow())
                .filter(({ state }) => state === "scheduled")
                .map(
                    ({ profileId, offsetMonths, fireAt }) =>
                        `${profileId} ${offsetMonths} ${fireAt.toISOString()} armed`,
                )
            const pendingReminders = services.scheduler.entries.map(
                ({ profileId, offsetMonths, fireAt, isArmed }) =>
                    `${profileId} ${offsetMonths} ${fireAt} ${isArmed ? "armed" : "disarmed"}`,
            )
            expect(pendingReminders.sort()).toEqual(expectedReminders.sort())
            expect(services.storage.readCollection("profiles") ?? []).toMatchObject(
                acknowledgedProfiles,
            )
        }),
        { seed: SEED, numRuns: SEQUENCE_COUNT },
    )
})
