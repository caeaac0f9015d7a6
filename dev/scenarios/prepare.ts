import { getApplicationPlan } from "../../src/domain/applicationPlan"
import { getChecklist } from "../../src/domain/checklist/checklist"
import { toIsoDate } from "../../src/domain/dates"
import { getRecordOwner, isOwnedBy } from "../../src/domain/personRecord"
import type { QuizAnswers } from "../../src/domain/quizAnswers"
import type { Route } from "../../src/domain/route"
import { buildQuizAnswers } from "../../test/builders/buildQuizAnswers"
import { openStores, type Scenario } from "./Scenario"

/** Requires the `family` scenario. */
function createRouteScenario(
    description: string,
    profileId: string,
    route: Route,
    answers: QuizAnswers,
): Scenario {
    return {
        description,
        async seed(services) {
            const { profiles, quizSessions, settings } = await openStores(services)
            const profile = profiles.getData().find(({ id }) => id === profileId)
            await quizSessions.save(profile, () => ({
                ...getRecordOwner(profile),
                route,
                answers: buildQuizAnswers(answers),
                completedAt: services.getNow().toISOString(),
            }))
            await settings.save({ preparingProfileId: profileId })
        },
    }
}

export const PREPARE_SCENARIOS: Record<string, Scenario> = {
    "route-online": createRouteScenario("Maya renews online", "maya", "opr", {}),
    "route-mail": createRouteScenario("Maya renews by mail", "maya", "ds82", {
        dataChange: "name_documented",
    }),
    "route-correction": createRouteScenario("Maya has a printing error", "maya", "ds5504", {
        dataChange: "printing_error",
    }),
    "route-urgent": createRouteScenario("Maya travels within 3 weeks", "maya", "ds82", {
        travelWindow: "under_3_weeks",
    }),
    "route-abroad": createRouteScenario("Maya lives abroad", "maya", "ds82", {
        residence: "abroad",
    }),
    "route-child": createRouteScenario("Leo applies in person", "leo", "ds11", {
        ageAtIssue: "under_16",
        currentAge: "under_16",
    }),
    "checklist-ready": {
        description: "Every checklist item is ticked (after a route scenario)",
        async seed(services) {
            const { profiles, settings, quizSessions, checklistRuns } = await openStores(services)
            const { preparingProfileId } = settings.getData()
            const profile = profiles.getData().find(({ id }) => id === preparingProfileId)
            const plan = getApplicationPlan({
                profile,
                quizSession: quizSessions.getData().find((session) => isOwnedBy(session, profile)),
                today: toIsoDate(services.getNow()),
            })
            const doneKeys = getChecklist(plan).items.map(({ key }) => key)
            await checklistRuns.save(profile, () => ({ ...getRecordOwner(profile), doneKeys }))
        },
    },
}
