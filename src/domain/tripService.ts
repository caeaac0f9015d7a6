import { addCalendarDays, countDaysBetween, type IsoDate } from "./dates"
import type { FeeChoices } from "./feeCalculation"
import { getWorstCaseDays } from "./processingTime"
import type { PassportType } from "./profile"
import type { QuizAnswers } from "./quizAnswers"

/** Cheapest first. Applying in person (DS-11) takes as long as renewing by mail. */
const PAPER_SERVICES = [
    { name: "routine", route: "ds82", speed: "standard", fastReturn: false },
    { name: "expedited", route: "ds82", speed: "expedited", fastReturn: false },
    { name: "expedited_fast_return", route: "ds82", speed: "expedited", fastReturn: true },
] as const

const WINDOW_DAYS = { threeWeeks: 21, sixWeeks: 42, tenWeeks: 70 }

export type TripService =
    { name: (typeof PAPER_SERVICES)[number]["name"]; applyByDate: IsoDate } | { name: "agency" }

/** Selects the cheapest service whose worst case ends at least one day before `arrivalDate`. */
export function selectTripService(arrivalDate: IsoDate, today: IsoDate): TripService {
    const service = PAPER_SERVICES.map((candidate) => ({
        name: candidate.name,
        applyByDate: addCalendarDays(arrivalDate, -getWorstCaseDays(candidate) - 1),
    })).find(({ applyByDate }) => applyByDate >= today)
    return service ?? { name: "agency" }
}

/** Returns the fee inputs that get the holder of `passportType` a book through `service`. */
export function getTripChoices(service: TripService, passportType: PassportType): FeeChoices {
    const isRoutine = service.name === "routine"
    return {
        expedited: !isRoutine,
        fastReturn: !isRoutine && service.name !== "expedited",
        ...(passportType === "card" && { product: "book" }),
    }
}

export function getTravelWindow(
    arrivalDate: IsoDate,
    today: IsoDate,
): NonNullable<QuizAnswers["travelWindow"]> {
    const dayCount = countDaysBetween(today, arrivalDate)
    if (dayCount < WINDOW_DAYS.threeWeeks) return "under_3_weeks"
    if (dayCount < WINDOW_DAYS.sixWeeks) return "3_to_6_weeks"
    return dayCount <= WINDOW_DAYS.tenWeeks ? "6_to_10_weeks" : "none"
}
