import processingTimes from "../data/processingTimes.json"
import type { Route, ServiceSpeed } from "./route"
import { formatCount } from "./text"

const DAYS_PER_WEEK = 7

interface Service {
    route: Route
    speed: ServiceSpeed
    fastReturn: boolean
}

/** Returns, for example, "4 to 6 weeks". Mail time is excluded. */
export function formatProcessingTime(speed: ServiceSpeed): string {
    const { minimum, maximum } = processingTimes.processingWeeks[speed]
    return `${minimum} to ${maximum} weeks`
}

/** Sums the longest published mail-in, processing and return times. */
export function getWorstCaseDays({ route, speed, fastReturn }: Service): number {
    const { processingWeeks, maximumMailDays, maximumFastReturnDays } = processingTimes
    const mailInDays = route === "opr" ? 0 : maximumMailDays
    const returnDays = fastReturn ? maximumFastReturnDays : maximumMailDays
    return mailInDays + processingWeeks[speed].maximum * DAYS_PER_WEEK + returnDays
}

/** Returns, for example, "10 weeks" or "5 weeks 3 days". */
export function formatWorstCase(service: Service): string {
    const totalDays = getWorstCaseDays(service)
    const weeksText = formatCount(Math.floor(totalDays / DAYS_PER_WEEK), "week")
    const remainingDays = totalDays % DAYS_PER_WEEK
    return remainingDays === 0 ? weeksText : `${weeksText} ${formatCount(remainingDays, "day")}`
}
