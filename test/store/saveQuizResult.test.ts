import { getRecordOwner } from "../../src/domain/personRecord"
import type { QuizResult } from "../../src/domain/quizSession"
import { saveQuizResult } from "../../src/store/saveQuizResult"
import { buildProfile } from "../builders/buildProfile"
import { buildQuizAnswers } from "../builders/buildQuizAnswers"
import { createFakeServices } from "../fakes/createFakeServices"
import { launchStores } from "../support/launchStores"

const PROFILE = buildProfile({ issueDate: "2017-05-23", expiryDate: "2027-05-22" })
const SAVED_RESULT: QuizResult = { answers: buildQuizAnswers(), route: "opr" }

async function launchWithSavedFees() {
    const services = createFakeServices()
    services.storage.seedCollection("profiles", [PROFILE])
    const stores = await launchStores(services)
    await saveQuizResult(stores, PROFILE, SAVED_RESULT)
    await stores.feeCalculations.save(PROFILE, () => ({
        ...getRecordOwner(PROFILE),
        route: "opr",
        ageGroup: "adult",
        product: "both",
        expedited: false,
        fastReturn: true,
    }))
    return stores
}

test("an unchanged result keeps the fee inputs", async () => {
    const stores = await launchWithSavedFees()
    await saveQuizResult(stores, PROFILE, { answers: buildQuizAnswers(), route: "opr" })
    expect(stores.feeCalculations.getData()).toHaveLength(1)
})

test.each<[string, QuizResult]>([
    ["route", { ...SAVED_RESULT, route: "ds82" }],
    ["answer", { ...SAVED_RESULT, answers: buildQuizAnswers({ travelWindow: "6_to_10_weeks" }) }],
])("a different %s removes the fee inputs", async (_name, result) => {
    const stores = await launchWithSavedFees()
    await saveQuizResult(stores, PROFILE, result)
    expect(stores.feeCalculations.getData()).toEqual([])
})

test("a result that changed only with the date keeps the fee inputs", async () => {
    const stores = await launchWithSavedFees()
    stores.clock.setState({ now: new Date("2027-06-01T12:00") })
    const answers = buildQuizAnswers({ expiryPeriod: "expired_under_5_years" })
    await saveQuizResult(stores, PROFILE, { answers, route: "opr" })
    expect(stores.feeCalculations.getData()).toHaveLength(1)
})

test("a result for nobody keeps a profile’s fee inputs", async () => {
    const stores = await launchWithSavedFees()
    await saveQuizResult(stores, undefined, { ...SAVED_RESULT, route: "ds82" })
    expect(stores.feeCalculations.getData()).toHaveLength(1)
})

test("the later of two overlapping saves wins", async () => {
    const stores = await launchWithSavedFees()
    await Promise.all([
        saveQuizResult(stores, PROFILE, { ...SAVED_RESULT, route: "ds82" }),
        saveQuizResult(stores, PROFILE, SAVED_RESULT),
    ])
    expect(stores.quizSessions.getData()).toMatchObject([{ route: "opr" }])
})
